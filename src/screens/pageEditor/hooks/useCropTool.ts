import { isCropped } from '../../../imaging/changeGeometry';
import { WHOLE_RECT, type Rect } from '../../../lib/geometry';
import type { Editor } from './useEditor';

type CropTool = { crop: Rect; canReset: boolean; setCrop: (crop: Rect) => void; reset: () => void };

export function useCropTool({ edits, commitGeometry }: Editor): CropTool {
  function setCrop(crop: Rect): void {
    commitGeometry((geometry) => ({ ...geometry, crop }));
  }
  return { crop: edits.crop, canReset: isCropped(edits), setCrop, reset: () => setCrop(WHOLE_RECT) };
}
