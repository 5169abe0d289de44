import type { ReactElement } from 'react';

import { useCropTool } from '../hooks/useCropTool';
import { useDraggable } from '../hooks/useDraggable';
import type { Editor } from '../hooks/useEditor';
import { cornersOfRect, moveCropCorner } from '../logic/crop';
import { moveRect, wholeArea, type Frame } from '../logic/frame';
import CornerHandles from './CornerHandles';
import CutOutline from './CutOutline';
import DragTarget from './DragTarget';

type CropLayerProps = { editor: Editor; frame: Frame };

export default function CropLayer({ editor, frame }: CropLayerProps): ReactElement {
  const { crop, setCrop } = useCropTool(editor);
  const draggable = useDraggable(crop, frame, setCrop);
  return (
    <>
      <CutOutline draggable={draggable} cornersOf={cornersOfRect} />
      <DragTarget label="Crop area" draggable={draggable} area={wholeArea} move={moveRect} />
      <CornerHandles draggable={draggable} cornersOf={cornersOfRect} moveCorner={moveCropCorner} />
    </>
  );
}
