import type { TextRange } from './readingLayout';

export type Word = TextRange & { text: string; index: number };

/** A text with the parts to highlight, in reading order. */
export type MarkedText = { text: string; marks: TextRange[] };

export function wordsOf(text: string, pattern = /\S+/g): Word[] {
  return Array.from(text.matchAll(pattern), (match, index) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
    index,
  }));
}

/** Where these words stand in their text. Words that follow each other share one range. */
export function rangesOf(words: Word[]): TextRange[] {
  const ranges: TextRange[] = [];
  words.forEach(({ start, end, index }, position) => {
    if (words[position - 1]?.index === index - 1) ranges[ranges.length - 1].end = end;
    else ranges.push({ start, end });
  });
  return ranges;
}
