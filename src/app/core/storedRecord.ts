import { z } from 'zod';

import type { KeyValueStorage } from '../../device/keyValueStorage';
import { ExplainedError, ignoreFailure } from '../../lib/errors';
import type { Deadline } from '../../lib/withDeadline';

export const FORMAT_VERSION = 1;

export const READ_DEADLINE: Deadline = { ms: 20_000, message: 'Your phone’s storage isn’t answering.' };

/**
 * Records are padded to this length. iOS keeps such a value in a file of its own and replaces it atomically,
 * whereas for a value that shrinks below it, the file is deleted before the new value is saved.
 */
const MIN_ATOMIC_LENGTH = 1025;

const envelopeSchema = z.object({ version: z.int(), record: z.unknown() });

/** Stored data that was read, but is not what we wrote. Reading it again will not help. */
export class DamagedDataError extends ExplainedError {}

/** Parses stored JSON, or throws a DamagedDataError. */
export function parseStored<Value>(json: string | null, schema: z.ZodType<Value>): Value {
  return unlessDamaged(() => schema.parse(JSON.parse(json ?? '')));
}

export function parseRecord<Value>(json: string | null, schema: z.ZodType<Value>): Value {
  const { version, record } = parseStored(json, envelopeSchema);
  if (version > FORMAT_VERSION) {
    throw new ExplainedError('This was saved by a newer version of Dogear. Update the app to open it.');
  }
  return unlessDamaged(() => schema.parse(record));
}

/** Null when the record is missing or damaged. Android drops its whole database after one failed open. */
export async function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  try {
    return parseRecord(json, schema);
  } catch (error) {
    if (error instanceof DamagedDataError) return null;
    throw error;
  }
}

/** Replaces a small record in one step. When it rejects, the old record stands. */
export async function writeRecord(storage: KeyValueStorage, key: string, record: unknown): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, record }).padEnd(MIN_ATOMIC_LENGTH);
  const oldJson = await storage.getItem(key);
  try {
    await storage.setItem(key, json);
  } catch (error) {
    // iOS remembers a value that it could not write, and would hand it to the next read.
    await (oldJson === null ? storage.removeItem(key) : storage.setItem(key, oldJson)).catch(ignoreFailure);
    throw error;
  }
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  if (keys.length === 0) return;
  // A full iPhone removes the values and then fails to save its list of keys. A second call has nothing to save.
  await storage.multiRemove(keys).catch(() => storage.multiRemove(keys));
}

function unlessDamaged<Value>(parse: () => Value): Value {
  try {
    return parse();
  } catch (cause) {
    throw new DamagedDataError('Some of the saved data is damaged.', { cause });
  }
}
