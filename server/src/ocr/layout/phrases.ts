import { centreY, enclose, heightOf, overlapX, overlapY, widthOf, type Box } from '../box';
import { best, clamp, quantile, weightedMedian } from '../numbers';
import { findBlobs, type Blob } from '../picture/blobs';
import { clutterAround } from '../picture/clutter';
import type { GreyImage } from '../picture/greyImage';
import type { Print } from '../picture/print';
import { chainLetters } from './chains';

/** Words that follow each other on one line, with no wide gap between them. */
export interface Phrase extends Box {
  blobs: Blob[];
}

// Against the darkness of the page's print. Writing that shows through from the back is fainter.
const FAINTEST_BLOB = 0.3;
const FAINTEST_PHRASE = 0.36;
const MOST_CLUTTER = 0.45;

export function darknessOf(blobs: Blob[]): number {
  return weightedMedian(blobs.map((blob) => [blob.darkness, blob.area]));
}

/** A frame, a rule, a picture or a shadow, as opposed to a letter of a title. */
function isFurniture(blob: Blob, print: Print): boolean {
  const height = heightOf(blob);
  if (height < 4 * print.size) return false;
  const isHollow = blob.area < 0.18 * widthOf(blob) * height;
  const isFaint = blob.darkness < 0.6 * print.darkness;
  return isHollow || isFaint || height > 14 * Math.min(print.size, widthOf(blob));
}

/** A letter that touches the next line would make the phrase two lines high, so it adds only its width. */
function toPhrase(blobs: Blob[]): Phrase {
  const usualHeight = quantile(blobs.map(heightOf), 0.8);
  const { top, bottom } = enclose(blobs.filter((blob) => heightOf(blob) <= 1.8 * usualHeight));
  return { ...enclose(blobs), top, bottom, blobs };
}

function isMarkOf(mark: Phrase, host: Phrase): boolean {
  const height = host.bottom - host.top;
  if (mark.bottom < host.top - height || mark.top > host.bottom + height) return false;
  if (mark.blobs.length > host.blobs.length) return false;

  const isInside = overlapX(mark, host) > 0.7 * widthOf(mark) && overlapY(mark, host) > 0.6 * heightOf(mark);
  const isSmall = heightOf(mark) < 0.5 * height && widthOf(mark) < 2 * height;
  const isNear =
    overlapX(mark, host) > -0.6 * height && Math.abs(centreY(mark) - centreY(host)) < 0.75 * height;
  return isInside || (isSmall && isNear);
}

/** Gives dots, accents and punctuation to the phrase that they belong to. A speck that belongs to none is dirt. */
function attachMarks(phrases: Phrase[], specks: Phrase[]): Phrase[] {
  const families: Phrase[][] = [];
  function familyOf(mark: Phrase): Phrase[] | undefined {
    const near = families.filter((family) => isMarkOf(mark, family[0]));
    return best(near, ([host]) => overlapY(host, mark) + Math.min(0, overlapX(host, mark)));
  }

  for (const phrase of phrases.toSorted((a, b) => widthOf(b) * heightOf(b) - widthOf(a) * heightOf(a))) {
    const family = familyOf(phrase);
    if (family) family.push(phrase);
    else families.push([phrase]);
  }
  for (const speck of specks) familyOf(speck)?.push(speck);
  return families.map((family) => ({ ...enclose(family), blobs: family.flatMap(({ blobs }) => blobs) }));
}

/** Groups the ink of a flat page into phrases, and leaves out what is plainly not writing. */
export function findPhrases(flatInk: GreyImage, print: Print): Phrase[] {
  const shortestLetter = clamp(print.size / 2, 4, 8);
  const blobs = findBlobs(flatInk).filter(
    (blob) => blob.darkness > FAINTEST_BLOB * print.darkness && !isFurniture(blob, print),
  );
  const specks = blobs.filter((blob) => heightOf(blob) < shortestLetter).map((blob) => toPhrase([blob]));
  const phrases = chainLetters(blobs.filter((blob) => heightOf(blob) >= shortestLetter))
    .filter((letters) => darknessOf(letters) > FAINTEST_PHRASE * print.darkness)
    .map(toPhrase);
  return attachMarks(phrases, specks).filter(
    (phrase) => clutterAround(flatInk, phrase, heightOf(phrase) / 4) < MOST_CLUTTER,
  );
}
