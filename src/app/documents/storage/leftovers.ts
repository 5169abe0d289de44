import type { Device } from '../../../device/device';
import { removeKeys } from '../../core/storedRecord';
import { folderOf, removeExports } from '../documentFiles';
import { documentIdOf, headKey, isPartKey } from './keys';

type Disk = Pick<Device, 'storage' | 'files'>;

export async function partKeysOfDocument({ storage }: Disk, documentId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => isPartKey(key) && documentIdOf(key) === documentId);
}

/**
 * Removes parts that no head names. Where the document has no head at all, it was being deleted or had not
 * been created yet, and its files go too. The keys go last, because they are the only sign of that.
 */
export async function removeLeftovers({ storage, files }: Disk, strayKeys: string[]): Promise<void> {
  for (const id of new Set(strayKeys.map(documentIdOf))) {
    if ((await storage.getItem(headKey(id))) !== null) continue;
    await removeExports(files, id);
    await files.remove(files.libraryUri(folderOf(id)));
  }
  await removeKeys(storage, strayKeys);
}
