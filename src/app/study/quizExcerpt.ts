import { lettersOf, MAX_REQUEST_CHARACTERS } from '@dogear/contract';

import type { FullText } from '../text/fullText';
import type { Quiz } from './studyRecords';

const HALF_A_CHARACTER = /[\ud800-\udbff]$/;

/** As much of a source as one quiz can be made from. */
export type Excerpt = Pick<Quiz, 'pageRange'> & {
  text: string;
  /** The part of the excerpt that is on each page. */
  pages: { pageId: string; text: string }[];
};

/** The first 12,000 characters, from the top of a page or else from the very start. */
export function excerptOf(source: FullText, firstPageId: string | null): Excerpt {
  const start = source.pages.find(({ pageId }) => pageId === firstPageId)?.start ?? 0;
  const text = source.text.slice(start, start + MAX_REQUEST_CHARACTERS).replace(HALF_A_CHARACTER, '');
  const pages = source.pages.filter((page) => page.start >= start && page.start < start + text.length);
  const isSomePages = pages.length > 0 && text.length < source.text.length;
  return {
    text,
    pages: pages.map((page) => ({
      pageId: page.pageId,
      text: text.slice(page.start - start, page.end - start),
    })),
    pageRange: isSomePages ? { first: pages[0].pageNumber, last: pages[pages.length - 1].pageNumber } : null,
  };
}

/** The id of the page on which each quote begins, or null where it has none. */
export function pageIdsOfQuotes({ pages }: Excerpt, quotes: string[]): (string | null)[] {
  const lettersByPage = pages.map(({ text }) => lettersOf(text));
  // Searched as one, because a sentence can run over onto the next page.
  const allLetters = lettersByPage.join('');

  return quotes.map((quote) => {
    let offset = allLetters.indexOf(lettersOf(quote));
    if (offset === -1) return null;
    for (const [index, letters] of lettersByPage.entries()) {
      if (offset < letters.length) return pages[index].pageId;
      offset -= letters.length;
    }
    return null;
  });
}
