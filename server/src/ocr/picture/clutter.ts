import type { Box } from '../box';
import type { GreyImage } from './greyImage';

/** In pixels. A ruled line is no thicker than this. */
const THICKEST_RULE = 4;

/** The share of ink on a frame drawn `distance` pixels outside `box`. Writing has clear ground around it. */
export function clutterAround({ width, height, pixels }: GreyImage, box: Box, distance: number): number {
  const left = Math.max(0, Math.floor(box.left - distance));
  const top = Math.max(0, Math.floor(box.top - distance));
  const right = Math.min(width - 1, Math.floor(box.right + distance));
  const bottom = Math.min(height - 1, Math.floor(box.bottom + distance));
  let inked = 0;
  for (let x = left; x < right; x++)
    inked += Math.sign(pixels[top * width + x]) + Math.sign(pixels[bottom * width + x]);
  for (let y = top; y < bottom; y++)
    inked += Math.sign(pixels[y * width + left]) + Math.sign(pixels[y * width + right]);
  return inked / (2 * (right - left + bottom - top));
}

/** Wipes a flat page's thin, level lines of at least `shortest` pixels, except where a stroke meets them. */
export function eraseRules({ width, height, pixels }: GreyImage, shortest: number): void {
  const reach = THICKEST_RULE * width;
  for (let y = THICKEST_RULE; y < height - THICKEST_RULE; y++) {
    let length = 0;
    for (let end = y * width; end < (y + 1) * width; end++) {
      if (pixels[end] > 0) {
        length++;
        continue;
      }
      for (let index = end - length; length >= shortest && index < end; index++) {
        if (pixels[index - reach] === 0 && pixels[index + reach] === 0) pixels[index] = 0;
      }
      length = 0;
    }
  }
}
