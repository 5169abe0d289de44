import type { Box, Point } from '../box';
import { createImage, levelAt, valueAt, type GreyImage } from './greyImage';

/** Lighting changes slowly, so it is measured in square cells of this many pixels a side. */
const CELL = 4;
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

function averageCells({ width, height, pixels }: GreyImage): GreyImage {
  const cells = createImage(Math.ceil(width / CELL), Math.ceil(height / CELL));
  for (let row = 0; row < cells.height; row++) {
    for (let column = 0; column < cells.width; column++) {
      const right = Math.min(width, (column + 1) * CELL);
      const bottom = Math.min(height, (row + 1) * CELL);
      let total = 0;
      for (let y = row * CELL; y < bottom; y++) {
        for (let x = column * CELL; x < right; x++) total += pixels[y * width + x];
      }
      cells.pixels[row * cells.width + column] = total / ((right - column * CELL) * (bottom - row * CELL));
    }
  }
  return cells;
}

/** The result is transposed, so that a second call does the columns and turns it back. */
function spreadAlongRows({ width, height, pixels }: GreyImage, radius: number, sign: 1 | -1): GreyImage {
  const result = createImage(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const last = y * width + Math.min(width - 1, x + radius);
      let extreme = -255;
      for (let index = y * width + Math.max(0, x - radius); index <= last; index++) {
        extreme = Math.max(extreme, sign * pixels[index]);
      }
      result.pixels[x * height + y] = sign * extreme;
    }
  }
  return result;
}

/** Gives each pixel the highest or the lowest value within `radius` of it. */
export function spread(image: GreyImage, radius: number, value: 'highest' | 'lowest'): GreyImage {
  const sign = value === 'highest' ? 1 : -1;
  return spreadAlongRows(spreadAlongRows(image, radius, sign), radius, sign);
}

/** The page without its writing, one pixel a cell. A morphological closing keeps the edges of shadows sharp. */
export function estimatePaper(photo: GreyImage): GreyImage {
  return spread(spread(averageCells(photo), STROKE_RADIUS, 'highest'), STROKE_RADIUS + 1, 'lowest');
}

/** The brightness of the paper at a point of the photo. It is never 0, so it can be divided by. */
export function paperAt(paper: GreyImage, { x, y }: Point): number {
  return 1 + valueAt(paper, x / CELL, y / CELL);
}

/** How much darker than the paper each pixel of ink is. Everything else is 0. */
export function findInk({ width, height, pixels }: GreyImage, paper: GreyImage): GreyImage {
  const ink = createImage(width, height);
  const darkestPaper = 1 + DARKEST_PAPER * levelAt(paper, 0.95);
  const darkestInCell = createImage(paper.width, paper.height);
  for (let y = 0; y < height; y++) {
    const firstCell = Math.floor(y / CELL) * paper.width;
    for (let x = 0; x < width; x++) {
      const cell = firstCell + Math.floor(x / CELL);
      const white = paper.pixels[cell];
      const darkness = (255 * (white - pixels[y * width + x])) / Math.max(white, darkestPaper);
      if (darkness < FAINTEST_INK) continue;
      ink.pixels[y * width + x] = darkness;
      if (darkness > darkestInCell.pixels[cell]) darkestInCell.pixels[cell] = darkness;
    }
  }
  removeHalos(ink, spread(darkestInCell, CONTRAST_RADIUS, 'highest'));
  return ink;
}

/** The blur around strokes would join letters to the lines above and below. */
function removeHalos({ width, height, pixels }: GreyImage, darkestNearby: GreyImage): void {
  for (let y = 0; y < height; y++) {
    const firstCell = Math.floor(y / CELL) * darkestNearby.width;
    for (let x = 0; x < width; x++) {
      const darkness = pixels[y * width + x];
      if (darkness > 0 && darkness < HALO * darkestNearby.pixels[firstCell + Math.floor(x / CELL)]) {
        pixels[y * width + x] = 0;
      }
    }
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
