import { enclosePoints, rotate, widthOf, type Box, type Point } from '../box';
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

/** `shrink` is how many times smaller the image is than the photo: 1, 2 or 4. The result is as much smaller. */
export function flatten({ width, height, pixels }: GreyImage, { grid }: Sheet, shrink = 1): GreyImage {
  const side = GRID_STEP / shrink;
  const flat = createImage((grid[0].length - 1) * side, (grid.length - 1) * side);
  for (let row = 0; row < flat.height; row++) {
    const above = grid[Math.floor(row / side)];
    const below = grid[Math.floor(row / side) + 1];
    const down = ((row % side) + 0.5) / side;
    for (let column = 0; column < above.length - 1; column++) {
      const from = between(above[column], below[column], down);
      const to = between(above[column + 1], below[column + 1], down);
      const stepX = (to.x - from.x) / GRID_STEP;
      const stepY = (to.y - from.y) / GRID_STEP;
      const start = row * flat.width + column * side;
      let x = from.x / shrink + stepX / 2;
      let y = from.y / shrink + stepY / 2;
      for (let index = start; index < start + side; index++, x += stepX, y += stepY) {
        if (x >= 0 && x < width && y >= 0 && y < height)
          flat.pixels[index] = pixels[(y | 0) * width + (x | 0)];
      }
    }
  }
  return flat;
}

export interface TurnedSheet extends Sheet {
  /** Where a box of the original sheet lies on this one. */
  turn(box: Box): Box;
  turnBack(box: Box): Box;
}

/** A quarter turn clockwise, so that what ran up the page runs to the right. */
export function turnSheet({ grid }: Sheet): TurnedSheet {
  const height = (grid.length - 1) * GRID_STEP;
  return {
    grid: grid[0].map((_, column) => grid.map((row) => row[column]).reverse()),
    turn: (box) => ({ left: height - box.bottom, top: box.left, right: height - box.top, bottom: box.right }),
    turnBack: (box) => ({
      left: box.top,
      top: height - box.right,
      right: box.bottom,
      bottom: height - box.left,
    }),
  };
}
