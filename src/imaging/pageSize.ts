import { rotateSize, shrinkToPixels, type Size } from '../lib/geometry';
import type { PageGeometry } from './edits';
import { straightenedSize } from './perspective';

export const MAX_PAGE_PIXELS = 13_000_000;

/** The straightened, rotated and cropped page, in pixels of its source. */
export function pageSize(source: Size, { corners, rotation, crop }: PageGeometry): Size {
  const { width, height } = rotateSize(corners ? straightenedSize(corners, source) : source, rotation);
  return { width: width * crop.w, height: height * crop.h };
}

export function shortSideOf({ width, height }: Size): number {
  return Math.min(width, height);
}

/** Whole pixels in the same proportions. Going by the short side keeps a long screenshot legible. */
export function withShortSide(size: Size, shortSide: number): Size {
  const scale = shortSide / shortSideOf(size);
  return shrinkToPixels({ width: size.width * scale, height: size.height * scale }, MAX_PAGE_PIXELS);
}
