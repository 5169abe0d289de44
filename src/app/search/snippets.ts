import { foldText } from '../../lib/foldText';
import type { TextRange } from '../../lib/readingLayout';
import { rangesOf, wordsOf, type MarkedText } from '../../lib/words';
import type { Query } from './query';

/** A word that a hyphen breaks over two lines is one word, as it is when folded. */
const WORD = /(?:-\s+|\S)+/g;

// Little comes before the match, so that it is still in view when the snippet is cut off after two lines.
const CHARACTERS_BEFORE = 18;
const CHARACTERS_AFTER = 120;

/** Where a query is in a text. Whole words are marked: a mark inside an Arabic word would break its joins. */
export function findMatches(text: string, query: Query): TextRange[] {
  let folded = '';
  const words = wordsOf(text, WORD).map((word) => {
    const start = folded.length;
    const foldedWord = foldText(word.text);
    if (foldedWord !== '') folded += `${foldedWord} `;
    return { word, start, end: start + foldedWord.length };
  });

  const sought = folded.includes(query.phrase) ? [query.phrase] : query.words;
  const hits = sought.flatMap((part) => occurrences(folded, part));
  const found = words.filter(({ start, end }) => hits.some((hit) => hit.start < end && hit.end > start));
  return rangesOf(found.map(({ word }) => word));
}

/** The words around the first match, on one line. */
export function snippetOf(pageText: string, query: Query): MarkedText {
  const line = pageText.replace(/\s+/g, ' ').trim();
  const first = findMatches(line, query).at(0) ?? { start: 0, end: 0 };
  const start = line.lastIndexOf(' ', first.start - CHARACTERS_BEFORE) + 1;
  const end = line.indexOf(' ', first.end + CHARACTERS_AFTER);

  const opening = start > 0 ? '… ' : '';
  const text = opening + (end === -1 ? line.slice(start) : `${line.slice(start, end)} …`);
  return { text, marks: findMatches(text, query) };
}

function occurrences(folded: string, part: string): TextRange[] {
  if (part === '') return [];
  const ranges: TextRange[] = [];
  for (let start = folded.indexOf(part); start !== -1; start = folded.indexOf(part, start + part.length)) {
    ranges.push({ start, end: start + part.length });
  }
  return ranges;
}
