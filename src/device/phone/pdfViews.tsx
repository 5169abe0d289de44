import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, Platform, ScrollView, StyleSheet, View } from 'react-native';
import Pdf, { type PdfProps } from 'react-native-pdf';
import { PdfUtil, PdfView } from 'react-native-pdf-light';

import type { Size } from '../../lib/geometry';
import type { PdfPageProps, PdfViewerProps, PdfViews } from '../pdfViews';

const MAX_SCALE = 5;
const LEAST_ZOOMED_SCALE = 1.05;

/** It cuts off "file://" and takes the rest for a path, without decoding it. */
function forPdfLight(uri: string): string {
  return decodeURIComponent(uri);
}

function Thumbnail({ uri, pageNumber, onShown, onFailure }: PdfPageProps): ReactElement {
  return (
    <PdfView
      source={forPdfLight(uri)}
      page={pageNumber - 1}
      resizeMode="contain"
      style={styles.fill}
      onLoadComplete={() => onShown?.()}
      onError={() => onFailure?.()}
    />
  );
}

// On both platforms react-native-pdf loads its file again, and zooms out, when any of its props changes.
function PdfPage({
  uri,
  pageNumber,
  onShown,
  onFailure,
  ...options
}: PdfPageProps & Partial<PdfProps>): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      page={pageNumber}
      style={styles.fill}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={() => onShown?.()}
      onError={() => onFailure?.()}
      {...options}
    />
  );
}

/** With scrolling off the page holds still, and still pans once it is zoomed. */
function AndroidViewer({ onZoomChange, ...page }: PdfViewerProps): ReactElement {
  // Scales are relative to the width of the first page shown, so a wider page starts above 1.
  const leastScale = useRef(Infinity);
  useEffect(() => {
    leastScale.current = Infinity;
  }, [page.uri, page.pageNumber]);

  function handleScaleChange(scale: number): void {
    leastScale.current = Math.min(leastScale.current, scale);
    onZoomChange?.(scale / leastScale.current >= LEAST_ZOOMED_SCALE);
  }

  return (
    <PdfPage
      {...page}
      horizontal
      enablePaging
      scrollEnabled={false}
      maxScale={MAX_SCALE}
      onScaleChanged={handleScaleChange}
    />
  );
}

/** Only `singlePage` hides the neighbouring pages. It takes no touches, so a scroll view does the zooming. */
function IosViewer({ onZoomChange, ...page }: PdfViewerProps): ReactElement {
  const scale = useScaleToFit(page);
  return (
    <ScrollView
      maximumZoomScale={MAX_SCALE}
      alwaysBounceVertical={false}
      onScroll={({ nativeEvent }) => onZoomChange?.(nativeEvent.zoomScale >= LEAST_ZOOMED_SCALE)}
      style={styles.fill}
      contentContainerStyle={styles.fill}
    >
      <View style={styles.twiceAsSharp}>
        <PdfPage {...page} singlePage scale={scale} minScale={scale} />
      </View>
    </ScrollView>
  );
}

/** On iOS every page is shown at the scale that fits the first, which would cut off a larger one. */
function useScaleToFit({ uri, pageNumber }: PdfPageProps): number {
  const [sizes, setSizes] = useState<Size[]>([]);
  useEffect(() => {
    PdfUtil.getPageSizes(forPdfLight(uri)).then(setSizes, () => setSizes([]));
  }, [uri]);

  const [first] = sizes;
  const page = sizes.at(pageNumber - 1);
  return page ? Math.min(first.width / page.width, first.height / page.height, 1) : 1;
}

export const phonePdfViews: PdfViews = {
  Thumbnail,
  Viewer: Platform.OS === 'ios' ? IosViewer : AndroidViewer,
};

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%', backgroundColor: 'transparent' },
  twiceAsSharp: { position: 'absolute', inset: '-50%', transform: [{ scale: 0.5 }] },
});
