import { sumOf } from '../../lib/numbers';
import type { InkBlob } from './blobs';
import { boxAround, heightOf, widthOf, type Box } from './boxes';
import { chainLines, cutIntoPieces, isLong, slopeOf, type Line } from './lines';
import { profileOf, type Column, type Profile } from './profile';

/** Totals over the lines that run from left to right. The bar is the row of a line that has the most ink. */
export const NO_CLUES = {
  /** How much text there is: the width of its ink, in ems and in columns of pixels. */
  ems: 0,
  columns: 0,
  letters: 0,
  /** The length in ems of the lines that are too long to have chained by chance. */
  longLineEms: 0,
  /** Letters that end level with the body. */
  levelAbove: 0,
  levelBelow: 0,
  /** Strokes that stick out of the body, as in b and p. */
  strokesAbove: 0,
  strokesBelow: 0,
  /** Dots and accents. */
  dotsAbove: 0,
  dotsBelow: 0,
  /** Pixels of ink in the bar, and in the fullest row that is far from it. */
  barInk: 0,
  rivalInk: 0,
  /** Columns whose ink reaches far from the bar. */
  reachAbove: 0,
  reachBelow: 0,
  /** Long upright strokes that stand on the bar, or hang from it. */
  stemsAbove: 0,
  stemsBelow: 0,
};
export type Clues = typeof NO_CLUES;

const CLUE_NAMES = Object.keys(NO_CLUES) as (keyof Clues)[];

// In heights of the body.
const LEVEL = 0.1;
const STICKING_OUT = 0.22;
// In ems.
const FAR = 0.3;
const MIN_STEM = 0.45;
const MAX_DOT = { width: 0.6, height: 0.45 };
const RULE_REACH = 1.1;

const MIN_DOT_PIXELS = 3;

export function gatherClues(blobs: InkBlob[]): Clues {
  const lines = chainLines(blobs);
  const slope = slopeOf(lines);
  const letters = new Set(lines.flatMap((line) => line.letters));
  const loose = blobs.filter(
    (blob) => !letters.has(blob) && widthOf(blob) * heightOf(blob) >= MIN_DOT_PIXELS,
  );
  return {
    ...addUp(lines.flatMap(cutIntoPieces).map((piece) => cluesOfPiece(piece, slope, loose))),
    longLineEms: sumOf(lines.filter(isLong), ({ length }) => length),
  };
}

export function addUp(parts: Partial<Clues>[]): Clues {
  const total = { ...NO_CLUES };
  for (const name of CLUE_NAMES) total[name] = sumOf(parts, (part) => part[name] ?? 0);
  return total;
}

/** The clues that the same lines would give after half a turn. */
export function upsideDown(clues: Clues): Clues {
  const turned = { ...clues };
  for (const name of ['level', 'strokes', 'dots', 'reach', 'stems'] as const) {
    turned[`${name}Above`] = clues[`${name}Below`];
    turned[`${name}Below`] = clues[`${name}Above`];
  }
  return turned;
}

function cluesOfPiece(piece: Line, slope: number, loose: Box[]): Omit<Clues, 'longLineEms'> {
  const { em } = piece;
  const profile = profileOf(piece, slope);
  const { columns, inkOfRows, body } = profile;
  const letters = piece.letters.map(profile.place);
  const dots = dotsNear(piece, loose).map(profile.place);
  const inked = countOf(columns, ({ ink }) => ink > 0);
  const bar = barOf(profile);
  const middle = bar + 0.5;

  const level = Math.max(1, LEVEL * (body.bottom - body.top));
  const out = Math.max(2, STICKING_OUT * (body.bottom - body.top));
  const far = FAR * em;
  const stem = MIN_STEM * em;
  const isClose = (gap: number): boolean => gap >= 0 && gap <= far;
  const columnAt = ({ left, right }: Box): Column => columns[Math.floor((left + right) / 2)];

  return {
    ems: inked / em,
    columns: inked,
    letters: letters.length,
    levelAbove: countOf(letters, ({ top }) => Math.abs(top - body.top) <= level),
    levelBelow: countOf(letters, ({ bottom }) => Math.abs(bottom - body.bottom) <= level),
    strokesAbove: countStretches(columns, ({ top }) => top <= body.top - out),
    strokesBelow: countStretches(columns, ({ bottom }) => bottom >= body.bottom + out),
    dotsAbove: countOf(
      dots,
      (dot) => dot.bottom <= body.top + level && isClose(columnAt(dot).top - dot.bottom),
    ),
    dotsBelow: countOf(
      dots,
      (dot) => dot.top >= body.bottom - level && isClose(dot.top - columnAt(dot).bottom),
    ),
    barInk: inkOfRows[bar],
    rivalInk: Math.max(0, ...inkOfRows.filter((_, row) => Math.abs(row - bar) >= far)),
    reachAbove: countOf(columns, ({ top }) => top <= middle - far),
    reachBelow: countOf(columns, ({ bottom }) => bottom >= middle + far),
    stemsAbove: countStretches(columns, ({ top, ink }) => ink >= stem && top <= middle - stem),
    stemsBelow: countStretches(columns, ({ bottom, ink }) => ink >= stem && bottom >= middle + stem),
  };
}

/** Its neighbours count too, so that a thick stroke beats a thin underline. */
function barOf({ inkOfRows }: Profile): number {
  const smoothed = inkOfRows.map(
    (ink, row) => (inkOfRows[row - 1] ?? 0) + 2 * ink + (inkOfRows[row + 1] ?? 0),
  );
  return smoothed.indexOf(Math.max(...smoothed));
}

/** The small blobs over and under a piece. Three in a row are a dotted or dashed rule, and no letter's. */
function dotsNear({ letters, em }: Line, loose: Box[]): Box[] {
  const { left, top, right, bottom } = boxAround(letters);
  const marks = loose
    .filter((blob) => blob.bottom >= top - FAR * em && blob.top <= bottom + FAR * em)
    .filter((blob) => heightOf(blob) <= MAX_DOT.height * em);
  const areInRow = (a: Box, b: Box): boolean =>
    a.top <= b.bottom && b.top <= a.bottom && Math.max(a.left - b.right, b.left - a.right) <= RULE_REACH * em;
  return marks
    .filter((mark) => mark.left >= left && mark.right <= right && widthOf(mark) <= MAX_DOT.width * em)
    .filter((dot) => countOf(marks, (mark) => areInRow(dot, mark)) < 3);
}

function countOf<Item>(items: Item[], matches: (item: Item) => boolean): number {
  return items.filter(matches).length;
}

/** Neighbouring columns that match count as one. */
function countStretches(columns: Column[], matches: (column: Column) => boolean): number {
  let count = 0;
  for (let x = 0; x < columns.length; x++) {
    if (matches(columns[x]) && (x === 0 || !matches(columns[x - 1]))) count++;
  }
  return count;
}
