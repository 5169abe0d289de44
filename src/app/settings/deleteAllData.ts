import { allDataDeleted } from '../core/allDataDeleted';
import type { AppThunk } from '../core/store';
import { removeKeys } from '../core/storedRecord';
import { OWN_CACHE_FOLDER } from '../documents/documentFiles';
import { headKey } from '../documents/storage/keys';
import { forgetJobs } from '../jobs/forgetJobs';

/** Where we and our libraries leave users' pages. The rest of the cache belongs to the system. */
const CACHE_FOLDERS = [
  OWN_CACHE_FOLDER,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  'ViewShot',
];

export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files, storage, writeQueue }) => {
    await Promise.all(getState().jobs.map(({ documentId }) => dispatch(forgetJobs(documentId))));

    await writeQueue(async () => {
      // Heads first and the other keys last, as for one document: the next launch finishes a deletion cut short.
      await removeKeys(
        storage,
        getState().library.map(({ id }) => headKey(id)),
      );
      dispatch(allDataDeleted());
      for (const name of await files.list(files.libraryUri(''))) await files.remove(files.libraryUri(name));
      await removeKeys(storage, await storage.getAllKeys());
      for (const name of CACHE_FOLDERS) await files.remove(files.cacheUri(name));
    });
  };
}
