import type { Device } from '../../../device/device';
import type { KeyValueStorage } from '../../../device/keyValueStorage';
import { parseRecord } from '../../core/storedRecord';
import type { DocumentCard } from '../cards';
import { DOCUMENTS_FOLDER } from '../documentFiles';
import { headSchema, keysOfParts } from './head';
import { documentIdOf, isHeadKey, isPartKey } from './keys';

export type StoredLibrary = {
  /** The latest edited first. */
  cards: DocumentCard[];
  /** Documents whose head cannot be read, or that have files and no records. Nothing of theirs is removed. */
  damagedIds: string[];
  /** Parts that no head names, left by a save, an import or a deletion that was cut short. */
  strayKeys: string[];
};

type Entry = readonly [key: string, json: string | null];

/** Reads every document's head. Writes nothing. */
export async function readLibrary({
  storage,
  files,
}: Pick<Device, 'storage' | 'files'>): Promise<StoredLibrary> {
  const keys = await storage.getAllKeys();
  const unnamedKeys = new Set(keys.filter(isPartKey));
  const unexplainedFolders = new Set(await files.list(files.libraryUri(DOCUMENTS_FOLDER)));
  const unreadableIds = new Set<string>();
  const cards: DocumentCard[] = [];

  for (const [key, json] of await readEach(storage, keys.filter(isHeadKey))) {
    const id = documentIdOf(key);
    unexplainedFolders.delete(id);
    try {
      const { card, parts } = parseRecord(json, headSchema);
      cards.push(card);
      keysOfParts(id, parts).forEach((partKey) => unnamedKeys.delete(partKey));
    } catch {
      unreadableIds.add(id);
    }
  }

  const strayKeys = [...unnamedKeys].filter((key) => !unreadableIds.has(documentIdOf(key)));
  strayKeys.forEach((key) => unexplainedFolders.delete(documentIdOf(key)));
  cards.sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
  return { cards, damagedIds: [...unreadableIds, ...unexplainedFolders], strayKeys };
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
