import { enclosePoints, rotate, widthOf, type Point } from '../box';
import { best, steps, weightedMean } from '../numbers';
import type { Direction, Tilt } from './direction';
import { createImage, type GreyImage } from './greyImage';

/** The page pressed flat, so that its lines are straight and level: a grid that says where each spot is in the photo. */
export interface Sheet {
  /** Rows of photo points, `GRID_STEP` apart on the flat sheet. Each row follows the lines of writing. */
  grid: Point[][];
}

const GRID_STEP = 32;
/** Room for lines that curve out of the photo's outline, as a share of its width. */
const MARGIN = 0.05;

function slopeAt(tilts: Tilt[], spacing: number, x: number, y: number): number {
  let total = 0;
  let totalWeight = Number.MIN_VALUE;
  for (const tilt of tilts) {
    const remoteness = 1 + ((tilt.x - x) ** 2 + (tilt.y - y) ** 2 / 2) / spacing ** 2;
    const weight = tilt.weight / (remoteness * remoteness * remoteness * remoteness);
    total += tilt.slope * weight;
    totalWeight += weight;
  }
  return total / totalWeight;
}

/** Walks from `start` over `columns`, always along the writing. */
function followLine(start: Point, columns: number[], slope: (x: number, y: number) => number): Point[] {
  let last = start;
  return columns.map((x) => {
    last = { x, y: last.y + (x - last.x) * slope((x + last.x) / 2, last.y) };
    return last;
  });
}

export function traceSheet({ width, height }: GreyImage, { angle, tilts, spacing }: Direction): Sheet {
  const corners = [0, width].flatMap((x) => [0, height].map((y) => ({ x, y })));
  const outline = enclosePoints(corners.map((corner) => rotate(corner, -angle)));
  const levelTilts = tilts.map((tilt) => ({ ...tilt, ...rotate(tilt, -angle) }));
  const slope = (x: number, y: number): number => slopeAt(levelTilts, spacing, x, y);

  const columns = steps(outline.left, outline.right + GRID_STEP, GRID_STEP);
  const middleOfText = weightedMean(levelTilts.map(({ x, weight }) => [x, weight]));
  const middle = best(columns, (x) => -Math.abs(x - middleOfText));
  const leftwards = columns.filter((x) => x < middle).reverse();
  const rightwards = columns.filter((x) => x >= middle);
  const margin = GRID_STEP + MARGIN * widthOf(outline);
  const grid = steps(outline.top - margin, outline.bottom + margin, GRID_STEP).map((y) => {
    const start = { x: middle, y };
    const row = [...followLine(start, leftwards, slope).reverse(), ...followLine(start, rightwards, slope)];
    return row.map((point) => rotate(point, angle));
  });
  return { grid };
}

function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export function toPhoto({ grid }: Sheet, x: number, y: number): Point {
  const row = Math.max(0, Math.min(grid.length - 2, Math.floor(y / GRID_STEP)));
  const column = Math.max(0, Math.min(grid[0].length - 2, Math.floor(x / GRID_STEP)));
  const across = x / GRID_STEP - column;
  const upper = between(grid[row][column], grid[row][column + 1], across);
  const lower = between(grid[row + 1][column], grid[row + 1][column + 1], across);
  return between(upper, lower, y / GRID_STEP - row);
}

export function flatten({ width, height, pixels }: GreyImage, sheet: Sheet): GreyImage {
  const flat = createImage((sheet.grid[0].length - 1) * GRID_STEP, (sheet.grid.length - 1) * GRID_STEP);
  for (let row = 0; row < flat.height; row++) {
    for (let column = 0; column < flat.width; column += GRID_STEP) {
      const from = toPhoto(sheet, column + 0.5, row + 0.5);
      const to = toPhoto(sheet, column + 0.5 + GRID_STEP, row + 0.5);
      for (let step = 0; step < GRID_STEP; step++) {
        const x = Math.floor(from.x + ((to.x - from.x) * step) / GRID_STEP);
        const y = Math.floor(from.y + ((to.y - from.y) * step) / GRID_STEP);
        if (x < 0 || x >= width || y < 0 || y >= height) continue;
        flat.pixels[row * flat.width + column + step] = pixels[y * width + x];
      }
    }
  }
  return flat;
}
