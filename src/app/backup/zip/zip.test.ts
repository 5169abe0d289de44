import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import type { FileReader } from '../../../device/files';
import { ExplainedError } from '../../../lib/errors';
import { listZip } from './listZip';
import { unpackEntry } from './unpackEntry';
import { writeZip } from './writeZip';

type Folder = Record<string, Uint8Array>;

const FOLDER: Folder = {
  'notes.txt': strToU8('Mitochondria make ATP. '.repeat(20)),
  'पाठ/empty': new Uint8Array(),
};

async function zip(folder: Folder) {
  const chunks: Uint8Array[] = [];
  const writer = writeZip({ append: async (bytes) => void chunks.push(bytes), async close() {} }, new Date());
  for (const [name, bytes] of Object.entries(folder)) await writer.add(name, (onChunk) => onChunk(bytes));
  await writer.finish();
  return new Uint8Array(Buffer.concat(chunks));
}

function readerOf(bytes: Uint8Array): FileReader {
  return { read: async (offset, length) => bytes.slice(offset, offset + length), async close() {} };
}

async function unzip(bytes: Uint8Array) {
  const folder: Folder = {};
  for (const entry of await listZip(readerOf(bytes), bytes.length)) {
    const chunks: Uint8Array[] = [];
    await unpackEntry(readerOf(bytes), entry, (chunk) => void chunks.push(chunk));
    folder[entry.name] = new Uint8Array(Buffer.concat(chunks));
  }
  return folder;
}

test('another library reads our zip', async () => {
  expect(unzipSync(await zip(FOLDER))).toEqual(FOLDER);
});

test('we read our own zip', async () => {
  expect(await unzip(await zip(FOLDER))).toEqual(FOLDER);
});

test('we read a zip that another library has deflated', async () => {
  expect(await unzip(zipSync(FOLDER))).toEqual(FOLDER);
});

test('a zip is read by its Zip64 record when the classic counts and offsets have overflowed', async () => {
  const bytes = await zip(FOLDER);
  bytes.fill(0xff, -14, -2);

  expect(await unzip(bytes)).toEqual(FOLDER);
});

test('an entry that is larger than it claims hands over no more than it claims', async () => {
  const bomb = zipSync({ zeros: new Uint8Array(1_000_000) });
  const [entry] = await listZip(readerOf(bomb), bomb.length);
  const onChunk = jest.fn();

  await expect(unpackEntry(readerOf(bomb), { ...entry, size: 10 }, onChunk)).rejects.toThrow('damaged');
  expect(onChunk).not.toHaveBeenCalled();
});

test('an encrypted entry is refused for its password', async () => {
  const bytes = Buffer.from(zipSync(FOLDER));
  const flagsOfFirstEntry = bytes.indexOf('PK\x01\x02') + 8;
  bytes[flagsOfFirstEntry] |= 1;

  await expect(unzip(bytes)).rejects.toThrow('password');
});

test('a changed byte gives the true contents or a reason, never other contents', async () => {
  const sound = await zip(FOLDER);
  const change = fc.tuple(fc.nat(sound.length - 1), fc.integer({ min: 1, max: 255 }));

  await fc.assert(
    fc.asyncProperty(change, async ([position, bits]) => {
      await unzip(sound.map((byte, index) => (index === position ? byte ^ bits : byte))).then(
        (folder) => expect(Object.values(FOLDER)).toEqual(expect.arrayContaining(Object.values(folder))),
        (error) => expect(error).toBeInstanceOf(ExplainedError),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
