import type { Point } from '../../lib/geometry';
import type { Side } from './borders';
import { between, cornersOf, lineThrough, pointAt, type Line } from './lines';
import { ramp, range, sumOf } from './numbers';
import { pixelAt } from './planes';
import type { Scene } from './scene';

const ROWS = 20;
const COLUMNS = 36;
const MAX_FACING_SHARE = 0.45;
const VALLEY_RADIUS = 4;
const MIN_BINDING_SHARE = 0.6;

/** Where an open book runs out of the photo, moves that side in to the binding, and so drops the facing page. */
export function trimFacingPage(scene: Scene, sides: Side[]): Side[] {
  const corners = cornersOf(sides);
  return sides.map((side, index) => {
    if (!side.isFrame || !writingRunsTowards(scene, side)) return side;
    const binding = findBinding(
      scene,
      range(4).map((turn) => corners[(index + turn) % 4]),
    );
    return binding ? { ...binding, isFrame: false } : side;
  });
}

/** Rows of writing run towards a binding, but along a letter's fold or a printed band. */
function writingRunsTowards(scene: Scene, { dx, dy }: Line): boolean {
  const changeOver = (along: number, depth: number): number =>
    sumOf(scene.writing, (mark) => {
      const beside = pointAt({ x: mark.x, y: mark.y, dx, dy }, along, depth);
      return Math.abs(scene.brightness[pixelAt(scene, beside)] - scene.brightness[pixelAt(scene, mark)]);
    });
  return changeOver(1, 0) > changeOver(0, 1);
}

/** A spiral or a gutter is a dark, straight valley from the top of the page to its bottom. */
function findBinding(scene: Scene, [start, end, farEnd, farStart]: Point[]): Line | null {
  const starts = range(COLUMNS).map((column) =>
    between(start, farStart, (column / COLUMNS) * MAX_FACING_SHARE),
  );
  const ends = range(COLUMNS).map((column) => between(end, farEnd, (column / COLUMNS) * MAX_FACING_SHARE));
  const valleys = range(ROWS).map((row) =>
    valleysIn(starts.map((from, column) => brightnessOfRow(scene, from, ends[column], row))),
  );
  let binding: Line | null = null;
  let bestShare = MIN_BINDING_SHARE;
  for (let first = 0; first < COLUMNS; first++) {
    for (let last = 0; last < COLUMNS; last++) {
      let share = 0;
      for (let row = 0; row < ROWS; row++)
        share += valleys[row][Math.round(first + ((last - first) * (row + 0.5)) / ROWS)] / ROWS;
      if (share > bestShare) {
        binding = lineThrough(starts[first], ends[last]);
        bestShare = share;
      }
    }
  }
  return binding;
}

function brightnessOfRow(scene: Scene, from: Point, to: Point, row: number): number {
  let sum = 0;
  for (let sample = 0.5; sample < 4; sample++)
    sum += scene.brightness[pixelAt(scene, between(from, to, (row + sample / 4) / ROWS))];
  return sum / 4;
}

function valleysIn(row: number[]): number[] {
  return row.map((level, column) => {
    const left = row[Math.max(column - VALLEY_RADIUS, 0)];
    const right = row[Math.min(column + VALLEY_RADIUS, COLUMNS - 1)];
    // A ruled margin is too thin to darken two columns.
    const floor = Math.max(level, row[Math.max(column - 1, 0)]);
    return ramp(Math.min(left, right) - floor, 0.02, 0.12);
  });
}
