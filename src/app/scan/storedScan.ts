import { createNextState } from '@reduxjs/toolkit';

import type { Files } from '../../device/files';
import type { KeyValueStorage } from '../../device/keyValueStorage';
import { ignoreFailure } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { removeKeys, writeRecord } from '../core/storedRecord';
import { filesOfPage, removeFiles } from '../documents/documentFiles';
import { scanStored, type Scan } from './scanSlice';

export const SCAN_KEY = 'scan';
export const SCAN_FOLDER = 'scan';

/**
 * Stores a change to the scan and then shows it. Files that the scan does not end up naming are removed,
 * be they its old ones or `newFiles`.
 */
export function changeScan(recipe: (draft: Scan) => void, newFiles: string[] = []): AppThunk<Promise<void>> {
  return (dispatch, getState, { files, storage, system, writeQueue }) =>
    writeQueue(async () => {
      const saved = getState().scan ?? { documentId: system.newId(), shots: [] };
      try {
        const next = createNextState(saved, (draft) => void recipe(draft));
        if (next.shots.length > 0) await writeRecord(storage, SCAN_KEY, next);
        else await writeEndedScan(storage);
        dispatch(scanStored(next.shots.length > 0 ? next : null));
      } finally {
        const used = filesOfScan(getState().scan);
        await removeFiles(
          files,
          [...filesOfScan(saved), ...newFiles].filter((uri) => !used.includes(uri)),
        );
      }
    });
}

export function discardScan(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { files, storage, writeQueue }) =>
    writeQueue(async () => {
      await writeEndedScan(storage);
      dispatch(scanStored(null));
      await removeScanFolder(files);
    });
}

/** Never rejects: the next launch tries again. */
export async function removeScanFolder(files: Files): Promise<void> {
  await files.remove(files.libraryUri(SCAN_FOLDER)).catch(ignoreFailure);
}

/**
 * An ended scan keeps an empty record, since a launch that finds none offers back whatever is in the folder.
 * A full phone can only remove the record.
 */
function writeEndedScan(storage: KeyValueStorage): Promise<void> {
  const ended: Scan = { documentId: '', shots: [] };
  return writeRecord(storage, SCAN_KEY, ended).catch(() => removeKeys(storage, [SCAN_KEY]));
}

function filesOfScan(scan: Scan | null): string[] {
  return scan?.shots.flatMap(({ page, photoUri }) => (page ? filesOfPage(page) : photoUri)) ?? [];
}
