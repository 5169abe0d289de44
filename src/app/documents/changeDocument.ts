import { createNextState } from '@reduxjs/toolkit';

import type { AppThunk } from '../core/store';
import { filesOf, removeExports, removeUnusedFiles } from './documentFiles';
import { savedDocument } from './openDocument';
import { documentLoaded } from './openDocumentsSlice';
import { checkRoom, MAX_PAGES } from './pageLimit';
import type { Document } from './records';
import { writeDocument } from './storage/writeDocument';

export type ChangeOptions = {
  /** Files written for this change. Those that the document does not end up naming are removed. */
  newFiles?: string[];
  /** False for a change that leaves the "last edited" date alone, such as answering a question. */
  isEdit?: boolean;
};

/**
 * The one way to change a document. `recipe` edits a draft of the latest saved state. The store shows the
 * result only once it is stored, and a rejection leaves both as they were.
 */
export function changeDocument(
  id: string,
  recipe: (draft: Document) => void,
  { newFiles = [], isEdit = true }: ChangeOptions = {},
): AppThunk<Promise<Document>> {
  return (dispatch, _getState, { files, system, writeQueue }) =>
    writeQueue(async () => {
      let saved: Document | null = null;
      try {
        saved = await dispatch(savedDocument(id));
        const changed: Document = createNextState(saved, (draft) => void recipe(draft));
        if (changed === saved) return saved;
        const next = isEdit ? { ...changed, updatedAt: system.now().toISOString() } : changed;
        await dispatch(commit(saved, next));
        saved = next;
        return next;
      } finally {
        await removeUnusedFiles(files, saved, newFiles);
      }
    });
}

/** Stores a document that the library does not have yet. Call it within `withDocumentFolder`. */
export function putDocument(document: Document): AppThunk<Promise<void>> {
  return (dispatch, _getState, { sweptDocumentIds, writeQueue }) =>
    writeQueue(async () => {
      await dispatch(commit(null, document));
      sweptDocumentIds.add(document.id);
    });
}

function commit(saved: Document | null, next: Document): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { files, storage }) => {
    const savedCount = saved?.pages.length ?? 0;
    checkRoom(MAX_PAGES - savedCount, next.pages.length - savedCount);

    // Before the record, so that no export can outlive a deleted page or signature.
    if (saved && saved.pages !== next.pages) await removeExports(files, next.id);
    await writeDocument(storage, saved, next);
    dispatch(documentLoaded(next));
    // Only now: until the record is written, the old files are the saved ones.
    if (saved) await removeUnusedFiles(files, next, [...filesOf(saved)]);
  };
}
