import type { Point } from '../../lib/geometry';
import type { Pixels } from '../images';
import { pixelAt } from './planes';

/** Every position and length in this folder is in pixels of the overview, unless it says otherwise. */
export type SmallCopies = { overview: Pixels; detail: Pixels };

/** About 260 × 195: small enough for Hermes to visit every pixel a few times. */
export const OVERVIEW_PIXELS = 50_000;

/** How many times wider the detail is. It shows strokes and exact edges, and is only read here and there. */
export const DETAIL_SCALE = 3;

/** Where the detail keeps the red of a point of the overview. Green and blue follow. */
export function detailByteAt(detail: Pixels, { x, y }: Point): number {
  return 4 * pixelAt(detail, { x: x * DETAIL_SCALE, y: y * DETAIL_SCALE });
}
