import {
  centreY,
  enclose,
  isBeside,
  mirror,
  overlapX,
  overlapY,
  typicalHeight,
  widthOf,
  type Box,
} from '../box';
import { median } from '../numbers';
import { areOnSameRow, groupIntoRows, WIDEST_SPACE } from './rows';

// Lengths are in line heights.
const EDGE_TOLERANCE = 0.35;
const NARROWEST_GUTTER = 0.8;
/** A column's lines are at least this long. A table's cells and a list's numbers are shorter. */
const SHORTEST_PROSE = 7;
const FEWEST_LINES = 3;
/** Its width times its lines. Spaces between words line up by chance, but not for this long. */
const SMALLEST_GUTTER = 6;

function startsAt(box: Box, margin: Box, lineHeight: number): boolean {
  return (
    isBeside(box, margin) &&
    box.left >= margin.right &&
    box.left < margin.right + 2 * EDGE_TOLERANCE * lineHeight
  );
}

/** The empty band just left of `box`, as far up and down as it goes. */
function bandLeftOf(box: Box, boxes: Box[], lineHeight: number): Box {
  const left = box.left - NARROWEST_GUTTER * lineHeight;
  const band = { left, right: box.left - EDGE_TOLERANCE * lineHeight, top: -Infinity, bottom: Infinity };
  for (const other of boxes) {
    if (overlapX(other, band) <= 0) continue;
    if (centreY(other) <= centreY(box)) band.top = Math.max(band.top, other.bottom);
    else band.bottom = Math.min(band.bottom, other.top);
  }
  return band;
}

/** The empty bands along which several lines start. */
function findLeftMargins(boxes: Box[], lineHeight: number): Box[] {
  const margins: Box[] = [];
  for (const box of boxes) {
    if (margins.some((margin) => startsAt(box, margin, lineHeight))) continue;
    const band = bandLeftOf(box, boxes, lineHeight);
    if (boxes.filter((other) => startsAt(other, band, lineHeight)).length >= FEWEST_LINES) margins.push(band);
  }
  return margins;
}

function isProse(runs: Box[], lineHeight: number): boolean {
  return (
    runs.filter((run) => widthOf(run) > SHORTEST_PROSE * lineHeight).length >=
    Math.max(FEWEST_LINES, 0.4 * runs.length)
  );
}

function partsTwoColumns(margin: Box, runs: Box[], lineHeight: number): boolean {
  const after = runs.filter((run) => startsAt(run, margin, lineHeight));
  const before = runs
    .filter((run) => isBeside(run, margin) && run.right <= margin.right)
    .filter((run) => after.some((other) => overlapY(run, other) > -lineHeight));
  const facing = before.filter(
    (run) => !before.some((other) => other.left > run.left && areOnSameRow(run, other)),
  );
  if (!isProse(after, lineHeight) || !isProse(facing, lineHeight)) return false;

  const width = median(after.map((run) => run.left)) - median(facing.map((run) => run.right));
  return (width / lineHeight) * after.length >= SMALLEST_GUTTER;
}

function findGuttersLeftOfColumns(phrases: Box[]): Box[] {
  const lineHeight = typicalHeight(phrases);
  // A speck in a gutter must not close it.
  const words = phrases.filter((phrase) => widthOf(phrase) > lineHeight / 3);
  const margins = findLeftMargins(words, lineHeight);
  const runs = groupIntoRows(words, WIDEST_SPACE, margins).map(enclose);
  return margins.filter((margin) => partsTwoColumns(margin, runs, lineHeight));
}

/** The empty bands between columns of prose. Columns may be flush left or, as in Arabic, flush right. */
export function findGutters(phrases: Box[]): Box[] {
  return [...findGuttersLeftOfColumns(phrases), ...findGuttersLeftOfColumns(phrases.map(mirror)).map(mirror)];
}
