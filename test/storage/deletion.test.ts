import { deleteDocument } from '../../src/app/documents/deleteDocument';
import { cacheFolderOf, keptPdfFolderOf } from '../../src/app/documents/documentFiles';
import { DocumentGoneError } from '../../src/app/documents/openDocument';
import { deletePage, renameDocument } from '../../src/app/documents/organise';
import { selectShots } from '../../src/app/scan/scanSlice';
import { deleteAllData } from '../../src/app/settings/deleteAllData';
import { DEFAULT_SETTINGS, selectSettings, settingsChanged } from '../../src/app/settings/settingsSlice';
import { extractText } from '../../src/app/text/extractText';
import {
  finishShots,
  finishWrites,
  importFromFiles,
  namedFiles,
  openAll,
  takeShots,
} from '../helpers/libraryActions';
import { buildPdf } from '../helpers/pdfs';
import { addDocument } from '../helpers/testDocuments';
import { TestPhone } from '../helpers/testPhone';

async function exportedDocument() {
  const phone = new TestPhone();
  const store = await phone.launch();
  const document = await addDocument(store, { texts: ['Mitosis', 'Meiosis'] });
  const { files } = phone.disk;
  await files.write(files.libraryUri(`${keptPdfFolderOf(document.id)}/Biology.pdf`), new Uint8Array(1));
  await files.write(files.cacheUri(`${cacheFolderOf(document.id)}/Biology pack.pdf`), new Uint8Array(1));

  async function allThatIsStored() {
    await finishWrites(store);
    return JSON.stringify([...phone.disk.values]);
  }
  return { phone, store, document, allThatIsStored };
}

function killAtRemovalOfDocuments({ disk }) {
  disk.intercept = ({ kind, target }) => kind === 'remove' && target.includes('/documents') && disk.killApp();
}

test('a deleted document leaves no key and no file', async () => {
  const { phone, store, document, allThatIsStored } = await exportedDocument();

  await store.dispatch(deleteDocument(document.id));

  expect(await allThatIsStored()).not.toContain(document.id);
  expect(phone.disk.listFiles()).toEqual([]);
});

test('a change that arrives after a deletion does not bring the document back', async () => {
  const { store, document } = await exportedDocument();
  await store.dispatch(deleteDocument(document.id));

  await expect(store.dispatch(renameDocument(document.id, 'Late'))).rejects.toThrow(DocumentGoneError);
});

test('a PDF that is deleted while it is being read does not come back as a damaged document', async () => {
  const phone = new TestPhone();
  const store = await phone.launch();
  const id = await importFromFiles(phone, store, { name: 'Notes.pdf', bytes: await buildPdf(['One']) });
  const uploadRemoved = new Promise((resolve) => {
    phone.disk.intercept = ({ kind, target }) => {
      if (!target.endsWith('.upload')) return;
      if (kind === 'write') return store.dispatch(deleteDocument(id));
      if (kind === 'remove') resolve(phone.disk.files.remove(target));
    };
  });

  await Promise.all([store.dispatch(extractText(id)), uploadRemoved]);

  expect(await openAll(await phone.launch())).toEqual([]);
});

test('a deleted document leaves no pages behind from an export that was killed', async () => {
  const { phone, document } = await exportedDocument();
  const { files } = phone.disk;
  await files.write(files.cacheUri('Print/pages.pdf'), new Uint8Array(1));
  const store = await phone.launch();

  await store.dispatch(deleteDocument(document.id));

  expect(phone.disk.listFiles()).toEqual([]);
});

test('a deleted page leaves neither its files nor an export that shows it', async () => {
  const { phone, store, document } = await exportedDocument();

  const saved = await store.dispatch(deletePage(document.id, document.pages[0].id));

  expect(phone.disk.listFiles()).toEqual(namedFiles([saved]));
});

test('a deleted page leaves none of its text', async () => {
  const { store, document, allThatIsStored } = await exportedDocument();

  await store.dispatch(deletePage(document.id, document.pages[0].id));

  expect(await allThatIsStored()).not.toMatch(/mitosis/i);
});

test.each([
  ['stays while one of its pages does', ['One', 'Two'], 1],
  ['goes with its last page', ['One'], 0],
])('an imported PDF %s', async (_name, pageTexts, fileCount) => {
  const phone = new TestPhone();
  const store = await phone.launch();
  await importFromFiles(phone, store, { name: 'Notes.pdf', bytes: await buildPdf(pageTexts) });
  const [{ id, pages }] = await openAll(store);

  await store.dispatch(deletePage(id, pages[0].id));

  expect(phone.disk.listFiles()).toHaveLength(fileCount);
});

test('Delete all data empties the library, the caches and the exports', async () => {
  const { phone, store, document, allThatIsStored } = await exportedDocument();
  await phone.camera.takePhoto();

  await store.dispatch(deleteAllData());

  expect(phone.disk.listFiles()).toEqual([]);
  expect(await allThatIsStored()).not.toContain(document.id);
});

test('Delete all data waits for a shot that is still being drawn', async () => {
  const phone = new TestPhone();
  const store = await phone.launch();
  await takeShots(phone, store, 1);

  await store.dispatch(deleteAllData());
  const touchedFiles: string[] = [];
  phone.disk.intercept = ({ target }) => target.startsWith('file:') && touchedFiles.push(target);
  await finishShots(store);

  expect(touchedFiles).toEqual([]);
});

test('Delete all data resets the settings', async () => {
  const { store } = await exportedDocument();
  store.dispatch(settingsChanged({ defaultSummaryLength: 'short' }));

  await store.dispatch(deleteAllData());

  expect(selectSettings(store.getState())).toMatchObject(DEFAULT_SETTINGS);
});

test.each([
  ['a deletion', (id) => deleteDocument(id)],
  ['Delete all data', () => deleteAllData()],
])('the next launch finishes %s that was killed among the files', async (_name, deletion) => {
  const { phone, store, document } = await exportedDocument();
  killAtRemovalOfDocuments(phone);
  await store.dispatch(deletion(document.id)).catch(() => {});
  phone.disk.mend();

  await finishWrites(await phone.launch());

  expect(phone.disk.listFiles()).toEqual([]);
});

test('a scan is not offered back after Delete all data was killed among the files', async () => {
  const { phone, store } = await exportedDocument();
  await takeShots(phone, store, 1);
  killAtRemovalOfDocuments(phone);
  await expect(store.dispatch(deleteAllData())).rejects.toThrow('killed');
  phone.disk.mend();

  expect(selectShots((await phone.launch()).getState())).toEqual([]);
});
