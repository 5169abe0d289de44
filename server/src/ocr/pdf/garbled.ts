import type { OcrLanguage } from '@dogear/contract';

import type { TextLine } from '../layout/paragraphs';
import { best, clamp } from '../numbers';
import { readPicture } from '../readPicture';
import { renderPage, type PdfPage } from './pdfPage';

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

const COMMON_WORDS = new Set(
  [
    'the of and to in is for that with are',
    'le la les des et est une dans pour que',
    'el los las del por con una para de en',
    'der die das und ist den von mit nicht ein',
    'في من على أن إلى أو عن التي هذا لا',
  ].flatMap((words) => words.split(' ')),
);
const FEWEST_COMMON_WORDS = 0.08;

const SPOT_CHECK_PIXELS = 4_000_000;
const SPOT_CHECK_MARGIN = 0.004;
const SURE_READING = 0.8;

function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}\p{N}\p{Co}\ufffd]+/gu) ?? [];
}

function shareOf(words: string[], test: (word: string) => boolean): number {
  return words.filter(test).length / Math.max(1, words.length);
}

/** Whether the line, as it is drawn, plainly says something other than its text. */
async function looksDifferent(
  page: PdfPage,
  line: TextLine,
  layerWords: Set<string>,
  hint?: OcrLanguage,
): Promise<boolean> {
  const around = {
    left: clamp(line.left - SPOT_CHECK_MARGIN, 0, 1),
    top: clamp(line.top - SPOT_CHECK_MARGIN, 0, 1),
    right: clamp(line.right + SPOT_CHECK_MARGIN, 0, 1),
    bottom: clamp(line.bottom + SPOT_CHECK_MARGIN, 0, 1),
  };
  const seen = await readPicture(renderPage(page, SPOT_CHECK_PIXELS, around), hint);
  if (seen.text === '' || seen.confidence < SURE_READING) return false;

  // A bad Hindi layer is wrong in only some words, those with joined letters.
  const leastAgreement = seen.language === 'hi' ? 0.85 : 0.4;
  return shareOf(wordsOf(seen.text), (word) => layerWords.has(word)) < leastAgreement;
}

export async function isGarbled(page: PdfPage, lines: TextLine[], hint?: OcrLanguage): Promise<boolean> {
  const text = lines.map((line) => line.text).join(' ');
  if (shareOf(text.split(' '), (word) => DAMAGE.some((sign) => sign.test(word))) > MOST_DAMAGED_WORDS)
    return true;

  const words = wordsOf(text);
  if (shareOf(words, (word) => COMMON_WORDS.has(word)) >= FEWEST_COMMON_WORDS) return false;

  return looksDifferent(
    page,
    best(lines, (line) => line.text.length),
    new Set(words),
    hint,
  );
}
