import { ExplainedError } from '../../lib/errors';
import type { RootState } from '../core/store';
import { selectCard } from './librarySlice';

export const MAX_PAGES = 200;

/** How many pages can still be added. Null stands for a new document. */
export function selectRoom(state: RootState, documentId: string | null): number {
  const card = documentId === null ? undefined : selectCard(state, documentId);
  return MAX_PAGES - (card?.pageCount ?? 0);
}

/** Refuses to add more pages than there is room for. */
export function checkRoom(room: number, addedCount: number): void {
  if (addedCount <= room) return;
  const detail = room === 0 ? 'this one is full' : `this would make ${MAX_PAGES - room + addedCount}`;
  throw new ExplainedError(`A document can hold ${MAX_PAGES} pages, and ${detail}.`);
}
