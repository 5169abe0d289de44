import { ignoreFailure } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { removeKeys } from '../core/storedRecord';
import { forgetJobs } from '../jobs/forgetJobs';
import { documentDeleted } from './openDocumentsSlice';
import { headKey } from './storage/keys';
import { markDisposable, removeRemains } from './storage/leftovers';

/** Removes a document's records and files. It needs no free space, and works on a damaged document. */
export function deleteDocument(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await dispatch(forgetJobs(id));
    await context.writeQueue(async () => {
      await markDisposable(context, [id]).catch(ignoreFailure);
      await removeKeys(context.storage, [headKey(id)]);
      dispatch(documentDeleted(id));
      await removeRemains(context, id).catch(ignoreFailure);
    });
  };
}
