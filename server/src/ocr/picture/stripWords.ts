import type { GreyImage } from './greyImage';

/** Some of a strip's columns. */
export interface Span {
  left: number;
  right: number;
}

/** Against the strip's height. The gaps inside a word are narrower. */
const NARROWEST_SPACE = 1 / 8;
const PALEST_INK = 150;

function hasInkAt({ width, pixels }: GreyImage, x: number): boolean {
  for (let index = x; index < pixels.length; index += width) {
    if (pixels[index] <= PALEST_INK) return true;
  }
  return false;
}

/** Where a strip's words are, by the spaces between them, from left to right. */
export function findWordSpans(strip: GreyImage): Span[] {
  const spans: Span[] = [];
  for (let x = 0; x < strip.width; x++) {
    if (!hasInkAt(strip, x)) continue;
    const last = spans.at(-1);
    if (last && x - last.right < NARROWEST_SPACE * strip.height) last.right = x + 1;
    else spans.push({ left: x, right: x + 1 });
  }
  return spans;
}
