import type { KeyValueStorage } from '../../../device/keyValueStorage';
import { ignoreFailure } from '../../../lib/errors';
import { removeKeys, writeRecord } from '../../core/storedRecord';
import { cardOf } from '../cards';
import type { Document } from '../records';
import { keysOfParts, readHead, type Head } from './head';
import { disposableKey, headKey, partKeys } from './keys';
import { isSamePart, partsOf, sliceJson } from './parts';

type Revision = { head: Head; newEntries: [key: string, slice: string][] };

/** Stores `next` in place of `saved`, all or nothing. Only the parts that differ are written. */
export async function writeDocument(
  storage: KeyValueStorage,
  saved: Document | null,
  next: Document,
  firstRevision = 1,
): Promise<void> {
  const savedHead = saved && (await readHead(storage, next.id));
  const revision = savedHead ? savedHead.revision + 1 : firstRevision;
  const { head, newEntries } = planRevision(revision, savedHead, saved, next);

  try {
    if (newEntries.length > 0) await storage.multiSet(newEntries);
    await writeRecord(storage, headKey(next.id), head);
  } catch (error) {
    const newKeys = newEntries.map(([key]) => key);
    await removeKeys(storage, newKeys).catch(ignoreFailure);
    throw error;
  }

  // Only now: until the head is written, the old parts are the saved ones.
  const replaced = savedHead?.parts.filter((address) => !head.parts.includes(address));
  const oldKeys = replaced ? keysOfParts(next.id, replaced) : [disposableKey(next.id)];
  await removeKeys(storage, oldKeys).catch(ignoreFailure);
}

function planRevision(
  revision: number,
  savedHead: Head | null,
  saved: Document | null,
  next: Document,
): Revision {
  const head: Head = { revision, card: cardOf(next), parts: [] };
  const newEntries: Revision['newEntries'] = [];
  const savedParts = saved && partsOf(saved);

  for (const [name, part] of partsOf(next)) {
    const savedAddress = savedHead?.parts.find((address) => address.name === name);
    if (savedAddress && isSamePart(part, savedParts?.get(name))) {
      head.parts.push(savedAddress);
      continue;
    }
    const slices = sliceJson(part.toJson());
    const address = { name, revision, sliceCount: slices.length };
    head.parts.push(address);
    partKeys(next.id, address).forEach((key, index) => newEntries.push([key, slices[index]]));
  }
  return { head, newEntries };
}
