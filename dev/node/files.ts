import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Files, FileUri } from '../../src/device/files';

/** Real files under `root`, as strict as the phone's: addresses only, and no file is overwritten. */
export function createNodeFiles(root: string): Files {
  return {
    libraryUri: (name) => pathToFileURL(path.join(root, 'library', name)).href,
    cacheUri: (name) => pathToFileURL(path.join(root, 'cache', name)).href,
    // A plain Uint8Array, as on the phone: a Buffer's `slice` shares its memory instead of copying it.
    read: async (uri) => new Uint8Array(await fs.readFile(fileURLToPath(uri))),
    readBase64: async (uri) => fs.readFile(fileURLToPath(uri), 'base64'),
    write: async (uri, bytes) => fs.writeFile(await claim(uri), bytes),
    copy: async (from, to) => fs.copyFile(fileURLToPath(from), await claim(to)),
    remove: async (uri) => fs.rm(fileURLToPath(uri), { recursive: true, force: true }),
    list: async (folder) => (existsSync(fileURLToPath(folder)) ? fs.readdir(fileURLToPath(folder)) : []),
    sizeOf,

    async move(from, to) {
      if ((await sizeOf(from)) === null) throw new Error(`There is no file to move: ${from}`);
      await fs.rename(fileURLToPath(from), await claim(to));
    },

    async openReader(uri) {
      const file = await fs.open(fileURLToPath(uri));
      return {
        async read(offset, length) {
          const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
          return buffer.subarray(0, bytesRead);
        },
        close: () => file.close(),
      };
    },

    async openWriter(uri) {
      const file = await fs.open(await claim(uri), 'a');
      return { append: (bytes) => file.appendFile(bytes), close: () => file.close() };
    },

    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(root);
      return bavail * bsize;
    },
  };
}

async function sizeOf(uri: FileUri): Promise<number | null> {
  return fs.stat(fileURLToPath(uri)).then(
    (entry) => (entry.isFile() ? entry.size : null),
    () => null,
  );
}

/** The path for a new file, with its folders made. */
async function claim(uri: FileUri): Promise<string> {
  if ((await sizeOf(uri)) !== null) throw new Error(`The file already exists: ${uri}`);
  const file = fileURLToPath(uri);
  await fs.mkdir(path.dirname(file), { recursive: true });
  return file;
}
