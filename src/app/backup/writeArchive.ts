import { strToU8 } from 'fflate';

import type { FileUri } from '../../device/files';
import { ignoreFailure } from '../../lib/errors';
import type { Services } from '../core/services';
import type { CountBytes } from './transfer';
import { type ChunkHandler, readInChunks } from './zip/readInChunks';
import { writeZip } from './zip/writeZip';

export interface ArchiveWriter {
  /** Adds one of the library's files under its own path. */
  addFile(path: string): Promise<void>;
  addRecord(name: string, record: unknown): Promise<void>;
}

/** Makes a zip at `uri` of whatever `fill` adds. A rejection leaves no file. */
export async function writeArchive<Result>(
  { files, system }: Services,
  { uri, countBytes }: { uri: FileUri; countBytes: CountBytes },
  fill: (archive: ArchiveWriter) => Promise<Result>,
): Promise<Result> {
  const writer = await files.openWriter(uri);
  const zip = writeZip(writer, system.now());

  function addFile(path: string): Promise<void> {
    return zip.add(path, (onChunk) => readAndCount(files.libraryUri(path), onChunk));
  }

  async function readAndCount(file: FileUri, onChunk: ChunkHandler): Promise<void> {
    const size = (await files.sizeOf(file)) ?? 0;
    const reader = await files.openReader(file);
    await readInChunks(reader, { offset: 0, size }, async (chunk) => {
      await onChunk(chunk);
      await countBytes(chunk.length);
    }).finally(reader.close);
  }

  function addRecord(name: string, record: unknown): Promise<void> {
    const json = strToU8(JSON.stringify(record));
    return zip.add(name, (onChunk) => onChunk(json));
  }

  try {
    const result = await fill({ addFile, addRecord });
    await zip.finish();
    await writer.close();
    return result;
  } catch (error) {
    await writer.close().catch(ignoreFailure);
    await files.remove(uri).catch(ignoreFailure);
    throw error;
  }
}
