import type { Device } from '../../../device/device';
import type { KeyValueStorage } from '../../../device/keyValueStorage';
import { parseRecord } from '../../core/storedRecord';
import { DOCUMENTS_FOLDER, folderOf } from '../documentFiles';
import { headSchema, type Head } from './head';
import { disposableKey, documentIdOf, headKey, isHeadKey } from './keys';

export type StoredLibrary = {
  heads: Head[];
  /** Documents whose head cannot be read, or that have files and no head. */
  damagedIds: string[];
};

type Entry = readonly [key: string, json: string | null];

/** Reads every document's head. Writes nothing. */
export async function readLibrary({
  storage,
  files,
}: Pick<Device, 'storage' | 'files'>): Promise<StoredLibrary> {
  const keys = await storage.getAllKeys();
  const jsonOfHead = new Map(await readEach(storage, keys.filter(isHeadKey)));
  const library: StoredLibrary = { heads: [], damagedIds: [] };

  jsonOfHead.forEach((json, key) => {
    try {
      library.heads.push(parseRecord(json, headSchema));
    } catch {
      library.damagedIds.push(documentIdOf(key));
    }
  });

  // Android drops a database that it cannot open, and iOS forgets a key that it once failed to read.
  for (const id of await files.list(files.libraryUri(DOCUMENTS_FOLDER))) {
    if (jsonOfHead.has(headKey(id)) || keys.includes(disposableKey(id))) continue;
    const hasFiles = (await files.list(files.libraryUri(folderOf(id)))).length > 0;
    if (hasFiles || keys.some((key) => documentIdOf(key) === id)) library.damagedIds.push(id);
  }
  return library;
}

/** One value that cannot be read fails a whole `multiGet`, and must not keep the others from opening. */
async function readEach(storage: KeyValueStorage, keys: string[]): Promise<readonly Entry[]> {
  if (keys.length === 0) return [];
  try {
    return await storage.multiGet(keys);
  } catch {
    return Promise.all(
      keys.map(async (key): Promise<Entry> => [key, await storage.getItem(key).catch(() => null)]),
    );
  }
}
