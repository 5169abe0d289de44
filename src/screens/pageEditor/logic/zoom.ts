import { clamp } from '../../../lib/clamp';
import type { Point, Size } from '../../../lib/geometry';

/** The stage is enlarged around its centre, and then shifted by `x` and `y` points. */
export type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };
const MAX_SCALE = 2.5;

/** Shifts the stage, stopping where its edge would come into view. */
export function panZoom({ x, y, scale }: Zoom, shift: Point, stage: Size): Zoom {
  'worklet';
  const spareX = (stage.width * (scale - 1)) / 2;
  const spareY = (stage.height * (scale - 1)) / 2;
  return { x: clamp(x + shift.x, -spareX, spareX), y: clamp(y + shift.y, -spareY, spareY), scale };
}

/** Zooms by `factor`, keeping what is at `focus` under the fingers. */
export function pinchZoom(zoom: Zoom, factor: number, focus: Point, stage: Size): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const shift = {
    x: (stage.width / 2 + zoom.x - focus.x) * growth,
    y: (stage.height / 2 + zoom.y - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, shift, stage);
}
