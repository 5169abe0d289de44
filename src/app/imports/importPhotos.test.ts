import {
  importFromFiles,
  importFromGallery,
  namedFiles,
  openAll,
  photosOfWidths,
  widthsOf,
} from '../../../test/helpers/libraryActions';
import { buildPdf } from '../../../test/helpers/pdfs';
import { addDocument } from '../../../test/helpers/testDocuments';
import { TestPhone } from '../../../test/helpers/testPhone';
import { importPhotos } from './importPhotos';
import { pickPhotos, takePendingPhotos } from './pickPhotos';

const BROKEN = { name: 'broken.jpg', bytes: new Uint8Array(100) };

let phone, store;

beforeEach(async () => {
  phone = new TestPhone();
  store = await phone.launch();
});

async function documentOfPages(count: number) {
  return importFromFiles(phone, store, { name: 'Book.pdf', bytes: await buildPdf(Array(count).fill('')) });
}

test('photos become pages in the order of selection', async () => {
  await importFromGallery(phone, store, await photosOfWidths(50, 30, 40));

  expect((await openAll(store)).map(widthsOf)).toEqual([[50, 30, 40]]);
});

test('one unreadable image is named and the rest are kept', async () => {
  const [first, last] = await photosOfWidths(50, 30);

  const result = await importFromGallery(phone, store, [first, BROKEN, last]);

  expect(result).toMatchObject({ addedCount: 2, unreadableNames: ['broken.jpg'], stopReason: null });
});

test('no readable image makes no document and leaves no file', async () => {
  const { documentId } = await importFromGallery(phone, store, [BROKEN]);

  expect(documentId).toBeNull();
  expect(phone.disk.listFiles()).toEqual([]);
});

test('progress counts the photos', async () => {
  const onProgress = jest.fn();

  await importFromGallery(phone, store, await photosOfWidths(50, 30), { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [0, 2],
    [1, 2],
  ]);
});

test('Cancel keeps the pages that are done, and no copy of the others', async () => {
  const cancelling = new AbortController();
  const controls = { signal: cancelling.signal, onProgress: () => cancelling.abort() };

  await importFromGallery(phone, store, await photosOfWidths(50, 30, 40), controls);

  const documents = await openAll(store);
  expect(documents.map(widthsOf)).toEqual([[50]]);
  expect(phone.disk.listFiles()).toEqual(namedFiles(documents));
});

test('the gallery offers at most 50 photos', async () => {
  await store.dispatch(pickPhotos(null));

  expect(phone.pickers.lastLimit).toBe(50);
});

test('the gallery offers only as many photos as the document has room for', async () => {
  await store.dispatch(pickPhotos(await documentOfPages(197)));

  expect(phone.pickers.lastLimit).toBe(3);
});

test('the gallery does not open for a full document', async () => {
  await expect(store.dispatch(pickPhotos(await documentOfPages(200)))).rejects.toThrow('this one is full');
});

test('a gallery that ignores its limit cannot pass 200 pages', async () => {
  const documentId = await documentOfPages(199);

  const result = await importFromGallery(phone, store, await photosOfWidths(50, 30), { documentId });

  expect(result).toMatchObject({ addedCount: 1, stopReason: expect.stringContaining('200 pages') });
});

test('a refused gallery is explained', async () => {
  phone.pickers.isRefused = true;

  await expect(store.dispatch(pickPhotos(null))).rejects.toThrow('your phone’s settings');
});

test('photos that Android delivers after closing the app go to the document that they were picked for', async () => {
  const { id } = await addDocument(store, { photos: await photosOfWidths(20) });
  await new Promise((pickerOpened) => {
    phone.pickers.pickImages = () => new Promise(pickerOpened);
    store.dispatch(pickPhotos(id));
  });
  phone.pickers.pendingPhotos = await photosOfWidths(50);

  const restarted = await phone.launch();
  await restarted.dispatch(importPhotos(await restarted.dispatch(takePendingPhotos())));

  expect((await openAll(restarted)).map(widthsOf)).toEqual([[20, 50]]);
});
