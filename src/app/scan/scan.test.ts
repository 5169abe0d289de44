import { photoNeeding } from '../../../test/helpers/fullPages';
import {
  finishShots,
  importFromFiles,
  namedFiles,
  openAll,
  photosOfWidths,
  takeShots,
  widthsOf,
} from '../../../test/helpers/libraryActions';
import { buildPdf } from '../../../test/helpers/pdfs';
import { addDocument } from '../../../test/helpers/testDocuments';
import { TestPhone } from '../../../test/helpers/testPhone';
import { finishScan } from './finishScan';
import { selectShots } from './scanSlice';
import { MAX_SHOTS, removeShot, rotateShot, selectScannedDocumentId } from './shots';
import { discardScan } from './storedScan';

async function startScan(...widths: number[]) {
  const phone = new TestPhone();
  const store = await phone.launch();
  phone.camera.scenes = await photosOfWidths(...widths);
  await takeShots(phone, store, widths.length);
  return { phone, store, shots: selectShots(store.getState()) };
}

async function shootUpsideDown() {
  const { phone, store } = await startScan();
  phone.camera.scenes = [await photoNeeding(180)];
  await takeShots(phone, store, 1);
  return { store, shot: () => selectShots(store.getState())[0] };
}

async function finish(store, documentId = null) {
  await store.dispatch(finishScan(documentId));
  return (await openAll(store)).map(widthsOf);
}

test('Done makes a document of the shots in the order in which they were taken', async () => {
  const { store } = await startScan(50, 30, 40);

  expect(await finish(store)).toEqual([[50, 30, 40]]);
});

test('Done leaves only the document’s own files', async () => {
  const { phone, store } = await startScan(50, 30);

  await finish(store);

  expect(phone.disk.listFiles()).toEqual(namedFiles(await openAll(store)));
});

test('Done appends to the open document', async () => {
  const { store } = await startScan(50);
  const { id } = await addDocument(store, { photos: await photosOfWidths(20) });

  expect(await finish(store, id)).toEqual([[20, 50]]);
});

test('killed at shot 46, all 46 come back', async () => {
  const widths = Array.from({ length: 46 }, (_, index) => 10 + index);
  const { phone } = await startScan(...widths);

  const restarted = await phone.launch();

  expect(await finish(restarted)).toEqual([widths]);
});

test('an interrupted scan remembers the document that it was adding to', async () => {
  const { phone, store } = await startScan();
  const { id } = await addDocument(store);
  await takeShots(phone, store, 1, { documentId: id });

  const restarted = await phone.launch();

  expect(selectScannedDocumentId(restarted.getState())).toBe(id);
});

test('a scan that is killed just after it was saved does not add its pages twice', async () => {
  const { phone, store } = await startScan(50, 30);
  await finishShots(store);
  phone.disk.intercept = ({ target }) => target === 'scan' && phone.disk.killApp();
  await finish(store);
  phone.disk.mend();

  expect(await finish(await phone.launch())).toEqual([[50, 30]]);
});

test('the shutter does not wait for the page to be found', async () => {
  const phone = new TestPhone({ photoConverter: { convert: () => new Promise(() => {}) } });
  const store = await phone.launch();

  await takeShots(phone, store, 2);

  expect(selectShots(store.getState())).toMatchObject([{ page: null }, { page: null }]);
});

test('a turn made while the page is being found is kept', async () => {
  const { store, shots } = await startScan(50);
  expect(shots[0].page).toBeNull();

  await store.dispatch(rotateShot(shots[0].id));
  await finish(store);

  expect((await openAll(store))[0].pages).toMatchObject([{ height: 50, edits: { rotation: 90 } }]);
});

test('Rotate goes on from the turn that set the page upright', async () => {
  const { store, shot } = await shootUpsideDown();
  await finishShots(store);

  await store.dispatch(rotateShot(shot().id));
  await finishShots(store);

  expect(shot().page?.edits.rotation).toBe(270);
});

test('a shot that the user has turned is never shown with the turn that was found', async () => {
  const { store, shot } = await shootUpsideDown();
  const shown = new Set();
  store.subscribe(() => shown.add(shot().page?.edits.rotation));

  await store.dispatch(rotateShot(shot().id));
  await finishShots(store);

  expect([...shown]).toEqual([undefined, 90]);
});

test('a removed shot is not in the document', async () => {
  const { store, shots } = await startScan(50, 30, 40);

  await store.dispatch(removeShot(shots[2].id));

  expect(await finish(store)).toEqual([[50, 30]]);
});

test('a discarded scan leaves no file, even of a shot that was still being prepared', async () => {
  const { phone, store } = await startScan(50, 30);

  await store.dispatch(discardScan());
  await finishShots(store);

  expect(phone.disk.listFiles()).toEqual([]);
});

test('Done names a shot that cannot be read', async () => {
  const { phone, store } = await startScan(50);
  phone.camera.scenes = [{ name: 'broken.jpg', bytes: new Uint8Array(100) }];
  await takeShots(phone, store, 1);

  await expect(finish(store)).rejects.toThrow('Page 2 couldn’t be read');
});

test('the tray takes no more than 50 shots', async () => {
  const phone = new TestPhone({ photoConverter: { convert: () => new Promise(() => {}) } });
  const store = await phone.launch();

  await expect(takeShots(phone, store, MAX_SHOTS + 1)).rejects.toThrow('One scan holds 50 pages');

  expect(selectShots(store.getState())).toHaveLength(MAX_SHOTS);
});

test('the tray takes no more shots than the document has room for', async () => {
  const { phone, store } = await startScan();
  const documentId = await importFromFiles(phone, store, {
    name: 'Book.pdf',
    bytes: await buildPdf(Array(199).fill('')),
  });

  await expect(takeShots(phone, store, 2, { documentId })).rejects.toThrow('A document can hold 200 pages');

  expect(selectShots(store.getState())).toHaveLength(1);
});
