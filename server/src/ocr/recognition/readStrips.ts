import type { OcrLanguage } from '@dogear/contract';

import type { GreyImage } from '../picture/greyImage';
import { guessLanguage, isLatin } from './languages';
import { confidenceOf, recognise, textOf, type Word } from './tesseract';

interface Reading {
  language: OcrLanguage;
  /** The words of each strip. */
  lines: Word[][];
}

const SAMPLE_STRIPS = 4;
/** A guess from a few words can be wrong. It is dropped when its model reads this much worse. */
const CLEARLY_WORSE = 0.02;

async function readIn(language: OcrLanguage, strips: GreyImage[]): Promise<Reading> {
  return { language, lines: await Promise.all(strips.map((strip) => recognise(strip, language))) };
}

/** Any Latin model reads the others' words well enough to tell which language they are in. */
async function readSample(strips: GreyImage[], assumed: OcrLanguage): Promise<Reading> {
  const first = await readIn(assumed, strips);
  const guess = guessLanguage(textOf(first.lines.flat()));
  if (!guess || guess === assumed || !isLatin(guess)) return first;

  const second = await readIn(guess, strips);
  return confidenceOf(second.lines.flat()) < confidenceOf(first.lines.flat()) - CLEARLY_WORSE
    ? first
    : second;
}

/** Reads upright strips, of which the first are the most telling, in the script of `assumed`. */
export async function readStrips(strips: GreyImage[], assumed: OcrLanguage): Promise<Reading> {
  const sample = await readSample(strips.slice(0, SAMPLE_STRIPS), assumed);
  const rest = await readIn(sample.language, strips.slice(SAMPLE_STRIPS));
  return { language: sample.language, lines: [...sample.lines, ...rest.lines] };
}
