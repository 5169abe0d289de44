import type { GreyImage } from './greyImage';

/** In pixels. A ruled line is no thicker than this. */
const THICKEST_RULE = 4;

/** Wipes a flat page's thin, level lines of at least `shortest` pixels, except where a stroke meets them. */
export function eraseRules({ width, height, pixels }: GreyImage, shortest: number): void {
  const reach = THICKEST_RULE * width;
  for (let y = THICKEST_RULE; y < height - THICKEST_RULE; y++) {
    const rowStart = y * width;
    const rowEnd = rowStart + width;
    // No line that is long enough fits between two probes.
    for (let probe = rowStart; probe < rowEnd; probe += Math.max(1, shortest)) {
      if (pixels[probe] === 0) continue;
      let start = probe;
      while (start > rowStart && pixels[start - 1] > 0) start--;
      while (probe < rowEnd && pixels[probe] > 0) probe++;
      if (probe - start < shortest) continue;
      for (let index = start; index < probe; index++) {
        if (pixels[index - reach] === 0 && pixels[index + reach] === 0) pixels[index] = 0;
      }
    }
  }
}
