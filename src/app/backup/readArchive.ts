import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import type { FileReader, Files, FileUri } from '../../device/files';
import { MANIFEST_NAME } from './format';
import { refusal } from './refusal';
import { listZip, type ZipEntry } from './zip/listZip';
import type { ChunkHandler } from './zip/readInChunks';
import { unpackEntry } from './zip/unpackEntry';

/** For what is read whole, and far more than any real record or signature takes. */
const MAX_WHOLE_BYTES = 64 * 1024 * 1024;

/** Absolute, on a drive, or with a step upwards. */
const ESCAPING_PATH = /^\/|^\w+:|(^|\/)\.\.(\/|$)/;

export interface ArchiveReader {
  /** By their paths in the library. */
  entries: ReadonlyMap<string, ZipEntry>;
  unpack(path: string, onChunk: ChunkHandler): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  readRecord<Value>(name: string, schema: z.ZodType<Value>): Promise<Value>;
}

/** Opens a backup for the time that `work` takes. */
export async function readArchive<Result>(
  files: Files,
  uri: FileUri,
  work: (archive: ArchiveReader) => Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(uri);
  try {
    const entries = await listZip(reader, (await files.sizeOf(uri)) ?? 0);
    return await work(createArchiveReader(reader, byLibraryPath(entries)));
  } finally {
    await reader.close();
  }
}

/** A backup that was unpacked and zipped again sits in a folder, and on Windows may have backslashes. */
function byLibraryPath(listed: ZipEntry[]): Map<string, ZipEntry> {
  const entries = listed.map((entry) => ({ ...entry, name: entry.name.replaceAll('\\', '/') }));
  const manifest = entries.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST_NAME}`));
  if (!manifest) throw refusal(entries.some(({ name }) => name.endsWith('.zip')) ? 'wrapped' : 'foreign');
  if (entries.some(({ name }) => ESCAPING_PATH.test(name))) throw refusal('unsafe');

  const root = manifest.name.slice(0, -MANIFEST_NAME.length);
  const inRoot = entries.filter(({ name }) => name.startsWith(root));
  return new Map(inRoot.map((entry) => [entry.name.slice(root.length), entry]));
}

function createArchiveReader(reader: FileReader, entries: Map<string, ZipEntry>): ArchiveReader {
  function entryAt(path: string): ZipEntry {
    const entry = entries.get(path);
    if (!entry) throw refusal('damaged');
    return entry;
  }

  return {
    entries,
    unpack: async (path, onChunk) => unpackEntry(reader, entryAt(path), onChunk),
    readBytes: async (path) => readWhole(reader, entryAt(path)),

    async readRecord(name, schema) {
      const bytes = await readWhole(reader, entryAt(name));
      try {
        return schema.parse(JSON.parse(strFromU8(bytes)));
      } catch {
        throw refusal('damaged');
      }
    },
  };
}

async function readWhole(reader: FileReader, entry: ZipEntry): Promise<Uint8Array> {
  if (entry.size > MAX_WHOLE_BYTES) throw refusal('damaged');
  const bytes = new Uint8Array(entry.size);
  let length = 0;
  await unpackEntry(reader, entry, (chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  return bytes;
}
