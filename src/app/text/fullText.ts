import { createSelector } from '@reduxjs/toolkit';

import type { TextRange } from '../../lib/readingLayout';
import type { AppThunk, RootState } from '../core/store';
import { openDocument } from '../documents/openDocument';
import { selectDocument } from '../documents/openDocumentsSlice';
import type { Document } from '../documents/records';
import { hasWords, shownText } from './textRecords';

export type FullText = {
  text: string;
  /** Where each page that has text stands in it. `pageNumber` counts from 1. */
  pages: (TextRange & { pageId: string; pageNumber: number })[];
};

const PAGE_BREAK = '\n\n';

export const selectFullText = createSelector(
  (state: RootState, documentId: string) => selectDocument(state, documentId)?.pages,
  (state: RootState, documentId: string) => selectDocument(state, documentId)?.texts,
  (pages, texts) => fullTextOf({ pages: pages ?? [], texts: texts ?? {} }),
);

/** The shown text of every page, in page order. */
export function fullTextOf({ pages, texts }: Pick<Document, 'pages' | 'texts'>): FullText {
  const ranges: FullText['pages'] = [];
  let start = 0;
  pages.forEach(({ id }, index) => {
    if (!hasWords(texts[id])) return;
    const end = start + shownText(texts[id]).length;
    ranges.push({ pageId: id, pageNumber: index + 1, start, end });
    start = end + PAGE_BREAK.length;
  });
  return { text: ranges.map(({ pageId }) => shownText(texts[pageId])).join(PAGE_BREAK), pages: ranges };
}

/** The full text with its hash, which whatever is made from it keeps as its `sourceHash`. */
export function readFullText(documentId: string): AppThunk<Promise<FullText & { hash: string }>> {
  return async (dispatch, _getState, { system }) => {
    const fullText = fullTextOf(await dispatch(openDocument(documentId)));
    return { ...fullText, hash: await system.sha256(fullText.text) };
  };
}
