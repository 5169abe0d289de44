import { meanOf, range } from '../../lib/numbers';
import type { InkBlob } from './blobs';
import { boxAround, heightOf, widthOf } from './boxes';

/** Letters that follow each other from left to right. `length` is in ems, and an em is its tallest letter. */
export type Line = { letters: InkBlob[]; em: number; length: number };

const MIN_LETTER_HEIGHT = 6;
const MAX_LETTER_HEIGHT = 90;
/** In its own heights. Anything longer is a rule. */
const MAX_WORD_LENGTH = 10;
const MAX_HEIGHT_RATIO = 3;
/** In heights of the taller neighbour. This bridges most spaces, and seldom the gap between two lines. */
const MAX_GAP = 0.75;
const MIN_LINE_LENGTH = 3;
const LONG_LINE = { letters: 6, length: 6 };
/** So short a piece is straight even on the curved page of a book. */
const PIECE_LENGTH = 6;

export function chainLines(blobs: InkBlob[]): Line[] {
  const chains: InkBlob[][] = [];
  const latestChainOfRow: (InkBlob[] | undefined)[] = [];
  for (const letter of blobs.filter(isLetter).sort((a, b) => a.left - b.left)) {
    const chain =
      latestChainOfRow.slice(letter.top, letter.bottom).find((open) => open && continues(open, letter)) ?? [];
    if (chain.length === 0) chains.push(chain);
    chain.push(letter);
    for (let row = letter.top; row < letter.bottom; row++) latestChainOfRow[row] = chain;
  }
  return chains
    .filter((chain) => chain.length > 1)
    .map(lineOf)
    .filter(({ length }) => length >= MIN_LINE_LENGTH);
}

export function isLong({ letters, length }: Line): boolean {
  return letters.length >= LONG_LINE.letters && length >= LONG_LINE.length;
}

export function cutIntoPieces({ letters, length }: Line): Line[] {
  const count = Math.min(Math.round(length / PIECE_LENGTH), letters.length);
  const startOf = (piece: number): number => Math.round((piece * letters.length) / count);
  return range(count).map((piece) => lineOf(letters.slice(startOf(piece), startOf(piece + 1))));
}

/** The one slope that best fits the middles of the letters of every line, by least squares. */
export function slopeOf(lines: Line[]): number {
  let covariance = 0;
  let variance = 0;
  for (const { letters } of lines) {
    const middle = meanOf(letters, ({ left, right }) => left + right);
    for (const { left, top, right, bottom } of letters) {
      covariance += (left + right - middle) * (top + bottom);
      variance += (left + right - middle) ** 2;
    }
  }
  return variance > 0 ? covariance / variance : 0;
}

function isLetter(blob: InkBlob): boolean {
  const height = heightOf(blob);
  return (
    height >= MIN_LETTER_HEIGHT && height <= MAX_LETTER_HEIGHT && widthOf(blob) < MAX_WORD_LENGTH * height
  );
}

/** The last blob may be a comma or an apostrophe, so the one before it counts too. */
function continues(chain: InkBlob[], letter: InkBlob): boolean {
  const last = chain.length - 1;
  return areNeighbours(chain[last], letter) || (last > 0 && areNeighbours(chain[last - 1], letter));
}

function areNeighbours(first: InkBlob, next: InkBlob): boolean {
  const taller = Math.max(heightOf(first), heightOf(next));
  if (next.left - first.right > MAX_GAP * taller) return false;

  const shorter = Math.min(heightOf(first), heightOf(next));
  const sharedRows = Math.min(first.bottom, next.bottom) - Math.max(first.top, next.top);
  return sharedRows >= shorter / 2 && taller <= MAX_HEIGHT_RATIO * shorter;
}

function lineOf(letters: InkBlob[]): Line {
  const em = Math.max(...letters.map(heightOf));
  return { letters, em, length: widthOf(boxAround(letters)) / em };
}
