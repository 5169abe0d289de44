import type { AppThunk } from '../core/store';
import { OWN_CACHE_FOLDER } from '../documents/documentFiles';

export const BACKUP_FOLDER = `${OWN_CACHE_FOLDER}/backup`;

/** Removes the cache's copy of the latest backup, which is as large as the library. */
export function discardBackup(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { files }) => files.remove(files.cacheUri(BACKUP_FOLDER));
}
