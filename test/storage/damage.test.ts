import { DamagedDataError } from '../../src/app/core/storedRecord';
import { deleteDocument } from '../../src/app/documents/deleteDocument';
import { selectCard } from '../../src/app/documents/librarySlice';
import { openDocument } from '../../src/app/documents/openDocument';
import { rescueDocument } from '../../src/app/documents/rescueDocument';
import { finishScan } from '../../src/app/scan/finishScan';
import {
  finishShots,
  finishWrites,
  importFromFiles,
  openAll,
  photosOfWidths,
  takeShots,
  widthsOf,
} from '../helpers/libraryActions';
import { buildPdf } from '../helpers/pdfs';
import { addDocument } from '../helpers/testDocuments';
import { TestPhone } from '../helpers/testPhone';

/** Stores a document, cuts off the record whose key matches, and restarts. */
async function launchWithDamage(keyPattern: RegExp) {
  const phone = new TestPhone();
  const store = await phone.launch();
  const document = await addDocument(store, { photos: await photosOfWidths(40, 50), texts: ['One', 'Two'] });
  await finishWrites(store);

  const [key, json] = [...phone.disk.values].find(([stored]) => keyPattern.test(stored))!;
  phone.disk.values.set(key, json.slice(0, 30));
  return { phone, document, store: await phone.launch() };
}

const HEAD = /^document\//;
const PAGES = /\/pages\//;
const TEXT = /\/text-0\//;

test.each([HEAD, PAGES, TEXT])('one corrupt document leaves the others usable (%s)', async (record) => {
  const { phone, store } = await launchWithDamage(record);
  const other = await addDocument(store, { title: 'History' });

  const restarted = await phone.launch();

  expect(await restarted.dispatch(openDocument(other.id))).toEqual(other);
});

test.each([HEAD, PAGES, TEXT])('opening a corrupt document removes nothing (%s)', async (record) => {
  const { phone, store, document } = await launchWithDamage(record);

  await expect(store.dispatch(openDocument(document.id))).rejects.toThrow(DamagedDataError);

  expect(phone.disk.listFiles()).toHaveLength(6);
  expect([...phone.disk.values.keys()].filter((key) => key.includes(document.id))).toHaveLength(4);
});

test('a document with a corrupt head keeps its card', async () => {
  const { store, document } = await launchWithDamage(HEAD);

  expect(selectCard(store.getState(), document.id)).toMatchObject({ title: 'Biology', isDamaged: true });
});

test('a corrupt document can be deleted', async () => {
  const { phone, store, document } = await launchWithDamage(HEAD);

  await store.dispatch(deleteDocument(document.id));

  expect(phone.disk.listFiles()).toEqual([]);
});

test('a document from a newer version says so', async () => {
  const phone = new TestPhone();
  const { id } = await addDocument(await phone.launch());
  phone.disk.values.set(`document/${id}`, JSON.stringify({ version: 2, record: {} }));

  const store = await phone.launch();

  await expect(store.dispatch(openDocument(id))).rejects.toThrow('newer version');
});

test('a rescue brings back everything behind a corrupt head', async () => {
  const { phone, store, document } = await launchWithDamage(HEAD);

  await store.dispatch(rescueDocument(document.id));

  expect(await openAll(await phone.launch())).toEqual([{ ...document, updatedAt: expect.any(String) }]);
});

test('a rescue keeps the pages when their text is corrupt', async () => {
  const { phone, store, document } = await launchWithDamage(TEXT);

  await store.dispatch(rescueDocument(document.id));

  expect(await openAll(await phone.launch())).toMatchObject([{ pages: document.pages }]);
});

test('a rescue rebuilds the pages from their files after Android has dropped its database', async () => {
  const phone = new TestPhone();
  const first = await phone.launch();
  const documentId = await importFromFiles(phone, first, {
    name: 'Notes.pdf',
    bytes: await buildPdf(['One']),
  });
  const photos = await addDocument(first, { photos: await photosOfWidths(40, 50) });
  phone.disk.values.clear();

  const store = await phone.launch();
  await finishWrites(store);
  await store.dispatch(rescueDocument(documentId));
  await store.dispatch(rescueDocument(photos.id));

  expect((await store.dispatch(openDocument(documentId))).pages).toMatchObject([{ pdfPageNumber: 1 }]);
  expect(widthsOf(await store.dispatch(openDocument(photos.id)))).toEqual([40, 50]);
});

test('a document whose head has gone missing is not taken for a deleted one', async () => {
  const phone = new TestPhone();
  const { id, pages } = await addDocument(await phone.launch());
  phone.disk.values.delete(`document/${id}`);

  const store = await phone.launch();
  await store.dispatch(rescueDocument(id));

  expect(await openAll(store)).toMatchObject([{ pages }]);
});

test('a rescue that runs out of storage can be tried again', async () => {
  const { phone, store, document } = await launchWithDamage(HEAD);
  phone.disk.fillAfter(2);
  await expect(store.dispatch(rescueDocument(document.id))).rejects.toThrow('ENOSPC');
  phone.disk.mend();

  await store.dispatch(rescueDocument(document.id));

  expect(await openAll(store)).toMatchObject([{ pages: document.pages, texts: document.texts }]);
});

test('a rescue leaves out a photo that was only half written', async () => {
  const { phone, store, document } = await launchWithDamage(PAGES);
  const { files } = phone.disk;
  await files.write(files.libraryUri(`documents/${document.id}/0.source.jpg`), new Uint8Array(0));

  await store.dispatch(rescueDocument(document.id));

  expect((await openAll(store)).map(widthsOf)).toEqual([[40, 50]]);
});

/** The third shot's page is never drawn, so only its photo is on the disk. */
async function phoneKilledAtThirdShot() {
  const phone = new TestPhone();
  const store = await phone.launch();
  phone.camera.scenes = await photosOfWidths(50, 30, 40);
  for (const second of [1, 2]) {
    phone.now = new Date(2027, 0, 8, 9, 0, second);
    await takeShots(phone, store, 1);
    await finishShots(store);
  }
  await takeShots(phone, store, 1);
  phone.disk.killApp();
  return phone;
}

test.each([
  ['gone', (values) => values.delete('scan')],
  ['corrupt', (values) => values.set('scan', '{')],
])('the shots of a scan whose record is %s come back in order', async (_name, damage) => {
  const phone = await phoneKilledAtThirdShot();
  damage(phone.disk.values);

  const store = await phone.launch();
  await store.dispatch(finishScan(null));

  expect((await openAll(store)).map(widthsOf)).toEqual([[50, 30, 40]]);
});
