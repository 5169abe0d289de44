import { ignoreFailure } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { forgetJobs } from '../jobs/forgetJobs';
import { documentDeleted } from './openDocumentsSlice';
import { headKey, reservationKey } from './storage/keys';
import { partKeysOfDocument, removeLeftovers } from './storage/leftovers';

/** Removes a document's records and files. It needs no free space, and works on a damaged document. */
export function deleteDocument(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await dispatch(forgetJobs(id));
    await context.writeQueue(async () => {
      const partKeys = await partKeysOfDocument(context, id);
      await context.storage.removeItem(headKey(id));
      dispatch(documentDeleted(id));
      // The reservation stands for a document that has files and no parts.
      await removeLeftovers(context, [...partKeys, reservationKey(id)]).catch(ignoreFailure);
    });
  };
}
