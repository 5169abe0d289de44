import { pairWords } from './pairWords';
import { rangesOf, wordsOf } from './words';
import type { MarkedText, Word } from './words';

/** The same few sentences in both versions of a text. */
export type Passage = { original: MarkedText; improved: MarkedText };

/** Short enough that both versions of a passage usually fit on a phone's screen together. */
const MIN_PASSAGE_WORDS = 15;
const MAX_PASSAGE_WORDS = 60;
const SENTENCE_END = /[.!?؟।]$/;

/**
 * Cuts both versions into matching passages, and marks the words that one has and the other lacks. Spacing and
 * line breaks are not marked.
 */
export function markChanges(original: string, improved: string): Passage[] {
  const originalWords = wordsOf(original);
  const improvedWords = wordsOf(improved);
  const pairs = pairWords(originalWords, improvedWords);
  const kept = new Set(pairs.flat());

  const starts = [{ original: 0, improved: 0 }];
  for (const [originalWord, improvedWord] of pairs.slice(0, -1)) {
    const wordCount = improvedWord.index + 1 - starts[starts.length - 1].improved;
    if (wordCount >= (SENTENCE_END.test(improvedWord.text) ? MIN_PASSAGE_WORDS : MAX_PASSAGE_WORDS)) {
      starts.push({ original: originalWord.index + 1, improved: improvedWord.index + 1 });
    }
  }

  const ends = [...starts.slice(1), { original: originalWords.length, improved: improvedWords.length }];
  return starts.map((start, index) => {
    const end = ends[index];
    return {
      original: markUnkept(original, originalWords.slice(start.original, end.original), kept),
      improved: markUnkept(improved, improvedWords.slice(start.improved, end.improved), kept),
    };
  });
}

function markUnkept(wholeText: string, words: Word[], kept: Set<Word>): MarkedText {
  if (words.length === 0) return { text: '', marks: [] };
  const offset = words[0].start;
  const changes = rangesOf(words.filter((word) => !kept.has(word)));
  return {
    text: wholeText.slice(offset, words[words.length - 1].end),
    marks: changes.map(({ start, end }) => ({ start: start - offset, end: end - offset })),
  };
}
