import { grow, heightOf, widthOf } from '../box';
import { sum, weightedMedian } from '../numbers';
import { findBlobs, isSolidDot, type Blob } from './blobs';
import type { GreyImage } from './greyImage';
import { DEEPEST_SHADE, shadeOfFrame, type PhotoAndPaper } from './ground';

/** What the page's ordinary writing looks like, whichever way it runs. */
export interface Print {
  /** The shorter side of a typical letter, in pixels. */
  size: number;
  darkness: number;
  letters: Blob[];
  /** How much writing there is, for comparing one ink with another. */
  amount: number;
  /** Whether the letters are so small that many were missed. */
  isTiny: boolean;
}

const SMALLEST_LETTER = 4;
export const LARGEST_LETTER = 250;
/** Rules and wood grain are longer than this many times their thickness. */
const LONGEST_LETTER = 8;
/** Frames and outlines fill less of their box than this. */
const THINNEST_FILL = 0.12;
/** In pixels. A larger blob counts for no more, so that a few pictures cannot outvote the letters. */
const FULL_WEIGHT_SIZE = 40;
/** Out of 255. */
const DARKEST_GRAIN = 60;
/** Fewer tiny words are dust. */
const FEWEST_TINY_WORDS = 5;
/** More blobs are a texture, which would take minutes to read from close up. */
const MOST_TINY_BLOBS = 5000;

const shorterSide = (blob: Blob): number => Math.min(widthOf(blob), heightOf(blob));

/** A desk can have more specks than the page has letters, but they are fainter and smaller. */
const weigh = (blob: Blob): number => blob.darkness ** 3 * Math.min(shorterSide(blob), FULL_WEIGHT_SIZE);

function hasLetterShape(blob: Blob): boolean {
  return (
    !isSolidDot(blob) &&
    shorterSide(blob) >= SMALLEST_LETTER &&
    shorterSide(blob) <= LARGEST_LETTER &&
    Math.max(widthOf(blob), heightOf(blob)) <= LONGEST_LETTER * shorterSide(blob) &&
    blob.area >= THINNEST_FILL * widthOf(blob) * heightOf(blob)
  );
}

/** Grain is paler, and the dots of a printed photo are round. */
function mayBeTinyWord(blob: Blob): boolean {
  const isOblong = Math.max(widthOf(blob), heightOf(blob)) >= 2 * shorterSide(blob);
  return isOblong && blob.darkness > DARKEST_GRAIN;
}

export function measurePrint(ink: GreyImage, page: PhotoAndPaper): Print {
  const blobs = findBlobs(ink);
  const shaped = blobs
    .filter(hasLetterShape)
    .filter(
      (blob) => shadeOfFrame(page, grow(blob, 0.6 * shorterSide(blob)), 0.55) < DEEPEST_SHADE * blob.darkness,
    );
  const darkness = weightedMedian(shaped.map((blob) => [blob.darkness, weigh(blob)]));
  const size = weightedMedian(shaped.map((blob) => [shorterSide(blob), weigh(blob)]));
  const letters = shaped.filter(
    (blob) => blob.darkness > 0.6 * darkness && shorterSide(blob) > size / 3 && shorterSide(blob) < 4 * size,
  );
  const isTiny =
    size < 1.5 * SMALLEST_LETTER &&
    blobs.length <= MOST_TINY_BLOBS &&
    blobs.filter(mayBeTinyWord).length >= FEWEST_TINY_WORDS;
  return { size, darkness, letters, amount: sum(letters.map(weigh)), isTiny };
}

export function hasWords(print: Print): boolean {
  return print.letters.length >= 3;
}
