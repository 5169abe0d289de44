import { strToU8 } from 'fflate';

import type { FileWriter } from '../../../device/files';
import { crc32 } from './crc32';
import type { ChunkHandler } from './readInChunks';
import * as records from './records';

const CLASSIC_VERSION = 20;
const ZIP64_VERSION = 45;
const UTF8_NAME_FLAG = 0x800;
const MAX_CLASSIC_COUNT = 0xffff;

/** Hands a file's contents to `onChunk`, from the start each time that it is called. */
export type Contents = (onChunk: ChunkHandler) => void | Promise<void>;

export interface ZipWriter {
  add(name: string, contents: Contents): Promise<void>;
  finish(): Promise<void>;
}

/**
 * Stores files as they are, since photos and PDFs are compressed already. Unlike fflate's writer, it goes
 * past 4 GB and 65,535 files, as a large library does.
 */
export function writeZip(file: FileWriter, date: Date): ZipWriter {
  const directory: Uint8Array[] = [];
  let position = 0;

  async function append(bytes: Uint8Array): Promise<void> {
    await file.append(bytes);
    position += bytes.length;
  }

  return {
    async add(name, contents) {
      const nameBytes = strToU8(name);
      const header = {
        ...(await measure(contents)),
        versionNeeded: CLASSIC_VERSION,
        flags: UTF8_NAME_FLAG,
        method: records.STORED,
        modifiedAt: toDosTime(date),
        nameLength: nameBytes.length,
      };
      directory.push(describeInDirectory(header, nameBytes, position));
      await append(Uint8Array.of(...records.fileHeader.encode(header), ...nameBytes));
      await contents(append);
    },

    async finish() {
      const directoryOffset = position;
      for (const entry of directory) await append(entry);
      await append(describeEnd(directory.length, directoryOffset, position - directoryOffset));
    },
  };
}

/** A header stands before the contents that it describes, so they are read twice. */
async function measure(contents: Contents): Promise<{ crc: number; size: number; packedSize: number }> {
  let crc = 0;
  let size = 0;
  await contents((chunk) => {
    crc = crc32(chunk, crc);
    size += chunk.length;
  });
  return { crc, size, packedSize: size };
}

function describeInDirectory(header: object, name: Uint8Array, offset: number): Uint8Array {
  const extra =
    offset < records.SEE_ZIP64
      ? []
      : [
          ...records.extraFieldHeader.encode({
            id: records.ZIP64_FIELD_ID,
            length: records.zip64Number.length,
          }),
          ...records.zip64Number.encode({ value: offset }),
        ];
  const entry = records.directoryEntry.encode({
    ...header,
    versionMadeBy: ZIP64_VERSION,
    extraLength: extra.length,
    offset: Math.min(offset, records.SEE_ZIP64),
  });
  return Uint8Array.of(...entry, ...name, ...extra);
}

function describeEnd(count: number, directoryOffset: number, directorySize: number): Uint8Array {
  const classicCount = Math.min(count, MAX_CLASSIC_COUNT);
  return Uint8Array.of(
    ...records.zip64End.encode({
      // Without the signature and this field.
      remainingLength: records.zip64End.length - 12,
      versionMadeBy: ZIP64_VERSION,
      versionNeeded: ZIP64_VERSION,
      countOnDisk: count,
      count,
      directorySize,
      directoryOffset,
    }),
    ...records.zip64EndLocator.encode({ offset: directoryOffset + directorySize, diskCount: 1 }),
    ...records.end.encode({
      countOnDisk: classicCount,
      count: classicCount,
      directorySize,
      directoryOffset: Math.min(directoryOffset, records.SEE_ZIP64),
    }),
  );
}

function toDosTime(date: Date): number {
  const day = ((date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  const time = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  return day * 0x10000 + time;
}
