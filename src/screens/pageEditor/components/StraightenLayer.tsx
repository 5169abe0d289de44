import type { ReactElement } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { Quad } from '../../../lib/geometry';
import { useDraggable } from '../hooks/useDraggable';
import type { Editor } from '../hooks/useEditor';
import type { Preview } from '../hooks/usePreview';
import { useStraightenTool } from '../hooks/useStraightenTool';
import type { Frame } from '../logic/frame';
import { movePaperCorner } from '../logic/paperCorners';
import CornerHandles from './CornerHandles';
import CutOutline from './CutOutline';
import Magnifier from './Magnifier';

type StraightenLayerProps = { editor: Editor; preview: Preview; frame: Frame };

function cornersOfQuad(quad: Quad): Quad {
  'worklet';
  return quad;
}

export default function StraightenLayer({ editor, preview, frame }: StraightenLayerProps): ReactElement {
  const { corners, setCorners } = useStraightenTool(editor);
  const draggable = useDraggable(corners, frame, setCorners);
  const { live } = draggable;

  const heldCorner = useSharedValue<number | null>(null);
  const heldSpot = useDerivedValue(() => {
    const corner = heldCorner.get();
    return corner === null ? null : live.get()[corner];
  });

  return (
    <>
      <CutOutline draggable={draggable} cornersOf={cornersOfQuad} />
      <CornerHandles
        draggable={draggable}
        cornersOf={cornersOfQuad}
        moveCorner={movePaperCorner}
        rotation={editor.edits.rotation}
        heldCorner={heldCorner}
      />
      <Magnifier spot={heldSpot} preview={preview} frame={frame} />
    </>
  );
}
