import { areSameEdits, type PageEdits } from '../../imaging/edits';
import type { AppThunk } from '../core/store';
import { changeDocument } from '../documents/changeDocument';
import { renderImagePage } from '../documents/imagePages';
import { openDocument } from '../documents/openDocument';
import type { Document, ImagePage, Page } from '../documents/records';
import { selectSignatures } from '../signatures/signaturesSlice';

/** The edits that a page should have, given the page as it is saved. */
export type PageChange = (page: ImagePage) => PageEdits;

export type BatchOptions = {
  signal?: AbortSignal;
  onProgress?: (progress: { done: number; total: number }) => void;
};

/** Renders a page with its new edits and saves it. When it rejects, the old page stands. */
export function editPage(documentId: string, pageId: string, change: PageChange): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const page = await dispatch(savedPage(documentId, pageId));
    if (page?.kind !== 'image') return;
    const edits = change(page);
    if (areSameEdits(edits, page.edits)) return;

    // Rendering holds the thread, so the screen first gets a turn to show that work has begun.
    await new Promise((resolve) => setTimeout(resolve));
    const signatureUris = Object.fromEntries(
      selectSignatures(getState()).map(({ id, imageUri }) => [id, services.files.libraryUri(imageUri)]),
    );
    let edited: ImagePage;
    try {
      edited = await renderImagePage(services, page, edits, signatureUris);
    } catch (error) {
      // A page that was deleted meanwhile took its photo with it, which is no failure.
      if (!(await dispatch(savedPage(documentId, pageId)))) return;
      throw error;
    }
    const isSaved = await dispatch(replacePage(documentId, page, edited));
    if (!isSaved) await dispatch(editPage(documentId, pageId, change));
  };
}

/** Edits every image page that the change affects, one at a time. Pages that are done stay done. */
export function editPages(
  documentId: string,
  change: PageChange,
  { signal, onProgress }: BatchOptions = {},
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { system }) => {
    const { pages } = await dispatch(openDocument(documentId));
    const affected = pages.filter((page) => page.kind === 'image' && !areSameEdits(change(page), page.edits));

    const allowSleep = system.keepAwake();
    try {
      for (const [done, { id }] of affected.entries()) {
        if (signal?.aborted) return;
        onProgress?.({ done, total: affected.length });
        await dispatch(editPage(documentId, id, change));
      }
    } finally {
      allowSleep();
    }
  };
}

function savedPage(documentId: string, pageId: string): AppThunk<Promise<Page | undefined>> {
  return async (dispatch) => (await dispatch(openDocument(documentId))).pages.find(({ id }) => id === pageId);
}

/** False when the page was changed or deleted while it was being rendered. */
function replacePage(documentId: string, old: ImagePage, edited: ImagePage): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    let index = -1;
    function replace({ pages }: Document): void {
      index = pages.findIndex((page) => page.kind === 'image' && page.renderedUri === old.renderedUri);
      if (index !== -1) pages[index] = edited;
    }
    await dispatch(
      changeDocument(documentId, replace, { newFiles: [edited.renderedUri, edited.thumbnailUri] }),
    );
    return index !== -1;
  };
}
