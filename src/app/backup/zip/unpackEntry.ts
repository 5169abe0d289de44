import { Inflate } from 'fflate';

import type { FileReader } from '../../../device/files';
import { refusal } from '../refusal';
import { crc32 } from './crc32';
import type { ZipEntry } from './listZip';
import { type ChunkHandler, readInChunks } from './readInChunks';
import { DEFLATED, fileHeader, STORED } from './records';

/** Deflated data can grow a thousandfold. */
const INFLATE_STEP_BYTES = 16 * 1024;

/** Hands over an entry's contents. They can be trusted only once this resolves. */
export async function unpackEntry(reader: FileReader, entry: ZipEntry, onChunk: ChunkHandler): Promise<void> {
  if (entry.isEncrypted || ![STORED, DEFLATED].includes(entry.method)) throw refusal('unsupported');
  const header = fileHeader.decode(await reader.read(entry.offset, fileHeader.length));
  if (!header) throw refusal('damaged');

  let crc = 0;
  let size = 0;
  const receive: ChunkHandler = (chunk) => {
    size += chunk.length;
    if (size > entry.size) throw refusal('damaged');
    crc = crc32(chunk, crc);
    return onChunk(chunk);
  };

  const offset = entry.offset + fileHeader.length + header.nameLength + header.extraLength;
  await readInChunks(
    reader,
    { offset, size: entry.packedSize },
    entry.method === STORED ? receive : inflateTo(receive),
  );
  if (size !== entry.size || crc !== entry.crc) throw refusal('damaged');
}

/** We never deflate, but a backup that was unpacked on a computer and zipped again is deflated. */
function inflateTo(onChunk: ChunkHandler): ChunkHandler {
  const inflated: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => inflated.push(chunk));

  return async (packed) => {
    for (let start = 0; start < packed.length; start += INFLATE_STEP_BYTES) {
      try {
        inflater.push(packed.subarray(start, start + INFLATE_STEP_BYTES));
      } catch {
        throw refusal('damaged');
      }
      for (const chunk of inflated.splice(0)) await onChunk(chunk);
    }
  };
}
