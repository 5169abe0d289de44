import type { Device } from '../../../device/device';
import { removeKeys } from '../../core/storedRecord';
import { folderOf, removeExports } from '../documentFiles';
import { keysOfParts } from './head';
import { documentIdOf, headKey, isPartKey } from './keys';
import type { StoredLibrary } from './readLibrary';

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

/** Clears away what was left by a save, an import or a deletion that was cut short. Spares damaged documents. */
export async function tidyLibrary(disk: Disk, { heads, damagedIds }: StoredLibrary): Promise<void> {
  const keys = await disk.storage.getAllKeys();
  const named = new Set(heads.flatMap(({ card, parts }) => keysOfParts(card.id, parts)));
  const unnamed = keys.filter((key) => isPartKey(key) && !named.has(key));
  await removeLeftovers(
    disk,
    unnamed.filter((key) => !damagedIds.includes(documentIdOf(key))),
  );
}
