import { enclose, grow, heightOf, widthOf } from '../box';
import { clamp, quantile, weightedMean } from '../numbers';
import { darknessOf, isSolidDot, type Blob } from '../picture/blobs';
import { DEEPEST_SHADE, shadeOfFrame } from '../picture/ground';
import { hasWords, type Print } from '../picture/print';
import { flatten, toPhoto, type Sheet } from '../picture/sheet';
import type { Layer, Survey } from '../picture/survey';
import { chainLetters } from './chains';
import { withoutDesk } from './desk';
import { findLetters } from './letters';
import { groupWithMarks, type Inked } from './marks';

/** Words that follow each other on one line of the flat page, with no wide gap between them. */
export interface Phrase extends Inked {
  layer: Layer;
  /** How dark the ground around it is: 0 for bare paper, 1 for as dark as its ink. */
  shade: number;
}

type Tone = 'main' | 'reversed';

// Against the darkness of the page's print.
const FAINT_PRINT = 0.36;
const FULL_PRINT = 0.85;
// Shades of the ground around writing.
/** Grey print is as faint as writing that shows through from the back, but only the print has clean edges. */
const SPOTLESS = 0.06;
const HIGHLIGHTER = 0.45;
/** More than a newspaper page has words. The dots of a printed photo would otherwise take minutes. */
const MOST_CHAINS = 2500;
/** Where to look for bare ground around a chain, in its heights, and how much of it must be bare. */
const SURROUNDINGS = {
  // Tightly set lines leave bare paper only at their very edge.
  main: { distances: [0, 0.1, 0.2], share: 0.55 },
  // Most marks of this tone are the holes in ordinary letters.
  reversed: { distances: [0.2], share: 0.85 },
};

function isDottedLine(blobs: Blob[]): boolean {
  return blobs.filter(isSolidDot).length > Math.max(4, 0.7 * blobs.length);
}

/** A letter that touches the next line would make the chain two lines high, so it adds only its width. */
function encloseChain(blobs: Blob[]): Inked {
  const usualHeight = quantile(blobs.map(heightOf), 0.8);
  const { top, bottom } = enclose(blobs.filter((blob) => heightOf(blob) <= 1.8 * usualHeight));
  const { left, right } = enclose(blobs);
  return { left, top, right, bottom, blobs };
}

export function joinPhrases(phrases: Phrase[]): Phrase {
  return {
    ...enclose(phrases),
    blobs: phrases.flatMap((phrase) => phrase.blobs),
    layer: phrases[0].layer,
    shade: weightedMean(phrases.map((phrase) => [phrase.shade, widthOf(phrase)])),
  };
}

/** Each chain with its dots and accents. */
export function addMarks(chains: Phrase[], specks: Blob[], layer: Layer): Phrase[] {
  const marks = specks.map((speck) => ({ ...enclose([speck]), blobs: [speck], layer, shade: 0 }));
  return groupWithMarks(chains, marks).map((group) => ({ ...joinPhrases(group), shade: group[0].shade }));
}

function shadeAround(chain: Inked, layer: Layer, tone: Tone, sheet: Sheet): number {
  const { distances, share } = SURROUNDINGS[tone];
  const shades = distances
    .map((distance) => grow(chain, distance * heightOf(chain)))
    .map((frame) => shadeOfFrame(layer, frame, share, ({ x, y }) => toPhoto(sheet, x, y)));
  return Math.min(...shades) / darknessOf(chain.blobs);
}

/** The letters in chains, the widest first, each with the shade of its ground. */
export function findChains(letters: Blob[], layer: Layer, tone: Tone, sheet: Sheet): Phrase[] {
  return chainLetters(letters)
    .filter((blobs) => !isDottedLine(blobs))
    .map(encloseChain)
    .map((chain) => ({ ...chain, layer, shade: shadeAround(chain, layer, tone, sheet) }))
    .sort((a, b) => widthOf(b) - widthOf(a));
}

function deepestShadeFor({ blobs }: Inked, print: Print, tone: Tone): number {
  const darkness = darknessOf(blobs) / print.darkness;
  if (darkness < FAINT_PRINT) return SPOTLESS;
  const isPlainlyWord = tone === 'main' && darkness > FULL_PRINT && blobs.length > 3;
  return isPlainlyWord ? HIGHLIGHTER : DEEPEST_SHADE;
}

function findPhrasesOfTone(survey: Survey, tone: Tone, sheet: Sheet): Phrase[] {
  const layer = survey[tone];
  const { print } = survey.main;
  const isLetter = (blob: Blob): boolean => heightOf(blob) >= clamp(print.size / 2, 4, 8);
  const blobs = findLetters(flatten(layer.ink, sheet), print);
  const specks = blobs.filter((blob) => !isLetter(blob));
  const chains = findChains(blobs.filter(isLetter), layer, tone, sheet)
    .filter((chain) => chain.shade < deepestShadeFor(chain, print, tone))
    .slice(0, MOST_CHAINS);
  return addMarks(withoutDesk(chains, survey, sheet), specks, layer);
}

/** Groups the page's ink into phrases, and leaves out what is plainly not writing. */
export function findPhrases(survey: Survey, sheet: Sheet): Phrase[] {
  const hasReversedWriting =
    survey.reversed.print.darkness > survey.main.print.darkness / 2 && hasWords(survey.reversed.print);
  const reversed = hasReversedWriting ? findPhrasesOfTone(survey, 'reversed', sheet) : [];
  const headings = reversed.filter(
    (phrase) => phrase.blobs.length > 1 && heightOf(phrase) > survey.main.print.size / 2,
  );
  return [...findPhrasesOfTone(survey, 'main', sheet), ...headings];
}
