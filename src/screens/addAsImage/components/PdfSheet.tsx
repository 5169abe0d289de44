import { useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useServices } from '../../../app/core/services';
import Loading from '../../../components/common/Loading';
import Notice from '../../../components/common/Notice';
import { fitInside, type Size } from '../../../lib/geometry';
import { colors, shadows } from '../../../styles/theme';
import type { Screenshot } from '../hooks/useScreenshot';

type PdfSheetProps = { screenshot: Screenshot };

/** The page, drawn with all the pixels that its screenshot will have, and scaled down to fit the screen. */
export default function PdfSheet({ screenshot }: PdfSheetProps): ReactElement {
  const { pdfViews } = useServices();
  const { pdfUri, pixels, sheetRef, status, setStatus } = screenshot;
  const [room, setRoom] = useState<Size>({ width: 1, height: 1 });
  const size = { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() };
  const scale = fitInside(size, room).width / size.width;

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {status === 'failed' ? (
        <Notice
          kind="error"
          title="This page couldn’t be drawn"
          message="Take a photo of it, or choose a screenshot from your gallery."
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label="The PDF page"
          style={[styles.scaled, { transform: [{ scale }] }]}
        >
          <View ref={sheetRef} collapsable={false} style={[styles.sheet, size]}>
            {pdfUri && (
              <pdfViews.Thumbnail
                uri={pdfUri}
                pageNumber={1}
                onShown={() => setStatus('ready')}
                onFailure={() => setStatus('failed')}
              />
            )}
          </View>
        </View>
      )}
      {status === 'drawing' && <Loading label="Drawing the page…" />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: 160, justifyContent: 'center' },
  scaled: { ...shadows.raised, position: 'absolute', alignSelf: 'center' },
  sheet: { backgroundColor: colors.card },
});
