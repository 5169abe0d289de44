import { z } from 'zod';

import type { KeyValueStorage } from '../../../device/keyValueStorage';
import { readRecord } from '../../core/storedRecord';
import { cardSchema } from '../cards';
import { headKey, partAddressSchema, partKeys, type PartAddress } from './keys';

/**
 * A document's one changing record. It names the parts that hold the rest, and those never change, so
 * writing the head switches the whole document to its next revision in a single step.
 */
export const headSchema = z.object({
  revision: z.number(),
  card: cardSchema,
  parts: z.array(partAddressSchema),
});
export type Head = z.infer<typeof headSchema>;

export function readHead(storage: KeyValueStorage, documentId: string): Promise<Head | null> {
  return readRecord(storage, headKey(documentId), headSchema);
}

export function keysOfParts(documentId: string, parts: PartAddress[]): string[] {
  return parts.flatMap((address) => partKeys(documentId, address));
}

/** The JSON of each of these parts, by name. A missing slice leaves JSON that does not parse. */
export async function readParts(
  storage: KeyValueStorage,
  documentId: string,
  parts: PartAddress[],
): Promise<Map<string, string>> {
  const keys = keysOfParts(documentId, parts);
  const slices = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
  return new Map(
    parts.map((address) => {
      const own = partKeys(documentId, address).map((key) => slices.get(key));
      return [address.name, own.every(Boolean) ? own.join('') : ''];
    }),
  );
}
