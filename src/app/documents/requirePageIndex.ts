import { ExplainedError } from '../../lib/errors';
import type { Page } from './records';

/** Where a page stands, from 0. Refuses one that was deleted while the user was working on it. */
export function requirePageIndex(pages: Page[], pageId: string): number {
  const index = pages.findIndex(({ id }) => id === pageId);
  if (index === -1) throw new ExplainedError('This page has been deleted.');
  return index;
}
