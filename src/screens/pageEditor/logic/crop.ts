import { clamp } from '../../../lib/clamp';
import type { Point, Quad, Rect, Size } from '../../../lib/geometry';

/** Points on the screen. Any smaller, and the handles would cover each other. */
const MIN_SIDE = 80;

export function cornersOfRect({ x, y, w, h }: Rect): Quad {
  'worklet';
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
}

/** Drags one corner, counted clockwise from the top left, while the opposite one stays. */
export function moveCropCorner({ x, y, w, h }: Rect, corner: number, shift: Point, page: Size): Rect {
  'worklet';
  // A long screenshot is shown narrower than the least side, and can still be cropped.
  const minWidth = Math.min(MIN_SIDE / page.width, 0.5, w);
  const minHeight = Math.min(MIN_SIDE / page.height, 0.5, h);
  const isLeft = corner === 0 || corner === 3;
  const isTop = corner === 0 || corner === 1;

  const left = isLeft ? clamp(x + shift.x, 0, x + w - minWidth) : x;
  const right = isLeft ? x + w : clamp(x + w + shift.x, x + minWidth, 1);
  const top = isTop ? clamp(y + shift.y, 0, y + h - minHeight) : y;
  const bottom = isTop ? y + h : clamp(y + h + shift.y, y + minHeight, 1);
  return { x: left, y: top, w: right - left, h: bottom - top };
}
