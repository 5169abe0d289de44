import { ignoreFailure } from '../../lib/errors';
import { allDataDeleted } from '../core/allDataDeleted';
import { CACHE_FOLDERS } from '../core/cacheFolders';
import type { AppThunk } from '../core/store';
import { removeKeys } from '../core/storedRecord';
import { DOCUMENTS_FOLDER } from '../documents/documentFiles';
import { isPartKey } from '../documents/storage/keys';
import { markDisposable } from '../documents/storage/leftovers';
import { forgetJobs } from '../jobs/forgetJobs';
import { discardScan } from '../scan/storedScan';

export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { files, storage, shotQueue, writeQueue } = context;
    await Promise.all(getState().jobs.map(({ documentId }) => dispatch(forgetJobs(documentId))));
    await dispatch(discardScan());
    // A shot that is being drawn cannot be stopped, and would write its files after the others had gone.
    await shotQueue(() => {});

    await writeQueue(async () => {
      const documentIds = getState().library.map(({ id }) => id);
      await markDisposable(context, documentIds).catch(ignoreFailure);
      const recordKeys = (await storage.getAllKeys()).filter((key) => !isPartKey(key));
      await removeKeys(storage, recordKeys);
      dispatch(allDataDeleted());

      for (const name of CACHE_FOLDERS) await files.remove(files.cacheUri(name));
      for (const name of await files.list(files.libraryUri(''))) {
        if (name !== DOCUMENTS_FOLDER) await files.remove(files.libraryUri(name));
      }
      // Last, because they take longest, and the next launch finishes with them if the app is killed.
      await files.remove(files.libraryUri(DOCUMENTS_FOLDER));
      await removeKeys(storage, await storage.getAllKeys());
    });
  };
}
