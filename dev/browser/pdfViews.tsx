import { type ReactElement, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { PdfPageProps, PdfViews } from '../../src/device/pdfViews';
import { PROFILE_URL } from './helper';

const USUAL_PAGE_WIDTH = 595;

/** The helper draws the page. It does not zoom. */
function PdfPage({ uri, pageNumber, onShown, onFailure }: PdfPageProps): ReactElement {
  const [width, setWidth] = useState(0);
  const query = new URLSearchParams({
    uri,
    pageNumber: String(pageNumber),
    scale: String(PixelRatio.getPixelSizeForLayoutSize(width) / USUAL_PAGE_WIDTH),
  });

  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <img
          alt=""
          draggable={false}
          src={`${PROFILE_URL}/pdf-page?${query}`}
          style={{ width: '100%', height: '100%', objectFit: 'contain' }}
          onLoad={() => onShown?.()}
          onError={() => onFailure?.()}
        />
      )}
    </View>
  );
}

export const browserPdfViews: PdfViews = { Thumbnail: PdfPage, Viewer: PdfPage };
