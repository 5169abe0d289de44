import type { FileReader } from '../../../device/files';

const CHUNK_BYTES = 512 * 1024;

export type ChunkHandler = (chunk: Uint8Array) => void | Promise<void>;

/** Hands over a part of a file piece by piece, so that its size does not matter to memory. */
export async function readInChunks(
  reader: FileReader,
  { offset, size }: { offset: number; size: number },
  onChunk: ChunkHandler,
): Promise<void> {
  for (let done = 0; done < size; done += CHUNK_BYTES) {
    await onChunk(await reader.read(offset + done, Math.min(CHUNK_BYTES, size - done)));
  }
}
