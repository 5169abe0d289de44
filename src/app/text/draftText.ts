import type { Document } from '../documents/records';
import type { PageText } from './textRecords';

/** A page's text in a draft of its document. A page that has none is given an empty one. */
export function draftText(draft: Document, pageId: string): PageText {
  draft.texts[pageId] ??= {
    rawText: '',
    improvedText: null,
    proposal: null,
    isEdited: false,
    error: null,
    revision: 0,
    updatedAt: draft.updatedAt,
    reading: null,
  };
  return draft.texts[pageId];
}

/** The one way to change what a page shows. A proposal made from the earlier text goes with it. */
export function reviseText(text: PageText, change: Partial<PageText>, now: Date): void {
  Object.assign(text, change);
  text.proposal = null;
  text.error = null;
  text.revision += 1;
  text.updatedAt = now.toISOString();
}
