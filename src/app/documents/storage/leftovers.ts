import type { Device } from '../../../device/device';
import { removeKeys } from '../../core/storedRecord';
import { folderOf, removeExports } from '../documentFiles';
import { keysOfParts } from './head';
import { disposableKey, documentIdOf, isPartKey } from './keys';
import type { StoredLibrary } from './readLibrary';

type Disk = Pick<Device, 'storage' | 'files'>;

export async function partKeysOfDocument({ storage }: Disk, documentId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => isPartKey(key) && documentIdOf(key) === documentId);
}

/** Lets the next launch clear these documents away, if it finds them without a head. */
export async function markDisposable({ storage }: Disk, documentIds: string[]): Promise<void> {
  if (documentIds.length > 0) await storage.multiSet(documentIds.map((id) => [disposableKey(id), 'true']));
}

/** Removes what is left of a document that has no head. The keys go last, since they lead a launch here. */
export async function removeRemains(disk: Disk, documentId: string): Promise<void> {
  const { files, storage } = disk;
  await removeExports(files, documentId);
  await files.remove(files.libraryUri(folderOf(documentId)));
  await removeKeys(storage, await partKeysOfDocument(disk, documentId));
}

/** Clears away what was left by a save, an import or a deletion that was cut short. Spares damaged documents. */
export async function tidyLibrary(disk: Disk, { heads, damagedIds }: StoredLibrary): Promise<void> {
  const namedKeys = new Set(heads.flatMap(({ card, parts }) => keysOfParts(card.id, parts)));
  const strayKeys = (await disk.storage.getAllKeys()).filter(
    (key) => isPartKey(key) && !namedKeys.has(key) && !damagedIds.includes(documentIdOf(key)),
  );
  for (const id of new Set(strayKeys.map(documentIdOf))) {
    if (!heads.some(({ card }) => card.id === id)) await removeRemains(disk, id);
  }
  await removeKeys(disk.storage, strayKeys);
}
