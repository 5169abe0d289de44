import { heightOf, widthOf } from '../box';
import { weightedMedian } from '../numbers';
import type { Blob } from './blobs';

/** What the page's ordinary writing looks like, whichever way it runs. */
export interface Print {
  /** The shorter side of a typical letter, in pixels. */
  size: number;
  darkness: number;
  letters: Blob[];
}

const SMALLEST_LETTER = 4;
/** Rules and wood grain are longer than this many times their thickness. */
const LONGEST_LETTER = 8;
/** Frames and outlines fill less of their box than this. */
const THINNEST_FILL = 0.12;

const shorterSide = (blob: Blob): number => Math.min(widthOf(blob), heightOf(blob));

function hasLetterShape(blob: Blob): boolean {
  return (
    shorterSide(blob) >= SMALLEST_LETTER &&
    Math.max(widthOf(blob), heightOf(blob)) <= LONGEST_LETTER * shorterSide(blob) &&
    blob.area >= THINNEST_FILL * widthOf(blob) * heightOf(blob)
  );
}

export function measurePrint(blobs: Blob[]): Print {
  const shaped = blobs.filter(hasLetterShape);
  // A desk can have more specks than the page has letters, but they are fainter and smaller.
  const weigh = (blob: Blob): number => blob.darkness ** 3 * shorterSide(blob);
  const darkness = weightedMedian(shaped.map((blob) => [blob.darkness, weigh(blob)]));
  const size = weightedMedian(shaped.map((blob) => [shorterSide(blob), weigh(blob)]));
  const letters = shaped.filter(
    (blob) => blob.darkness > 0.6 * darkness && shorterSide(blob) > size / 3 && shorterSide(blob) < 4 * size,
  );
  return { size, darkness, letters };
}
