import { contains, grow, heightOf, widthOf, type Box } from '../box';
import { steps } from '../numbers';
import { findBlobs, type Blob } from '../picture/blobs';
import type { GreyImage } from '../picture/greyImage';
import { countInk } from '../picture/ink';
import { LARGEST_LETTER, type Print } from '../picture/print';
import { eraseRules } from '../picture/rules';

// In sizes of the page's print.
/** The bar that joins a Devanagari word is shorter. */
const SHORTEST_RULE = 12;
/** How far from a blob to look, to learn what it is part of. */
const NEIGHBOURHOOD = 10;

/** Against the darkness of the page's print. */
const FAINTEST_BLOB = 0.2;
/** A row with less ink than this, against the rows above and below, lies between two lines. */
const BETWEEN_LINES = 0.15;

/** Cuts through a blob where the writing beside it shows a gap between lines. */
function partTouchingLines(ink: GreyImage, blob: Blob, print: Print): void {
  const reach = NEIGHBOURHOOD * print.size;
  const inkInRows = steps(blob.top, blob.bottom - 1, 1).map((top) =>
    countInk(ink, { left: blob.left - reach, top, right: blob.right + reach, bottom: top + 1 }),
  );
  const span = Math.ceil(0.8 * print.size);
  for (let row = span; row < inkInRows.length - span; row++) {
    const above = inkInRows.slice(row - span, row);
    const below = inkInRows.slice(row + 1, row + 1 + span);
    const isEmptiest = inkInRows[row] < Math.min(...above) && inkInRows[row] <= Math.min(...below);
    if (isEmptiest && inkInRows[row] < BETWEEN_LINES * Math.min(Math.max(...above), Math.max(...below))) {
      const start = (blob.top + row) * ink.width;
      ink.pixels.fill(0, start + blob.left, start + blob.right);
    }
  }
}

/** A worn rule between columns falls into pieces that look like the letter l, but nothing flanks them. */
function isPieceOfUprightRule(ink: GreyImage, blob: Blob, print: Print): boolean {
  if (widthOf(blob) > 0.4 * print.size) return false;
  const top = blob.top - NEIGHBOURHOOD * print.size;
  const bottom = blob.bottom + NEIGHBOURHOOD * print.size;
  const inkedShareAt = (x: number): number =>
    countInk(ink, { left: x, top, right: x + 1, bottom }) / (bottom - top);
  const aside = Math.ceil(print.size / 2);
  const isUnflanked = inkedShareAt(blob.left - aside) + inkedShareAt(blob.right + aside) < 0.03;
  return isUnflanked && inkedShareAt(Math.floor((blob.left + blob.right) / 2)) > 0.25;
}

function countLettersIn(box: Box, blobs: Blob[], print: Print): number {
  return blobs.filter((blob) => contains(box, blob) && heightOf(blob) > print.size / 2).length;
}

/** Such as the box around a word of a diagram. */
function isTightFrame(blob: Blob, blobs: Blob[], print: Print): boolean {
  const height = heightOf(blob);
  const holdsOneLine = height > 2 * print.size && height < 6 * print.size;
  const isOutline = blob.area < 0.25 * widthOf(blob) * height;
  return holdsOneLine && isOutline && countLettersIn(grow(blob, -print.size / 4), blobs, print) >= 3;
}

/** A frame, a rule, a shadow or a picture, as opposed to a letter of a title. */
function isFurniture(blob: Blob, blobs: Blob[], print: Print): boolean {
  const height = heightOf(blob);
  if (isTightFrame(blob, blobs, print)) return true;
  if (height < 4 * print.size) return false;
  const isHollow = blob.area < 0.18 * widthOf(blob) * height;
  if (isHollow || height > 12 * widthOf(blob) || height > LARGEST_LETTER) return true;
  return countLettersIn(blob, blobs, print) > 8;
}

/** The blobs of a flat page that may be letters or their marks. It wipes some of `flatInk` on the way. */
export function findLetters(flatInk: GreyImage, print: Print): Blob[] {
  const findDarkBlobs = (): Blob[] =>
    findBlobs(flatInk).filter((blob) => blob.darkness > FAINTEST_BLOB * print.darkness);

  eraseRules(flatInk, SHORTEST_RULE * print.size);
  const uncut = findDarkBlobs();
  for (const blob of uncut) {
    const maySpanLines = heightOf(blob) > 2 * print.size && heightOf(blob) < LARGEST_LETTER;
    if (maySpanLines && !isTightFrame(blob, uncut, print)) partTouchingLines(flatInk, blob, print);
  }

  const blobs = findDarkBlobs();
  return blobs.filter(
    (blob) => !isFurniture(blob, blobs, print) && !isPieceOfUprightRule(flatInk, blob, print),
  );
}
