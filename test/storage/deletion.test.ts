import { openStore } from '../../src/app/core/openStore';
import { deleteDocument } from '../../src/app/documents/deleteDocument';
import { cacheFolderOf, keptPdfFolderOf } from '../../src/app/documents/documentFiles';
import { DocumentGoneError } from '../../src/app/documents/openDocument';
import { deletePage, renameDocument } from '../../src/app/documents/organise';
import { deleteAllData } from '../../src/app/settings/deleteAllData';
import { DEFAULT_SETTINGS, selectSettings, settingsChanged } from '../../src/app/settings/settingsSlice';
import { importFromFiles, namedFiles, openAll } from '../helpers/libraryActions';
import { buildPdf } from '../helpers/pdfs';
import { addDocument } from '../helpers/testDocuments';
import { TestPhone } from '../helpers/testPhone';

async function exportedDocument() {
  const phone = new TestPhone();
  const { store, close } = await openStore(await phone.createServices());
  const document = await addDocument(store, { texts: ['Mitosis', 'Meiosis'] });
  const { files } = phone.disk;
  await files.write(files.libraryUri(`${keptPdfFolderOf(document.id)}/Biology.pdf`), new Uint8Array(1));
  await files.write(files.cacheUri(`${cacheFolderOf(document.id)}/Biology pack.pdf`), new Uint8Array(1));

  async function allThatIsStored() {
    await close();
    return JSON.stringify([...phone.disk.values]);
  }
  return { phone, store, document, allThatIsStored };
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

test('an imported PDF stays until its last page is deleted', async () => {
  const phone = new TestPhone();
  const store = await phone.launch();
  await importFromFiles(phone, store, { name: 'Notes.pdf', bytes: await buildPdf(['One', 'Two']) });
  const [{ id, pages }] = await openAll(store);

  await store.dispatch(deletePage(id, pages[0].id));
  expect(phone.disk.listFiles()).toHaveLength(1);

  await store.dispatch(deletePage(id, pages[1].id));
  expect(phone.disk.listFiles()).toEqual([]);
});

test('Delete all data empties the library, the caches and the exports', async () => {
  const { phone, store, document, allThatIsStored } = await exportedDocument();
  await phone.camera.takePhoto();

  await store.dispatch(deleteAllData());

  expect(phone.disk.listFiles()).toEqual([]);
  expect(await allThatIsStored()).not.toContain(document.id);
});

test('Delete all data resets the settings', async () => {
  const { store } = await exportedDocument();
  store.dispatch(settingsChanged({ defaultSummaryLength: 'short' }));

  await store.dispatch(deleteAllData());

  expect(selectSettings(store.getState())).toMatchObject(DEFAULT_SETTINGS);
});
