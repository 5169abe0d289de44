import { persistStore } from 'redux-persist';

import type { AppStore } from '../../src/app/core/store';
import { filesOf } from '../../src/app/documents/documentFiles';
import { selectCards } from '../../src/app/documents/librarySlice';
import { openDocument } from '../../src/app/documents/openDocument';
import type { Document } from '../../src/app/documents/records';
import { importPdf, pickPdf } from '../../src/app/imports/importPdf';
import { importPhotos, type PhotoImportControls } from '../../src/app/imports/importPhotos';
import { pickPhotos } from '../../src/app/imports/pickPhotos';
import { addShot } from '../../src/app/scan/shots';
import type { TestPhone } from './testPhone';
import { plainPhoto, type TestFile } from './testPhotos';

type Into = { documentId?: string | null };

/** Photos that can be told apart, as pages too, by their widths. */
export function photosOfWidths(...widths: number[]) {
  return Promise.all(widths.map((width) => plainPhoto({ width })));
}

export function widthsOf({ pages }: Document) {
  return pages.map(({ width }) => width);
}

export async function importFromGallery(
  phone: TestPhone,
  store: AppStore,
  photos: TestFile[],
  { documentId = null, ...controls }: Into & PhotoImportControls = {},
) {
  phone.pickers.photos = [...photos];
  return store.dispatch(importPhotos(await store.dispatch(pickPhotos(documentId)), controls));
}

/** The user types each of `passwords` when asked, and cancels after the last. */
export async function importFromFiles(
  phone: TestPhone,
  store: AppStore,
  pdf: TestFile,
  { documentId = null, passwords = [] }: Into & { passwords?: string[] } = {},
) {
  phone.pickers.file = pdf;
  const file = (await store.dispatch(pickPdf(documentId)))!;
  return store.dispatch(importPdf({ documentId, file, askPassword: async () => passwords.shift() ?? null }));
}

export async function takeShots(
  phone: TestPhone,
  store: AppStore,
  count: number,
  { documentId = null }: Into = {},
) {
  for (let shot = 0; shot < count; shot++)
    await store.dispatch(addShot(documentId, await phone.camera.takePhoto()));
}

/** Waits for the pages of the shots, which are found and drawn in the background. */
export async function finishShots(store: AppStore) {
  await store.dispatch((_dispatch, _getState, { shotQueue }) => shotQueue(() => {}));
}

/** Every document, in the order of their titles. */
export async function openAll(store: AppStore) {
  const cards = selectCards(store.getState());
  const documents = await Promise.all(cards.map(({ id }) => store.dispatch(openDocument(id))));
  return documents.sort((a, b) => a.title.localeCompare(b.title));
}

/** The files that these documents name, as `disk.listFiles` gives them. */
export function namedFiles(documents: Document[]) {
  return documents.flatMap((document) => [...filesOf(document)].map((uri) => `library/${uri}`)).sort();
}

/** Waits for what the app writes in the background: the clean-up after a launch, and the settings and cards. */
export async function finishWrites(store: AppStore) {
  await store.dispatch((_dispatch, _getState, { writeQueue }) => writeQueue(() => {}));
  await persistStore(store).flush();
}
