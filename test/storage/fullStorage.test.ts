import { deleteDocument } from '../../src/app/documents/deleteDocument';
import { movePage, renameDocument } from '../../src/app/documents/organise';
import { finishScan } from '../../src/app/scan/finishScan';
import { selectShots } from '../../src/app/scan/scanSlice';
import { ExplainedError, explain, STORAGE_FULL_MESSAGE } from '../../src/lib/errors';
import {
  importFromFiles,
  importFromGallery,
  openAll,
  photosOfWidths,
  takeShots,
} from '../helpers/libraryActions';
import { buildPdf } from '../helpers/pdfs';
import { addDocument } from '../helpers/testDocuments';
import { TestPhone } from '../helpers/testPhone';
import { plainPhoto } from '../helpers/testPhotos';

async function importPhoto(phone, store, documentId) {
  const { stopReason } = await importFromGallery(phone, store, await photosOfWidths(50), { documentId });
  if (stopReason) throw new ExplainedError(stopReason);
}

async function importLecture(phone, store, documentId) {
  await importFromFiles(
    phone,
    store,
    { name: 'Lecture.pdf', bytes: await buildPdf(['One']) },
    { documentId },
  );
}

const OPERATIONS = {
  'importing a photo as a new document': (phone, store) => importPhoto(phone, store, null),
  'importing a photo into a document': (phone, store, { id }) => importPhoto(phone, store, id),
  'importing a PDF as a new document': (phone, store) => importLecture(phone, store, null),
  'importing a PDF into a document': (phone, store, { id }) => importLecture(phone, store, id),
  'a reorder': (_phone, store, { id, pages }) => store.dispatch(movePage(id, pages[1].id, 0)),
  'a rename': (_phone, store, { id }) => store.dispatch(renameDocument(id, 'Chemistry')),
};

async function stateOf(phone, store) {
  const records = [...phone.disk.values].filter(([key]) => key !== 'persisted');
  return { documents: await openAll(store), records: records.sort(), files: phone.disk.listFiles() };
}

test.each(Object.entries(OPERATIONS))(
  'full storage at any write of %s gives a message and the last saved state',
  async (_name, operate) => {
    const phone = new TestPhone();
    const store = await phone.launch();
    const document = await addDocument(store, { texts: ['First', 'Second'] });
    const saved = await stateOf(phone, store);

    let failedWrite = 0;
    for (; ; failedWrite++) {
      phone.disk.fillAfter(failedWrite);
      const message = await operate(phone, store, document).then(() => null, explain);
      if (message === null) break;

      expect(message).toBe(STORAGE_FULL_MESSAGE);
      expect(await stateOf(phone, store)).toEqual(saved);
    }
    expect(failedWrite).toBeGreaterThan(0);
  },
);

test('a scan that cannot be saved stays in the tray', async () => {
  const phone = new TestPhone();
  const store = await phone.launch();
  await takeShots(phone, store, 2);
  phone.disk.fillAfter(0);

  await expect(store.dispatch(finishScan(null)).catch(explain)).resolves.toBe(STORAGE_FULL_MESSAGE);

  expect(selectShots(store.getState())).toHaveLength(2);
});

test('a document can be deleted while storage is full', async () => {
  const phone = new TestPhone();
  const store = await phone.launch();
  const { id } = await addDocument(store);
  phone.disk.fillAfter(0);

  await store.dispatch(deleteDocument(id));

  expect(phone.disk.listFiles()).toEqual([]);
});

test('the library opens while storage is full', async () => {
  const phone = new TestPhone();
  const document = await addDocument(await phone.launch());
  phone.disk.fillAfter(0);

  expect(await openAll(await phone.launch())).toEqual([document]);
});

test('a head that an iPhone refuses but remembers is put back', async () => {
  const phone = new TestPhone();
  const document = await addDocument(await phone.launch(), { pageCount: 2 });
  const store = await phone.launch();
  store.dispatch((_dispatch, _getState, { storage }) => {
    storage.setItem = async (key, value) => {
      phone.disk.values.set(key, value);
      throw new Error('Failed to write value.');
    };
  });

  await expect(store.dispatch(movePage(document.id, document.pages[1].id, 0))).rejects.toThrow();

  expect(await openAll(await phone.launch())).toEqual([document]);
});

test('a document is deleted although a full iPhone cannot save its list of keys', async () => {
  const phone = new TestPhone();
  const store = await phone.launch();
  const { id } = await addDocument(store);
  phone.disk.intercept = ({ kind, target }) => {
    const hasChanged = kind === 'write' || (kind === 'remove' && phone.disk.values.delete(target));
    if (hasChanged) throw new Error('Failed to write manifest file.');
  };

  await store.dispatch(deleteDocument(id));

  expect(phone.disk.listFiles()).toEqual([]);
});

test('a photo whose page is cut short by a full Android phone is not called unreadable', async () => {
  const phone = new TestPhone();
  const store = await phone.launch();
  phone.disk.intercept = ({ kind, target }) => {
    if (kind === 'write' && target.endsWith('.page.jpg')) throw new ExplainedError(STORAGE_FULL_MESSAGE);
  };

  const result = await importFromGallery(phone, store, await photosOfWidths(50));

  expect(result).toMatchObject({ unreadableNames: [], stopReason: STORAGE_FULL_MESSAGE });
});

test('half a photo, which is all that a full Android phone could convert, does not become a page', async () => {
  const phone = new TestPhone();
  const photo = await plainPhoto({ width: 400, height: 400 });
  phone.overrides.photoConverter = {
    async convert() {
      const uri = phone.disk.files.cacheUri('converted.jpg');
      await phone.disk.files.write(uri, photo.bytes.subarray(0, photo.bytes.length / 2));
      return { uri, width: 400, height: 400 };
    },
  };

  const result = await importFromGallery(phone, await phone.launch(), [photo]);

  expect(result).toMatchObject({ addedCount: 0, stopReason: STORAGE_FULL_MESSAGE });
});
