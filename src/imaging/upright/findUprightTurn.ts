import type { SkiaApi } from '../../device/drawing';
import type { Rotation } from '../../lib/geometry';
import { chooseTurn } from './chooseTurn';
import { withInkTiles } from './inkTiles';

/**
 * The clockwise turn that sets a straightened page upright, judged by its Latin, Arabic or Devanagari print.
 * Turning an upright page is far worse than leaving a sideways one, so the answer is 0 when in doubt.
 */
export function findUprightTurn(skia: SkiaApi, encodedPage: Uint8Array): Rotation {
  return withInkTiles(skia, encodedPage, chooseTurn);
}
