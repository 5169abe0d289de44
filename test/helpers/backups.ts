import { strFromU8, strToU8, unzipSync, type Unzipped, zipSync } from 'fflate';

import { backUpLibrary } from '../../src/app/backup/backUpLibrary';
import { restoreBackup } from '../../src/app/backup/restoreBackup';
import type { TransferOptions } from '../../src/app/backup/transfer';
import type { AppStore } from '../../src/app/core/store';
import { readDocument } from '../../src/app/documents/storage/readDocument';
import { TestPhone } from './testPhone';

export type RunningApp = { phone: TestPhone; store: AppStore };

const UNWATCHED: TransferOptions = { signal: new AbortController().signal, onProgress: () => {} };

export async function freshApp(): Promise<RunningApp> {
  const phone = new TestPhone();
  return { phone, store: await phone.launch() };
}

export async function backUp({ phone, store }: RunningApp, options: Partial<TransferOptions> = {}) {
  const backup = await store.dispatch(backUpLibrary({ ...UNWATCHED, ...options }));
  return { ...backup, zip: await phone.disk.files.read(backup.uri) };
}

export async function restore(
  { phone, store }: RunningApp,
  zip: Uint8Array,
  options: Partial<TransferOptions> = {},
) {
  phone.pickers.file = { name: 'backup.zip', bytes: zip };
  const { uri } = await phone.pickers.pickFile();
  return store.dispatch(restoreBackup(uri, { ...UNWATCHED, ...options }));
}

/** The stored records, and the bytes of every file outside the cache. */
export function contentsOf({ phone, store }: RunningApp) {
  return store.dispatch(async (_dispatch, getState, { files, storage }) => {
    const { library, signatures, settings } = getState();
    const ids = library.map(({ id }) => id).sort();
    const paths = phone.disk.listFiles().flatMap((path) => path.match(/^library.(.*)/)?.[1] ?? []);
    return {
      documents: await Promise.all(ids.map((id) => readDocument(storage, id))),
      files: await Promise.all(
        paths.map(async (path) => [path, await files.readBase64(files.libraryUri(path))]),
      ),
      signatures,
      settings: { ...settings, saveError: null },
    };
  });
}

export function leaveFree({ store }: RunningApp, byteCount: number) {
  store.dispatch((_dispatch, _getState, { files }) =>
    jest.spyOn(files, 'freeBytes').mockResolvedValue(byteCount),
  );
}

/** Unpacks a zip and deflates what `change` makes of its files. */
export function rezip(zip: Uint8Array, change: (files: Unzipped) => Unzipped) {
  return zipSync(change(unzipSync(zip)));
}

export function editRecord(zip: Uint8Array, name: string, edit: (record: any) => void) {
  return rezip(zip, (files) => {
    const record = JSON.parse(strFromU8(files[name]));
    edit(record);
    return { ...files, [name]: strToU8(JSON.stringify(record)) };
  });
}
