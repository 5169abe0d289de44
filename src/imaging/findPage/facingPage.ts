import type { Point } from '../../lib/geometry';
import { evenShares, meanOf, ramp, range, sumOf } from '../../lib/numbers';
import { between, cornersOf, lineThrough, pointAt, startingAt, type Line, type Side } from './lines';
import { pixelAt } from './planes';
import type { Scene } from './scene';

/** The search covers this share of the outline, as a grid whose columns run along the binding. */
const MAX_FACING_SHARE = 0.45;
const COLUMNS = 36;
const ROWS = 20;
const MARGIN_ROWS = 2;
const SAMPLES_IN_ROW = evenShares(4);
/** In columns. */
const VALLEY_RADIUS = 4;
const MIN_VALLEY_SHARE = 0.5;
const MIN_VALLEY_IN_MARGINS = 1;
/** Below 1, because handwriting changes nearly as fast along its rows as across them. */
const MIN_ROW_CONTRAST = 0.85;

/** Where an open book runs out of the photo, moves that side in to the binding, and so drops the facing page. */
export function trimFacingPage(scene: Scene, sides: Side[]): Side[] {
  const corners = cornersOf(sides);
  return sides.map((side, index) => {
    if (side.kind !== 'frame' || !writingRunsTowards(scene, side)) return side;
    const binding = findBinding(scene, startingAt(corners, index));
    return binding ? { ...binding, kind: 'binding' } : side;
  });
}

/** Rows of writing run towards a binding, but along a letter's fold or a printed band. */
export function writingRunsTowards(scene: Scene, { dx, dy }: Line): boolean {
  const changeOver = (along: number, depth: number): number =>
    sumOf(scene.writing, ({ x, y }) =>
      Math.abs(brightnessAt(scene, pointAt({ x, y, dx, dy }, along, depth)) - brightnessAt(scene, { x, y })),
    );
  return changeOver(2, 0) > MIN_ROW_CONTRAST * changeOver(0, 2);
}

/** A spiral or a gutter is a dark, straight valley from the top of the page to its bottom. */
function findBinding(scene: Scene, [start, end, farEnd, farStart]: Point[]): Line | null {
  const shares = range(COLUMNS).map((column) => (column / COLUMNS) * MAX_FACING_SHARE);
  const starts = shares.map((share) => between(start, farStart, share));
  const ends = shares.map((share) => between(end, farEnd, share));
  const valleys = range(ROWS).map((row) =>
    valleysIn(starts.map((from, column) => brightnessOfCell(scene, from, ends[column], row))),
  );

  let binding: Line | null = null;
  let bestShare = MIN_VALLEY_SHARE;
  for (let first = 0; first < COLUMNS; first++) {
    for (let last = 0; last < COLUMNS; last++) {
      const share = shareInValley(valleys, first, last);
      if (share <= bestShare) continue;
      binding = lineThrough(starts[first], ends[last]);
      bestShare = share;
    }
  }
  return binding;
}

/** For the straight path from one column of the first row to another of the last. */
function shareInValley(valleys: number[][], first: number, last: number): number {
  let inAll = 0;
  let inMargins = 0;
  for (let row = 0; row < ROWS; row++) {
    const valley = valleys[row][Math.round(first + ((last - first) * (row + 0.5)) / ROWS)];
    inAll += valley;
    if (row < MARGIN_ROWS || row >= ROWS - MARGIN_ROWS) inMargins += valley;
  }
  // A printed column stops at the margins.
  return inMargins < MIN_VALLEY_IN_MARGINS ? 0 : inAll / ROWS;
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

function brightnessOfCell(scene: Scene, from: Point, to: Point, row: number): number {
  return meanOf(SAMPLES_IN_ROW, (share) => brightnessAt(scene, between(from, to, (row + share) / ROWS)));
}

function brightnessAt(scene: Scene, point: Point): number {
  return scene.brightness[pixelAt(scene, point)];
}
