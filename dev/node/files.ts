import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Files, FileUri } from '../../src/device/files';

/**
 * Real files under `root`, as strict as the phone's: addresses only, and no file is overwritten. As on a phone,
 * only copies, moves and reads of a whole file run in the background.
 */
export function createNodeFiles(root: string): Files {
  return {
    libraryUri: (name) => pathToFileURL(path.join(root, 'library', name)).href,
    cacheUri: (name) => pathToFileURL(path.join(root, 'cache', name)).href,
    // A plain Uint8Array, as on the phone: a Buffer's `slice` shares its memory instead of copying it.
    read: async (uri) => new Uint8Array(await fs.promises.readFile(fileURLToPath(uri))),
    readBase64: async (uri) => fs.promises.readFile(fileURLToPath(uri), 'base64'),
    write: async (uri, bytes) => fs.writeFileSync(claim(uri), bytes),
    copy: async (from, to) => fs.promises.copyFile(fileURLToPath(from), claim(to)),
    remove: async (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    list: async (folder) =>
      fs.existsSync(fileURLToPath(folder)) ? fs.readdirSync(fileURLToPath(folder)) : [],
    sizeOf: async (uri) => sizeOf(uri),

    async move(from, to) {
      if (sizeOf(from) === null) throw new Error(`There is no file to move: ${from}`);
      await fs.promises.rename(fileURLToPath(from), claim(to));
    },

    async openReader(uri) {
      const file = fs.openSync(fileURLToPath(uri), 'r');
      return {
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(file, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(file),
      };
    },

    async openWriter(uri) {
      const file = fs.openSync(claim(uri), 'a');
      return {
        append: async (bytes) => fs.appendFileSync(file, bytes),
        close: async () => fs.closeSync(file),
      };
    },

    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
  };
}

function sizeOf(uri: FileUri): number | null {
  const entry = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
  return entry?.isFile() ? entry.size : null;
}

/** The path for a new file, with its folders made. */
function claim(uri: FileUri): string {
  if (sizeOf(uri) !== null) throw new Error(`The file already exists: ${uri}`);
  const file = fileURLToPath(uri);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  return file;
}
