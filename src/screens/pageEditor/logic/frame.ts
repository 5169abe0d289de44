import { clamp } from '../../../lib/clamp';
import { fitInside, type Point, type Rect, type Size } from '../../../lib/geometry';

/** Where the page lies on the stage, in points. */
export type Frame = Size & { left: number; top: number };

/** Room for a handle's target, clear of the screen's edge, where Android's back gesture starts. */
const MARGIN = 28;

/** Centres the page as large as it fits. `extent` is what must be in view, in fractions of the page. */
export function fitFrame(page: Size, extent: Rect, stage: Size): Frame {
  const shown = fitInside(
    { width: page.width * extent.w, height: page.height * extent.h },
    { width: withoutMargins(stage.width), height: withoutMargins(stage.height) },
  );
  const width = shown.width / extent.w;
  const height = shown.height / extent.h;
  return {
    left: (stage.width - shown.width) / 2 - extent.x * width,
    top: (stage.height - shown.height) / 2 - extent.y * height,
    width,
    height,
  };
}

/** Above a keyboard there may be little more room than the margins themselves. */
function withoutMargins(length: number): number {
  return Math.max(length - 2 * MARGIN, 0.8 * length, 1);
}

export function onStage({ x, y }: Point, frame: Frame): Point {
  'worklet';
  return { x: frame.left + x * frame.width, y: frame.top + y * frame.height };
}

/** Shifts a rectangle, stopping at the page's edges. */
export function moveRect({ x, y, w, h }: Rect, shift: Point): Rect {
  'worklet';
  return { x: clamp(x + shift.x, 0, 1 - w), y: clamp(y + shift.y, 0, 1 - h), w, h };
}

/** For a rectangle that can be dragged by any part of it. */
export function wholeArea(rect: Rect): Rect {
  'worklet';
  return rect;
}
