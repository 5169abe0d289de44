import { addBlueSignature, savedPages } from '../../../test/helpers/editing';
import { isBlue, isDark, lookAtStored } from '../../../test/helpers/pictures';
import { addDocument } from '../../../test/helpers/testDocuments';
import { TestPhone } from '../../../test/helpers/testPhone';
import { NO_EDITS, type Overlay } from '../../imaging/edits';
import type { AppStore } from '../core/store';
import { savePageEdits } from '../editing/pageChanges';
import { deleteSignature } from './deleteSignature';
import { saveSignature } from './saveSignature';
import { selectSignatures } from './signaturesSlice';
import { SIGNATURES_KEY } from './storedSignatures';

const SLASH = {
  color: '#000000',
  strokes: [
    [
      { x: 100, y: 150 },
      { x: 200, y: 100 },
    ],
  ],
};
const SIGNED: Overlay = { id: '1', type: 'signature', signatureId: 'blue', x: 0.2, y: 0.6, w: 0.6, h: 0.2 };
const NOTE: Overlay = {
  id: '2',
  type: 'text',
  text: 'Seen',
  fontSize: 48,
  color: '#000000',
  x: 0,
  y: 0,
  w: 1,
  h: 0.1,
};

async function launch() {
  const phone = new TestPhone();
  return { phone, store: await phone.launch() };
}

async function addDocumentWith(store: AppStore, overlays: Overlay[]) {
  const { id, pages } = await addDocument(store);
  await store.dispatch(savePageEdits(id, pages[0].id, { ...NO_EDITS, overlays }));
  return id;
}

async function savedImage(handwriting = SLASH) {
  const { phone, store } = await launch();
  return lookAtStored(phone, (await store.dispatch(saveSignature(handwriting))).imageUri);
}

test('a signature’s image is transparent around the ink', async () => {
  expect((await savedImage()).colorAt({ x: 0.1, y: 0.1 })[3]).toBe(0);
});

test('a signature’s image is trimmed to its ink', async () => {
  expect((await savedImage()).boundsOf(isDark)?.w).toBeGreaterThan(0.95);
});

test('a single tap leaves a dot', async () => {
  const { colorAt } = await savedImage({ ...SLASH, strokes: [[{ x: 50, y: 50 }]] });

  expect(isDark(colorAt({ x: 0.5, y: 0.5 }))).toBe(true);
});

test('a signature is still there after a restart', async () => {
  const { phone, store } = await launch();

  const signature = await store.dispatch(saveSignature(SLASH));

  expect(selectSignatures((await phone.launch()).getState())).toEqual([signature]);
});

test('a damaged list of signatures is rebuilt from their images', async () => {
  const { phone, store } = await launch();
  const { createdAt: _lost, ...signature } = await store.dispatch(saveSignature(SLASH));

  phone.disk.values.set(SIGNATURES_KEY, '{"vers');

  expect(selectSignatures((await phone.launch()).getState())).toMatchObject([signature]);
});

test('a lost list of signatures is rebuilt from their images', async () => {
  const { phone, store } = await launch();
  const { id } = await store.dispatch(saveSignature(SLASH));

  phone.disk.values.delete(SIGNATURES_KEY);

  expect(selectSignatures((await phone.launch()).getState())).toMatchObject([{ id }]);
});

test('a signature that cannot be stored leaves no file', async () => {
  const { phone, store } = await launch();
  phone.disk.fillAfter(1);

  await expect(store.dispatch(saveSignature(SLASH))).rejects.toThrow('ENOSPC');

  expect(phone.disk.listFiles()).toEqual([]);
});

test('after a signature is deleted, no image in any document shows it', async () => {
  const { phone, store } = await launch();
  const signature = await addBlueSignature(store);
  await addDocumentWith(store, [SIGNED]);
  await addDocumentWith(store, [SIGNED]);
  async function countBlueImages() {
    const uris = phone.disk.listFiles().map((file) => file.replace('library/', ''));
    const images = await Promise.all(uris.map((uri) => lookAtStored(phone, uri)));
    return images.filter(({ boundsOf }) => boundsOf(isBlue)).length;
  }
  expect(await countBlueImages()).toBe(5);

  await (await phone.launch()).dispatch(deleteSignature(signature));

  expect(await countBlueImages()).toBe(0);
});

test('deleting a signature leaves a page’s text in place', async () => {
  const { store } = await launch();
  const signature = await addBlueSignature(store);
  const id = await addDocumentWith(store, [SIGNED, NOTE]);

  await store.dispatch(deleteSignature(signature));

  expect((await savedPages(store, id))[0].edits.overlays).toEqual([NOTE]);
});

test('a signature that could not be taken off a page stays in the list', async () => {
  const { phone, store } = await launch();
  const signature = await addBlueSignature(store);
  await addDocumentWith(store, [SIGNED]);
  phone.disk.fillAfter(0);

  await expect(store.dispatch(deleteSignature(signature))).rejects.toThrow('ENOSPC');

  expect(selectSignatures(store.getState())).toEqual([signature]);
});
