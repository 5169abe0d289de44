import type { OcrLanguage } from '@dogear/contract';

import type { GreyImage } from '../picture/greyImage';
import { sliceStrip } from '../picture/strip';
import { guessLanguage, isLatin, oneLanguagePerScript } from './languages';
import { confidenceOf, recognise, textOf, type Word } from './tesseract';

// Confidences.
const DOUBTFUL = 0.7;
const SURE = 0.8;
/** What another script must win by. */
const CLEAR_LEAD = 0.2;

/** A word in a script that the model does not know comes out below this. */
const FOREIGN = 0.4;

const MORE_THAN_A_SIGN = /[\p{L}\p{M}\d]{2}/u;

const seemsForeign = (word: Word): boolean => word.confidence < FOREIGN;

async function inBestScript(strip: GreyImage, words: Word[], languages: OcrLanguage[]): Promise<Word[]> {
  for (const language of languages) {
    const other = await recognise(strip, language);
    const isBetter = confidenceOf(other) > Math.max(DOUBTFUL, confidenceOf(words) + CLEAR_LEAD);
    if (isBetter && MORE_THAN_A_SIGN.test(textOf(other))) return other;
  }
  return words;
}

/** Cuts a line wherever it passes from its own words to foreign ones, or back. */
function splitByScript(words: Word[]): Word[][] {
  const spans: Word[][] = [];
  for (const word of words) {
    const span = spans.at(-1);
    if (span && seemsForeign(span[0]) === seemsForeign(word)) span.push(word);
    else spans.push([word]);
  }
  return spans;
}

/** Arabic and Hindi textbooks give names and terms in Latin letters. */
async function withLatinTerms(strip: GreyImage, words: Word[]): Promise<Word[]> {
  const spans = splitByScript(words).map(async (span) => {
    if (!seemsForeign(span[0])) return span;
    const edges = span.flatMap(({ left, right }) => [left, right]);
    const inLatin = await recognise(sliceStrip(strip, Math.min(...edges), Math.max(...edges)), 'en');
    // Tesseract's word boxes are loose, so the slice can take in a piece of the next word.
    const term = inLatin.filter((word) => word.confidence >= SURE && MORE_THAN_A_SIGN.test(word.text));
    return term.length > 0 && confidenceOf(inLatin) > confidenceOf(span) + CLEAR_LEAD ? term : span;
  });
  return (await Promise.all(spans)).flat();
}

/** A language lesson mixes two Latin languages, and each model knows only its own accents. */
async function inOwnLanguage(strip: GreyImage, words: Word[], pageLanguage: OcrLanguage): Promise<Word[]> {
  if (words.every((word) => word.confidence >= SURE)) return words;
  const language = guessLanguage(textOf(words));
  if (!language || language === pageLanguage) return words;
  const other = await recognise(strip, language);
  return confidenceOf(other) > confidenceOf(words) ? other : words;
}

/** Reads again what came out badly on a legible page, in case it is not in the page's language. */
export async function secondOpinion(
  strip: GreyImage,
  words: Word[],
  pageLanguage: OcrLanguage,
): Promise<Word[]> {
  if (confidenceOf(words) < DOUBTFUL) {
    const foreign = await inBestScript(strip, words, oneLanguagePerScript(pageLanguage).slice(1));
    if (foreign !== words) return inOwnLanguage(strip, foreign, 'en');
  }
  return isLatin(pageLanguage) ? inOwnLanguage(strip, words, pageLanguage) : withLatinTerms(strip, words);
}
