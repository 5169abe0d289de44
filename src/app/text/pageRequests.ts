import { z } from 'zod';

import type { Document, Page } from '../documents/records';

/** A page that the user has asked to have read or improved, and the revision of its text at that moment. */
export const pageRequestSchema = z.object({ pageId: z.string(), revision: z.int() });
export type PageRequest = z.infer<typeof pageRequestSchema>;

export function requestPages(document: Document, pages: Page[]): PageRequest[] {
  return pages.map(({ id }) => ({ pageId: id, revision: revisionOf(document, id) }));
}

/**
 * The requested page, unless it has since been deleted, edited or read. This one check lets Retry do only the
 * rest, and keeps a late reply from overwriting an edit or bringing back a page.
 */
export function waitingPage(document: Document, { pageId, revision }: PageRequest): Page | undefined {
  return revisionOf(document, pageId) === revision
    ? document.pages.find(({ id }) => id === pageId)
    : undefined;
}

function revisionOf({ texts }: Document, pageId: string): number {
  return texts[pageId]?.revision ?? 0;
}
