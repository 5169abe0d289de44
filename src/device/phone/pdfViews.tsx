import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from 'react-native-pdf-light';

import type { PdfPageProps, PdfViewerProps, PdfViews } from '../pdfViews';

const MAX_SCALE = 5;
const LEAST_ZOOMED_SCALE = 1.05;

function Thumbnail({ uri, pageNumber, onShown, onFailure }: PdfPageProps): ReactElement {
  return (
    <PdfView
      // It cuts off "file://" and takes the rest for a path, without decoding it.
      source={decodeURIComponent(uri)}
      page={pageNumber - 1}
      resizeMode="contain"
      style={styles.fill}
      onLoadComplete={() => onShown?.()}
      onError={() => onFailure?.()}
    />
  );
}

/** Holds one page still by turning scrolling off, since `singlePage` would turn zooming off too. */
function Viewer({ uri, pageNumber, onShown, onFailure, onZoomChange }: PdfViewerProps): ReactElement {
  const [isZoomed, setIsZoomed] = useState(false);

  function handleScaleChange(scale: number): void {
    setIsZoomed(scale >= LEAST_ZOOMED_SCALE);
    onZoomChange?.(scale >= LEAST_ZOOMED_SCALE);
  }

  return (
    <Pdf
      source={{ uri }}
      page={pageNumber}
      horizontal
      maxScale={MAX_SCALE}
      // On Android this centres the page. On iOS it brings swiping that cannot be turned off.
      enablePaging={Platform.OS === 'android'}
      // Android pans a zoomed page without it, and loads the file again when any prop changes.
      scrollEnabled={Platform.OS === 'ios' && isZoomed}
      style={styles.fill}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={() => onShown?.()}
      onError={() => onFailure?.()}
      onScaleChanged={handleScaleChange}
    />
  );
}

export const phonePdfViews: PdfViews = { Thumbnail, Viewer };

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%', backgroundColor: 'transparent' },
});
