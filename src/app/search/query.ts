import { foldText } from '../../lib/foldText';

/** What the user typed, folded. The longest word comes first, because it rules out the most pages. */
export type Query = { phrase: string; words: string[] };

/** A document's best page for a query. */
export type PageMatch = {
  pageIndex: number;
  /** Whether the words stand together on that page, as they were typed. */
  isPhrase: boolean;
  /** How many pages have all the words. */
  matchingPageCount: number;
};

export function parseQuery(typed: string): Query {
  // People put quotation marks around a phrase, and those are not in the text.
  const words = foldText(typed).match(/[^ "]+/g) ?? [];
  return { phrase: words.join(' '), words: [...new Set(words)].sort((a, b) => b.length - a.length) };
}

export function hasAllWords(folded: string, { words }: Query): boolean {
  return words.every((word) => folded.includes(word));
}

/** The first page with the phrase or, failing that, the first with all its words. */
export function matchPages(foldedPages: string[], query: Query): PageMatch | null {
  const matching = foldedPages.filter((page) => hasAllWords(page, query));
  if (matching.length === 0) return null;
  const pageWithPhrase = matching.find((page) => page.includes(query.phrase));
  return {
    pageIndex: foldedPages.indexOf(pageWithPhrase ?? matching[0]),
    isPhrase: pageWithPhrase !== undefined,
    matchingPageCount: matching.length,
  };
}
