import { diffArrays } from 'diff';

import type { Word } from './words';

type Pair = [first: Word, second: Word];

/** A diff's time grows with the square of its edits. A stretch that needs more gets no pairs. */
const MAX_EDITS = 200;

/**
 * The words that two versions of a text share, in order. Those that occur just once in each are paired first,
 * which leaves only the short stretches between them to diff.
 */
export function pairWords(first: Word[], second: Word[]): Pair[] {
  const firstCounts = countWords(first);
  const secondCounts = countWords(second);
  const isLandmark = ({ text }: Word): boolean => firstCounts.get(text) === 1 && secondCounts.get(text) === 1;

  const pairs: Pair[][] = [];
  let firstStart = 0;
  let secondStart = 0;
  for (const landmark of diffWords(first.filter(isLandmark), second.filter(isLandmark))) {
    const [{ index: firstEnd }, { index: secondEnd }] = landmark;
    pairs.push(diffWords(first.slice(firstStart, firstEnd), second.slice(secondStart, secondEnd)), [
      landmark,
    ]);
    firstStart = firstEnd + 1;
    secondStart = secondEnd + 1;
  }
  pairs.push(diffWords(first.slice(firstStart), second.slice(secondStart)));
  return pairs.flat();
}

function diffWords(first: Word[], second: Word[]): Pair[] {
  if (first.length === 0 || second.length === 0) return [];
  const changes = diffArrays(first, second, {
    comparator: (one, other) => one.text === other.text,
    maxEditLength: MAX_EDITS,
  });
  const pairs: Pair[] = [];
  let position = 0;
  for (const { added, removed, value } of changes ?? []) {
    if (!added && !removed) value.forEach((word, step) => pairs.push([first[position + step], word]));
    if (!added) position += value.length;
  }
  return pairs;
}

function countWords(words: Word[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { text } of words) counts.set(text, (counts.get(text) ?? 0) + 1);
  return counts;
}
