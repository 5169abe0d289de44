import type { GreyImage } from '../picture/greyImage';
import { sliceStrip } from '../picture/strip';
import { findWordSpans, type Span } from '../picture/stripWords';
import { confidenceOf, recognise, textOf, type Word } from './tesseract';

// Confidences.
/** A word in a script that the model does not know comes out below this. */
const FOREIGN = 0.7;
const SURE = 0.8;

const LATIN_TERM = /[a-z\d]{2}/i;

const overlap = (a: Span, b: Span): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);

function groupNeighbours(words: Word[], belongTogether: (a: Word, b: Word) => boolean): Word[][] {
  const groups: Word[][] = [];
  for (const [index, word] of words.entries()) {
    if (index > 0 && belongTogether(words[index - 1], word)) groups[groups.length - 1].push(word);
    else groups.push([word]);
  }
  return groups;
}

/** Tesseract's box for a word can stop short of its last letter, or run on over the next words. */
function fitToInk(word: Word, line: Word[], spans: Span[]): Word {
  const laterStarts = line.map(({ left }) => left).filter((left) => left > word.left);
  const box = { left: word.left, right: Math.min(word.right, ...laterStarts) };
  const covered = spans.filter(
    (span) => overlap(span, box) > Math.min(span.right - span.left, box.right - box.left) / 2,
  );
  return covered.length > 0
    ? { ...word, left: covered[0].left, right: covered[covered.length - 1].right }
    : word;
}

async function inLatinIfBetter(strip: GreyImage, pieces: Word[]): Promise<Word[]> {
  if (confidenceOf(pieces) >= FOREIGN) return pieces;
  const left = Math.min(...pieces.map((piece) => piece.left));
  const right = Math.max(...pieces.map((piece) => piece.right));
  const inLatin = await recognise(sliceStrip(strip, left, right), 'en');
  const term = { text: textOf(inLatin), confidence: confidenceOf(inLatin), left, right };
  return term.confidence >= SURE && LATIN_TERM.test(term.text) ? [term] : pieces;
}

/** Arabic and Hindi textbooks give names and terms in Latin letters. */
export async function withLatinTerms(strip: GreyImage, line: Word[]): Promise<Word[]> {
  if (line.every((word) => word.confidence >= FOREIGN)) return line;

  const spans = findWordSpans(strip);
  const fitted = line.map((word) => fitToInk(word, line, spans));
  const printedWords = groupNeighbours(fitted, (a, b) => overlap(a, b) > 0);
  const words = await Promise.all(printedWords.map((pieces) => inLatinIfBetter(strip, pieces)));
  // The words of a term run from left to right, also in an Arabic line.
  return groupNeighbours(words.flat(), (a, b) => /[a-z]/i.test(a.text) && /[a-z]/i.test(b.text)).flatMap(
    (term) => term.sort((a, b) => a.left - b.left),
  );
}
