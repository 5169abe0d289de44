import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { ExplainedError, STORAGE_FULL_MESSAGE } from '../../lib/errors';
import type { Files, FileUri } from '../files';

const LIBRARY_URI = new Directory(Paths.document, 'library').uri;
const CACHE_URI = Paths.cache.uri;

export const phoneFiles: Files = {
  libraryUri: (path) => LIBRARY_URI + encodePath(path),
  cacheUri: (path) => CACHE_URI + encodePath(path),
  read: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  copy: async (from, to) => new File(from).copy(withFolders(to)),
  move: async (from, to) => new File(from).move(withFolders(to)),
  freeBytes: async () => Paths.availableDiskSpace,

  async write(uri, bytes) {
    const file = createFile(uri);
    file.write(bytes);
    // Android writes what fits on the disk and reports success.
    if (file.size !== bytes.length) throw new ExplainedError(STORAGE_FULL_MESSAGE);
  },

  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(uri) {
    const handle = createFile(uri).open(FileMode.Append);
    return { append: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  async remove(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  async sizeOf(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async list(uri) {
    const folder = new Directory(uri);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
};

/** AsyncStorage does the same for its records, and app.json turns Android's backups off. */
export async function keepFilesOutOfPhoneBackups(): Promise<void> {
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(BlobUtil.fs.dirs.DocumentDir);
}

/** `Paths.join` leaves characters such as [ and | as they are, and Android refuses such an address. */
function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

function withFolders(uri: FileUri): File {
  new Directory(uri, '..').create({ intermediates: true, idempotent: true });
  return new File(uri);
}

function createFile(uri: FileUri): File {
  const file = new File(uri);
  file.create({ intermediates: true });
  return file;
}
