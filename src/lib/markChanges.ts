import { diffArrays } from 'diff';

import { markRanges } from './markedText';
import type { MarkedText, TextRange } from './markedText';

type Word = TextRange & { text: string; index: number };
type Pair = [original: Word, improved: Word];

/** A diff's time grows with the square of its edits. A passage that needs more is marked as a whole. */
const MAX_EDITS = 200;

/** Marks the words that one text has and the other lacks. Spacing and line breaks are not changes. */
export function markChanges(
  original: string,
  improved: string,
): { original: MarkedText; improved: MarkedText } {
  const originalWords = wordsOf(original);
  const improvedWords = wordsOf(improved);
  const kept = new Set(pairByLandmarks(originalWords, improvedWords).flat());
  const isChanged = (word: Word): boolean => !kept.has(word);
  return {
    original: markRanges(original, originalWords.filter(isChanged)),
    improved: markRanges(improved, improvedWords.filter(isChanged)),
  };
}

function wordsOf(text: string): Word[] {
  return Array.from(text.matchAll(/\S+/g), (match, index) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
    index,
  }));
}

/** Pairs the words that occur once in each text first, which leaves only short passages between to diff. */
function pairByLandmarks(original: Word[], improved: Word[]): Pair[] {
  const originalCounts = countWords(original);
  const improvedCounts = countWords(improved);
  const isLandmark = ({ text }: Word): boolean =>
    originalCounts.get(text) === 1 && improvedCounts.get(text) === 1;

  const pairs: Pair[][] = [];
  let originalStart = 0;
  let improvedStart = 0;
  for (const landmark of pairEqualWords(original.filter(isLandmark), improved.filter(isLandmark))) {
    const [{ index: originalEnd }, { index: improvedEnd }] = landmark;
    const between = pairEqualWords(
      original.slice(originalStart, originalEnd),
      improved.slice(improvedStart, improvedEnd),
    );
    pairs.push(between, [landmark]);
    originalStart = originalEnd + 1;
    improvedStart = improvedEnd + 1;
  }
  pairs.push(pairEqualWords(original.slice(originalStart), improved.slice(improvedStart)));
  return pairs.flat();
}

function pairEqualWords(original: Word[], improved: Word[]): Pair[] {
  const changes = diffArrays(original, improved, {
    comparator: (first, second) => first.text === second.text,
    maxEditLength: MAX_EDITS,
  });
  const pairs: Pair[] = [];
  let position = 0;
  for (const { added, removed, value } of changes ?? []) {
    if (!added && !removed) value.forEach((word, step) => pairs.push([original[position + step], word]));
    if (!added) position += value.length;
  }
  return pairs;
}

function countWords(words: Word[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { text } of words) counts.set(text, (counts.get(text) ?? 0) + 1);
  return counts;
}
