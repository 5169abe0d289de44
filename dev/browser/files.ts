import type { Files, FileUri } from '../../src/device/files';
import { askHelper, callHelper, PROFILE_URL } from './helper';

/** Real files, kept by the helper. Their addresses are its URLs, so an `<img>` can load them. */
export const browserFiles: Files = {
  libraryUri: (path) => addressOf(`library/${path}`),
  cacheUri: (path) => addressOf(`cache/${path}`),
  read,
  readBase64,
  write: (uri, bytes) => upload('PUT', uri, bytes.slice()),
  copy: (from, to) => callHelper('copy', { from, to }),
  move: (from, to) => callHelper('move', { from, to }),
  remove: (uri) => callHelper('remove', uri),
  list: (folder) => callHelper('list', folder),
  sizeOf: (uri) => callHelper('sizeOf', uri),
  freeBytes: () => callHelper('freeBytes', undefined),

  async openReader(uri) {
    return { read: (offset, length) => read(`${uri}?offset=${offset}&length=${length}`), async close() {} };
  },

  async openWriter(uri) {
    await upload('PUT', uri, new Blob());
    return { append: (bytes) => upload('PATCH', uri, bytes.slice()), async close() {} };
  },
};

/** Puts what the browser has made or picked into the cache, as a phone's camera or picker does. */
export async function saveToCache(blob: Blob, folder: string, extension: string): Promise<FileUri> {
  const uri = browserFiles.cacheUri(`${folder}/${crypto.randomUUID()}.${extension}`);
  await upload('PUT', uri, blob);
  return uri;
}

export async function readBlob(uri: FileUri): Promise<Blob> {
  return (await askHelper(uri)).blob();
}

function addressOf(path: string): FileUri {
  return `${PROFILE_URL}/files/${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function read(uri: FileUri): Promise<Uint8Array> {
  return new Uint8Array(await (await askHelper(uri)).arrayBuffer());
}

async function readBase64(uri: FileUri): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(uri));
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  return String(reader.result).split(',')[1];
}

async function upload(method: 'PUT' | 'PATCH', uri: FileUri, body: BodyInit): Promise<void> {
  await askHelper(uri, { method, body, headers: { 'Content-Type': 'application/octet-stream' } });
}
