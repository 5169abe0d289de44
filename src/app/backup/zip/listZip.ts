import { strFromU8 } from 'fflate';

import type { FileReader } from '../../../device/files';
import { refusal } from '../refusal';
import * as records from './records';

const MAX_COMMENT_BYTES = 0xffff;
/** The directory is read whole. This holds about 400,000 files. */
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;
const ENCRYPTED_FLAG = 1;

export type ZipEntry = {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  offset: number;
};

type DirectoryPlace = { count: number; directoryOffset: number; directorySize: number };

/** What a zip says that it holds. Nothing is unpacked. */
export async function listZip(reader: FileReader, fileSize: number): Promise<ZipEntry[]> {
  const { count, directoryOffset, directorySize } = await findDirectory(reader, fileSize);
  if (directorySize > MAX_DIRECTORY_BYTES || directoryOffset + directorySize > fileSize) {
    throw refusal('damaged');
  }

  const directory = await reader.read(directoryOffset, directorySize);
  const entries: ZipEntry[] = [];
  for (let position = 0; entries.length < count;) {
    const { entry, nextPosition } = decodeEntry(directory, position);
    if (entry.offset + entry.packedSize > directoryOffset) throw refusal('damaged');
    entries.push(entry);
    position = nextPosition;
  }
  return entries;
}

async function findDirectory(reader: FileReader, fileSize: number): Promise<DirectoryPlace> {
  if (!records.fileHeader.decode(await reader.read(0, records.fileHeader.length))) {
    throw refusal('foreign');
  }

  const tailSize = Math.min(
    fileSize,
    records.zip64EndLocator.length + records.end.length + MAX_COMMENT_BYTES,
  );
  const tail = await reader.read(fileSize - tailSize, tailSize);
  for (let position = tail.length - records.end.length; position >= 0; position--) {
    const end = records.end.decode(tail, position);
    if (end?.commentLength !== tail.length - records.end.length - position) continue;

    const locator = records.zip64EndLocator.decode(tail, position - records.zip64EndLocator.length);
    if (!locator || locator.offset > fileSize) return end;
    return records.zip64End.decode(await reader.read(locator.offset, records.zip64End.length)) ?? end;
  }
  throw refusal('cutOff');
}

function decodeEntry(directory: Uint8Array, position: number): { entry: ZipEntry; nextPosition: number } {
  const record = records.directoryEntry.decode(directory, position);
  if (!record) throw refusal('damaged');

  const nameStart = position + records.directoryEntry.length;
  const extraStart = nameStart + record.nameLength;
  const extraEnd = extraStart + record.extraLength;
  const wideNumbers = zip64NumbersIn(directory.subarray(extraStart, extraEnd));
  // The Zip64 field holds only the numbers that overflowed, in this order.
  const [size, packedSize, offset] = [record.size, record.packedSize, record.offset].map((value) =>
    value === records.SEE_ZIP64 ? (wideNumbers.shift() ?? value) : value,
  );

  const name = strFromU8(directory.subarray(nameStart, extraStart));
  const isEncrypted = (record.flags & ENCRYPTED_FLAG) !== 0;
  return {
    entry: { name, isEncrypted, method: record.method, crc: record.crc, size, packedSize, offset },
    nextPosition: extraEnd + record.commentLength,
  };
}

function zip64NumbersIn(extraFields: Uint8Array): number[] {
  const { extraFieldHeader, zip64Number } = records;
  const header = extraFieldHeader.decode(extraFields);
  if (!header) return [];

  const rest = extraFields.subarray(extraFieldHeader.length);
  if (header.id !== records.ZIP64_FIELD_ID) return zip64NumbersIn(rest.subarray(header.length));
  return [0, 1, 2].flatMap((index) => zip64Number.decode(rest, index * zip64Number.length)?.value ?? []);
}
