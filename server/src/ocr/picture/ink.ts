import type { Box, Point } from '../box';
import { halve, levelAt, valueAt, type GreyImage } from './greyImage';
import { spread } from './spread';

/** Lighting changes slowly, so it is measured in square cells of this many pixels a side. */
export const CELL = 4;
/** In cells. Dark shapes up to twice this thick are ink, and thicker ones are shadow or desk. */
const STROKE_RADIUS = 6;
/** In cells. A pixel is compared with the darkest ink this near. */
const CONTRAST_RADIUS = 3;
/** Against that ink. A fainter pixel is only the blur around it. */
const HALO = 0.45;
/** Out of 255. Anything fainter is the paper's grain. */
const FAINTEST_INK = 26;
/** Against the photo's bright parts. Contrast on a darker ground counts for less, since that is mostly the desk. */
const DARKEST_PAPER = 0.6;
/** Out of 255. A white page's negative is nearly black, and against that its grain would count as bold ink. */
const DARKEST_NEGATIVE = 110;

export function averageCells(photo: GreyImage): GreyImage {
  return halve(halve(photo));
}

/** The page without its writing, one pixel a cell. A morphological closing keeps the edges of shadows sharp. */
export function estimatePaper(cells: GreyImage, strokeRadius = STROKE_RADIUS): GreyImage {
  return spread(spread(cells, strokeRadius, 'highest'), strokeRadius + 1, 'lowest');
}

/** The brightness of the paper at a point of the photo. It is never 0, so it can be divided by. */
export function paperAt(paper: GreyImage, { x, y }: Point): number {
  return 1 + valueAt(paper, x / CELL, y / CELL);
}

/** How much darker than the paper each pixel of ink is. Everything else is 0. The photo may have been halved. */
export function findInk(
  { width, height, pixels }: GreyImage,
  { paper, isLight }: { paper: GreyImage; isLight: boolean },
  faintest = FAINTEST_INK,
): GreyImage {
  const ink = new Uint8Array(pixels.length);
  const darkestPaper = Math.max(1 + DARKEST_PAPER * levelAt(paper, 0.95), isLight ? DARKEST_NEGATIVE : 0);
  const gainOn = Float64Array.from({ length: 256 }, (_, white) => 255 / Math.max(white, darkestPaper));
  const palestInkOn = Int16Array.from(gainOn, (gain, white) => Math.floor(white - faintest / gain));
  const halvings = Math.round(Math.log2(Math.max(width / paper.width, height / paper.height)));
  const whites = paper.pixels;
  const darkestInCell = new Uint8Array(whites.length);
  for (let y = 0; y < height; y++) {
    const firstCell = (y >> halvings) * paper.width;
    for (let x = 0, index = y * width; x < width; x++, index++) {
      const cell = firstCell + (x >> halvings);
      const white = whites[cell];
      if (pixels[index] > palestInkOn[white]) continue;
      ink[index] = (white - pixels[index]) * gainOn[white];
      if (ink[index] > darkestInCell[cell]) darkestInCell[cell] = ink[index];
    }
  }
  const found = { width, height, pixels: ink };
  removeHalos(found, spread({ ...paper, pixels: darkestInCell }, CONTRAST_RADIUS, 'highest'), halvings);
  return found;
}

/** The blur around strokes would join letters to the lines above and below. */
function removeHalos({ width, height, pixels }: GreyImage, darkestNearby: GreyImage, halvings: number): void {
  for (let y = 0; y < height; y++) {
    const firstCell = (y >> halvings) * darkestNearby.width;
    for (let x = 0, index = y * width; x < width; x++, index++) {
      if (pixels[index] === 0) continue;
      if (pixels[index] < HALO * darkestNearby.pixels[firstCell + (x >> halvings)]) pixels[index] = 0;
    }
  }
}

export function wipe({ width, height, pixels }: GreyImage, box: Box): void {
  const left = Math.max(0, Math.floor(box.left));
  const right = Math.min(width, Math.ceil(box.right));
  for (let y = Math.max(0, Math.floor(box.top)); y < Math.min(height, box.bottom); y++) {
    pixels.fill(0, y * width + left, y * width + right);
  }
}

export function countInk({ width, height, pixels }: GreyImage, box: Box): number {
  const right = Math.min(width, box.right);
  const bottom = Math.min(height, box.bottom);
  let count = 0;
  for (let y = Math.max(0, box.top); y < bottom; y++) {
    for (let x = Math.max(0, box.left); x < right; x++) count += Math.sign(pixels[y * width + x]);
  }
  return count;
}
