import type { GreyImage } from './greyImage';

/** In pixels. A ruled line is no thicker than this. */
const THICKEST_RULE = 4;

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
