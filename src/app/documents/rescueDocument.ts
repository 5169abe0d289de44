import type { KeyValueStorage } from '../../device/keyValueStorage';
import { ignoreFailure } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { parseStored, removeKeys } from '../core/storedRecord';
import type { DocumentCard } from './cards';
import { removeExports } from './documentFiles';
import { findPdfs, findPhotos } from './findLostPages';
import { selectCard } from './librarySlice';
import { documentLoaded } from './openDocumentsSlice';
import type { Document } from './records';
import { readParts } from './storage/head';
import { addressesOf, type PartAddress } from './storage/keys';
import { partKeysOfDocument } from './storage/leftovers';
import { joinParts } from './storage/readDocument';
import { writeDocument } from './storage/writeDocument';

/** Makes a damaged document whole again, from those of its records that can be read and from its files. */
export function rescueDocument(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState, services) =>
    services.writeQueue(async () => {
      const { files, storage, system } = services;
      const card = selectCard(getState(), id);
      if (!card) return;

      // The parts are found by their keys, since the head may be what is damaged.
      const oldKeys = await partKeysOfDocument(services, id);
      const oldParts = addressesOf(oldKeys);
      const readable = await readUndamagedParts(storage, card, oldParts);
      const imported = await findPdfs(services, id);
      const hasLostPages = readable.pages.length === 0;
      const rescued = {
        ...readable,
        updatedAt: system.now().toISOString(),
        pages: hasLostPages ? [...imported.pages, ...(await findPhotos(services, id))] : readable.pages,
        pdfs: readable.pdfs.length === 0 ? imported.pdfs : readable.pdfs,
      };

      const unusedRevision = Math.max(0, ...oldParts.map(({ revision }) => revision)) + 1;
      await removeExports(files, id);
      await writeDocument(storage, null, rescued, unusedRevision);
      dispatch(documentLoaded(rescued));
      await removeKeys(storage, oldKeys).catch(ignoreFailure);
    });
}

async function readUndamagedParts(
  storage: KeyValueStorage,
  card: DocumentCard,
  parts: PartAddress[],
): Promise<Document> {
  const jsonOfPart = await readParts(storage, card.id, parts);
  return joinParts(card, (name, schema) => {
    try {
      return parseStored(jsonOfPart.get(name) ?? null, schema);
    } catch {
      return undefined;
    }
  });
}
