import type { OcrLanguage } from '@dogear/contract';

import { fromSharp, toSharp, type GreyImage } from '../picture/greyImage';
import { padStrip } from '../picture/strip';
import { guessLanguage, isLatin, oneLanguagePerScript } from './languages';
import { withLatinTerms } from './latinTerms';
import { isDoubtfulSum, termByTerm } from './sums';
import { confidenceOf, recognise, textOf, type Word } from './tesseract';

// Confidences.
const DOUBTFUL = 0.7;
const SURE = 0.8;
const CERTAIN = 0.9;
/** What another script must win by. */
const CLEAR_LEAD = 0.2;

const WIDENING = 1.25;
/** In strip heights. */
const LONGEST_SHORT_WORD = 3.5;
/** In pixels, above and below a strip. */
const HEADROOM = 10;

const MORE_THAN_A_SIGN = /[\p{L}\p{M}\d]{2}/u;
/** The Arabic and Hindi models make our digits of a short Latin word, and are sure of them. */
const OWN_SCRIPT = /[\p{Script=Arabic}\p{Script=Devanagari}]{2}/u;
const ARABIC_OR_HINDI_WORD = /[\p{Lo}\p{M}]{3}/u;

const isSurelyNotLatin = (word: Word): boolean =>
  word.confidence >= SURE && ARABIC_OR_HINDI_WORD.test(word.text);

async function inBestScript(strip: GreyImage, words: Word[], languages: OcrLanguage[]): Promise<Word[]> {
  for (const language of languages) {
    const other = await recognise(strip, language);
    const isBetter = confidenceOf(other) > Math.max(DOUBTFUL, confidenceOf(words) + CLEAR_LEAD);
    if (isBetter && (isLatin(language) ? MORE_THAN_A_SIGN : OWN_SCRIPT).test(textOf(other))) return other;
  }
  return words;
}

/** A language lesson mixes two Latin languages, and each model knows only its own accents. */
async function inOwnLanguage(strip: GreyImage, words: Word[], pageLanguage: OcrLanguage): Promise<Word[]> {
  if (words.every((word) => word.confidence >= SURE)) return words;
  const language = guessLanguage(textOf(words));
  if (!language || language === pageLanguage) return words;
  const other = await recognise(strip, language);
  return confidenceOf(other) > confidenceOf(words) ? other : words;
}

/** Arabic's tall and deep letters leave the others small in a strip, and the model then skips some. */
async function widened(strip: GreyImage, words: Word[]): Promise<Word[]> {
  if (confidenceOf(words) >= SURE) return words;
  const wide = toSharp(strip).resize(Math.round(WIDENING * strip.width), strip.height, { fit: 'fill' });
  const other = await recognise(await fromSharp(wide), 'ar');
  return confidenceOf(other) > confidenceOf(words) ? other : words;
}

/** A short word without tall or deep letters fills its strip, and then passes for capitals or digits. */
async function withHeadroom(strip: GreyImage, words: Word[], language: OcrLanguage): Promise<Word[]> {
  if (strip.width > LONGEST_SHORT_WORD * strip.height || confidenceOf(words) >= CERTAIN) return words;
  const other = await recognise(padStrip(strip, HEADROOM), language);
  return confidenceOf(other) > confidenceOf(words) ? other : words;
}

/** Reads again what came out badly on a legible page: smaller, as a sum, in another language, or wider. */
export async function secondOpinion(
  strip: GreyImage,
  firstReading: Word[],
  pageLanguage: OcrLanguage,
): Promise<Word[]> {
  const words = await withHeadroom(strip, firstReading, pageLanguage);
  if (isLatin(pageLanguage) && isDoubtfulSum(words)) return termByTerm(strip, words, pageLanguage);
  if (confidenceOf(words) < DOUBTFUL && !words.some(isSurelyNotLatin)) {
    const foreign = await inBestScript(strip, words, oneLanguagePerScript(pageLanguage).slice(1));
    if (foreign !== words) return inOwnLanguage(strip, foreign, 'en');
  }
  if (isLatin(pageLanguage)) return inOwnLanguage(strip, words, pageLanguage);
  const withTerms = await withLatinTerms(strip, words);
  return pageLanguage === 'ar' ? widened(strip, withTerms) : withTerms;
}
