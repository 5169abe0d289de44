import { ExplainedError, ignoreFailure } from '../../lib/errors';
import { withDeadline } from '../../lib/withDeadline';
import type { AppThunk } from '../core/store';
import { READ_DEADLINE } from '../core/storedRecord';
import { sweepFolder } from './documentFiles';
import { selectCard } from './librarySlice';
import { documentLoaded, selectDocument } from './openDocumentsSlice';
import type { Document } from './records';
import { readDocument } from './storage/readDocument';

export class DocumentGoneError extends ExplainedError {}

/** Brings a document into the store. Call it before writing a file into the document's folder. */
export function openDocument(id: string): AppThunk<Promise<Document>> {
  return (dispatch, getState, { files, sweptDocumentIds, writeQueue }) =>
    writeQueue(async () => {
      const document = await dispatch(savedDocument(id));
      if (document !== selectDocument(getState(), id)) dispatch(documentLoaded(document));

      // Only the first time: later on, a file without a record may belong to a save that is under way.
      if (!sweptDocumentIds.has(id)) {
        sweptDocumentIds.add(id);
        await sweepFolder(files, document).catch(ignoreFailure);
      }
      return document;
    });
}

/** The document as last saved, from the store or else from storage. For tasks of the write queue. */
export function savedDocument(id: string): AppThunk<Promise<Document>> {
  return async (_dispatch, getState, { storage }) => {
    if (!selectCard(getState(), id)) throw new DocumentGoneError('This document has been deleted.');
    return selectDocument(getState(), id) ?? withDeadline(readDocument(storage, id), READ_DEADLINE);
  };
}
