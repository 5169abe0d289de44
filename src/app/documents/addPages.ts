import { ignoreFailure } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { changeDocument, putDocument } from './changeDocument';
import { filesOf } from './documentFiles';
import { selectCard } from './librarySlice';
import { openDocument } from './openDocument';
import { emptyDocument, type Document } from './records';
import { markDisposable, removeRemains } from './storage/leftovers';

/** Where pages go. A document that does not exist yet is created with its first pages, under this title. */
export type Destination = { id: string; title: string };

/**
 * Runs work that writes files into a document's folder and then calls `addPages`. A new document that gets
 * no page leaves nothing behind.
 */
export function withDocumentFolder<Result>(
  id: string,
  work: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, services) => {
    try {
      if (selectCard(getState(), id)) await dispatch(openDocument(id));
      else await services.writeQueue(() => markDisposable(services, [id]));
      return await work();
    } finally {
      if (!selectCard(getState(), id)) await removeRemains(services, id).catch(ignoreFailure);
    }
  };
}

/** Appends pages whose files were written within `withDocumentFolder`. A failure leaves none of those files. */
export function addPages(
  { id, title }: Destination,
  added: Pick<Document, 'pages' | 'pdfs'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { system }) => {
    if (!selectCard(getState(), id)) {
      return dispatch(putDocument({ ...emptyDocument(id, title, system.now()), ...added }));
    }
    function append({ pages, pdfs }: Document): void {
      pages.push(...added.pages);
      pdfs.push(...added.pdfs);
    }
    await dispatch(changeDocument(id, append, { newFiles: [...filesOf(added)] }));
  };
}
