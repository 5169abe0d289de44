import { ignoreFailure } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { changeDocument, putDocument } from './changeDocument';
import { filesOf } from './documentFiles';
import { selectCard } from './librarySlice';
import { openDocument } from './openDocument';
import { emptyDocument, type Document } from './records';
import { reservationKey } from './storage/keys';
import { removeLeftovers } from './storage/leftovers';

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
      else await services.writeQueue(() => services.storage.setItem(reservationKey(id), 'true'));
      return await work();
    } finally {
      if (!selectCard(getState(), id))
        await removeLeftovers(services, [reservationKey(id)]).catch(ignoreFailure);
    }
  };
}

/** Appends pages whose files are in the document's folder. When it rejects, those files are gone. */
export function addPages(
  { id, title }: Destination,
  added: Pick<Document, 'pages' | 'pdfs'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { system }) => {
    const newFiles = [...filesOf(added)];
    if (!selectCard(getState(), id)) {
      return dispatch(putDocument({ ...emptyDocument(id, title, system.now()), ...added }, newFiles));
    }
    function append({ pages, pdfs }: Document): void {
      pages.push(...added.pages);
      pdfs.push(...added.pdfs);
    }
    await dispatch(changeDocument(id, append, { newFiles }));
  };
}
