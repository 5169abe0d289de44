import type { OcrLanguage } from '@dogear/contract';

import type { GreyImage } from '../picture/greyImage';
import { sliceStrip } from '../picture/strip';
import { findWordSpans } from '../picture/stripWords';
import { confidenceOf, recognise, textOf, type Word } from './tesseract';

const SUM = /\d.*=|=.*\d/;
const SURE_SUM = 0.9;

/** A narrow 1 leaves a gap as wide as a space. Digits stay apart only where the whole line was read that way. */
function rejoinNumbers(pieces: Word[], wholeLine: string): Word[] {
  const words: Word[] = [];
  for (const piece of pieces) {
    const last = words.at(-1);
    const pair = `${last?.text} ${piece.text}`;
    if (last && /\d \d/.test(pair) && !wholeLine.includes(pair)) last.text += piece.text;
    else words.push({ ...piece });
  }
  return words;
}

export function isDoubtfulSum(words: Word[]): boolean {
  return SUM.test(textOf(words)) && confidenceOf(words) < SURE_SUM;
}

/** The models expect prose, and run "12 + 9 =" together into one doubtful word. Its terms read well alone. */
export async function termByTerm(strip: GreyImage, words: Word[], language: OcrLanguage): Promise<Word[]> {
  const terms = await Promise.all(
    findWordSpans(strip).map(({ left, right }) => recognise(sliceStrip(strip, left, right), language)),
  );
  const isBetter = terms.every((term) => term.length > 0) && confidenceOf(terms.flat()) > confidenceOf(words);
  return isBetter ? rejoinNumbers(terms.flat(), textOf(words)) : words;
}
