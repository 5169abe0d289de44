import type { OcrLanguage } from '@dogear/contract';

import { grow, intersect } from '../box';
import type { TextLine } from '../layout/paragraphs';
import { best, shareOf } from '../numbers';
import { readPicture } from '../readPicture';
import { renderPage, WHOLE_PAGE, type PdfPage } from './pdfPage';

/** What a font without a sound map to Unicode leaves in a word. */
const DAMAGE = [
  /[\ufffd\p{Co}]/u,
  // UTF-8 that was taken for Latin-1.
  /[ÃÂØÙ][\u00a1-\u00bf]|â€/u,
  // A Devanagari vowel sign without its consonant, or a letter of another script in place of a conjunct.
  /(^|[\u093e-\u094d])[\u093e-\u094d]|\p{Script=Devanagari}[\u0100-\u08ff]/u,
  // The Arabic lam-alef ligature, unpacked backwards.
  /^ا[اأإآ]ل/u,
];
const MOST_DAMAGED_WORDS = 0.04;

const SPOT_CHECK_PIXELS = 4_000_000;
const SPOT_CHECK_MARGIN = 0.004;
const SURE_READING = 0.8;

function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}\p{N}\p{Co}\ufffd]+/gu) ?? [];
}

/** Eight letters make up most of any text in our Latin languages, and many Arabic words start with the article. */
function readsLikeLanguage(text: string): boolean {
  const signs = text.match(/[^\s\d]/g) ?? [];
  return (
    shareOf(signs, (sign) => /[aeinorst]/i.test(sign)) > 0.5 ||
    shareOf(wordsOf(text), (word) => word.startsWith('ال')) > 0.1
  );
}

/** Whether the longest line, as it is drawn, plainly says something other than its text. */
async function failsSpotCheck(page: PdfPage, lines: TextLine[], hint?: OcrLanguage): Promise<boolean> {
  const longest = best(lines, (line) => line.text.length);
  const spot = intersect(grow(longest, SPOT_CHECK_MARGIN), WHOLE_PAGE);
  const seen = await readPicture(renderPage(page, SPOT_CHECK_PIXELS, spot), hint);
  if (seen.text === '' || seen.confidence < SURE_READING) return false;

  const layerWords = new Set(lines.flatMap((line) => wordsOf(line.text)));
  // A bad Hindi layer is wrong in only some words, those with joined letters.
  const leastAgreement = seen.language === 'hi' ? 0.85 : 0.4;
  return shareOf(wordsOf(seen.text), (word) => layerWords.has(word)) < leastAgreement;
}

export async function isGarbled(page: PdfPage, lines: TextLine[], hint?: OcrLanguage): Promise<boolean> {
  const text = lines.map((line) => line.text).join(' ');
  const isDamaged = (word: string): boolean => DAMAGE.some((sign) => sign.test(word));
  if (shareOf(text.split(' '), isDamaged) > MOST_DAMAGED_WORDS) return true;
  return !readsLikeLanguage(text) && failsSpotCheck(page, lines, hint);
}
