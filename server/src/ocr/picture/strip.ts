import { centreY, heightOf, widthOf, type Box } from '../box';
import { stretchContrast } from './contrast';
import { createImage, valueAt, type GreyImage } from './greyImage';
import { paperAt } from './ink';
import { toPhoto, type Sheet } from './sheet';
import type { Layer, Survey } from './survey';

// In the strip's pixels.
const STRIP_HEIGHT = 48;
const MARGIN_ABOVE = 7;
const WRITING_HEIGHT = STRIP_HEIGHT - 2 * MARGIN_ABOVE;
/** Tesseract imagines quotation marks and full stops in a wider margin. */
const MARGIN_BESIDE = 4;
/** What is cut from around the writing's box, for the soft edges of its strokes. */
const BLEED = 2;
/** How far past the box to look for a full stop that was too faint to be found with the letters. */
const REACH = 10;
const FAINTEST_DOT = 190;

function trimToInk(strip: GreyImage): GreyImage {
  let [left, right] = [strip.width, 0];
  for (let index = 0; index < strip.pixels.length; index++) {
    if (strip.pixels[index] > FAINTEST_DOT) continue;
    left = Math.min(left, index % strip.width);
    right = Math.max(right, index % strip.width);
  }
  return left <= right ? sliceStrip(strip, left, right + 1) : strip;
}

/** The line at `box` on the sheet: straight, evenly lit, and dark on white. */
export function cutStrip(
  { picture, scale }: Survey,
  { paper, isLight }: Layer,
  sheet: Sheet,
  box: Box,
): GreyImage {
  const step = heightOf(box) / WRITING_HEIGHT;
  const strip = createImage(Math.ceil(widthOf(box) / step) + 2 * (REACH + MARGIN_BESIDE), STRIP_HEIGHT);
  strip.pixels.fill(255);
  for (let column = MARGIN_BESIDE; column < strip.width - MARGIN_BESIDE; column++) {
    const across = box.left + (column + 0.5 - REACH - MARGIN_BESIDE) * step;
    const top = toPhoto(sheet, across, box.top);
    const bottom = toPhoto(sheet, across, box.bottom);
    const white = paperAt(paper, toPhoto(sheet, across, centreY(box)));
    for (let row = MARGIN_ABOVE - BLEED; row < STRIP_HEIGHT - MARGIN_ABOVE + BLEED; row++) {
      const down = (row + 0.5 - MARGIN_ABOVE) / WRITING_HEIGHT;
      const x = top.x + (bottom.x - top.x) * down;
      const y = top.y + (bottom.y - top.y) * down;
      const value = valueAt(picture, x * scale, y * scale);
      strip.pixels[row * strip.width + column] = 255 * Math.min(1, (isLight ? 255 - value : value) / white);
    }
  }
  return trimToInk(stretchContrast(strip));
}

export function turnOver(strip: GreyImage): GreyImage {
  return { ...strip, pixels: strip.pixels.toReversed() };
}

/** As seen from the back of the paper. */
export function mirrorStrip({ width, height, pixels }: GreyImage): GreyImage {
  const mirrored = pixels.slice();
  for (let row = 0; row < height; row++) mirrored.subarray(row * width, (row + 1) * width).reverse();
  return { width, height, pixels: mirrored };
}

/** The writing between two columns of a strip, with its margins. */
export function sliceStrip({ width, height, pixels }: GreyImage, from: number, to: number): GreyImage {
  const left = Math.max(0, from - MARGIN_BESIDE);
  const right = Math.min(width, to + MARGIN_BESIDE);
  const slice = createImage(right - left, height);
  for (let row = 0; row < height; row++) {
    slice.pixels.set(pixels.subarray(row * width + left, row * width + right), row * slice.width);
  }
  return slice;
}

/** Adds white rows above and below. Tesseract scales every strip to one height, so the writing gets smaller. */
export function padStrip({ width, height, pixels }: GreyImage, rows: number): GreyImage {
  const padded = createImage(width, height + 2 * rows);
  padded.pixels.fill(255).set(pixels, rows * width);
  return padded;
}
