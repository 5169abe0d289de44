import type { Page } from '../../app/documents/records';

/** A page's number as the user sees it, counted from 1. */
export function pageNumberOf(pages: Page[], pageId: string): number {
  return pages.findIndex(({ id }) => id === pageId) + 1;
}
