import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pageSize } from '../../../imaging/pageSize';
import { WHOLE_RECT, type Size } from '../../../lib/geometry';
import { spacing } from '../../../styles/theme';
import type { Editor } from '../hooks/useEditor';
import type { Preview } from '../hooks/usePreview';
import { fitFrame } from '../logic/frame';
import { isOnPage } from '../logic/overlays';
import { extentOf, shownCorners } from '../logic/paperCorners';
import CropLayer from './CropLayer';
import FilteredPage from './FilteredPage';
import PlacedOverlay from './PlacedOverlay';
import StraightenLayer from './StraightenLayer';
import Zoomable from './Zoomable';

type StageProps = { editor: Editor; preview: Preview };

/** The page, as large as it fits, under the handles of the chosen tool. */
export default function Stage({ editor, preview }: StageProps): ReactElement {
  const [stage, setStage] = useState<Size | null>(null);
  const extent = editor.tool === 'straighten' ? extentOf(shownCorners(editor.edits)) : WHOLE_RECT;
  const frame = stage && fitFrame(pageSize(editor.page.sourceSize, preview.edits), extent, stage);

  return (
    <View testID="stage" style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      {frame && (
        <Zoomable size={stage} isEnabled={editor.canArrange} itemCount={editor.edits.overlays.length}>
          <View accessible role="img" aria-label="Page being edited" style={[styles.page, frame]}>
            <FilteredPage preview={preview} size={frame} />
          </View>
          {preview.edits.overlays.filter(isOnPage).map((overlay) => (
            <PlacedOverlay key={overlay.id} overlay={overlay} editor={editor} frame={frame} />
          ))}
          {editor.tool === 'crop' && <CropLayer editor={editor} frame={frame} />}
          {editor.tool === 'straighten' && (
            <StraightenLayer editor={editor} preview={preview} frame={frame} />
          )}
        </Zoomable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps a zoomed white page apart from the white panel.
  stage: { flex: 1, marginBottom: spacing.sm, overflow: 'hidden' },
  page: { position: 'absolute' },
});
