import { MAX_PDF_BYTES } from '@dogear/contract';

import { importFromFiles, openAll } from '../../../test/helpers/libraryActions';
import { buildPdf, pageTextsOf } from '../../../test/helpers/pdfs';
import { addDocument } from '../../../test/helpers/testDocuments';
import { TestPhone } from '../../../test/helpers/testPhone';

let phone, store;

beforeEach(async () => {
  phone = new TestPhone();
  store = await phone.launch();
});

function importBytes(bytes: Uint8Array, options = {}) {
  return importFromFiles(phone, store, { name: 'Week 3 – Cells.PDF', bytes }, options);
}

function lockedPdf(userPassword: string) {
  return buildPdf(['Exam answers'], (pdf) => pdf.encrypt({ userPassword, ownerPassword: 'owner' }));
}

function readStored(uri: string) {
  return phone.disk.files.read(phone.disk.files.libraryUri(uri));
}

test('a PDF becomes a document with its name and its pages', async () => {
  await importBytes(await buildPdf(['One', 'Two']));

  expect(await openAll(store)).toMatchObject([
    { title: 'Week 3 – Cells', pages: [{ pdfPageNumber: 1 }, { pdfPageNumber: 2 }] },
  ]);
});

test('a PDF is added after the pages of the open document', async () => {
  const { id } = await addDocument(store);

  await importBytes(await buildPdf(['One']), { documentId: id });

  expect(await openAll(store)).toMatchObject([
    { title: 'Biology', pages: [{ kind: 'image' }, { kind: 'pdf' }] },
  ]);
});

test('a PDF with only an owner password just opens', async () => {
  await importBytes(await lockedPdf(''));

  expect(await openAll(store)).toHaveLength(1);
});

test('a wrong password is asked for again, and the pages then open without one', async () => {
  await importBytes(await lockedPdf('sesame'), { passwords: ['barley', 'sesame'] });

  const [{ pages }] = await openAll(store);
  expect(await pageTextsOf(await readStored(pages[0].sourceUri))).toEqual(['Exam answers']);
});

test('the original is kept byte for byte', async () => {
  const bytes = await lockedPdf('sesame');

  await importBytes(bytes, { passwords: ['sesame'] });

  const [{ pdfs }] = await openAll(store);
  expect(await readStored(pdfs[0].originalUri)).toEqual(bytes);
});

test('the password is not stored', async () => {
  await importBytes(await lockedPdf('sesame'), { passwords: ['sesame'] });

  expect(JSON.stringify([...phone.disk.values])).not.toContain('sesame');
});

test('cancelling the password leaves nothing behind', async () => {
  expect(await importBytes(await lockedPdf('sesame'))).toBeNull();
  expect(phone.disk.listFiles()).toEqual([]);
});

test.each([
  ['a file over 50 MB', async () => new Uint8Array(MAX_PDF_BYTES + 1), 'up to 50 MB'],
  ['a file that is no PDF', async () => new TextEncoder().encode('<html>Sign in</html>'), 'not a PDF'],
  ['half a PDF', async () => (await buildPdf(['One'])).slice(0, 300), 'cut off'],
  ['a PDF of 201 pages', () => buildPdf(Array(201).fill('')), 'A document can hold 200 pages'],
])('%s is refused with its reason and leaves nothing behind', async (_name, makeBytes, reason) => {
  await expect(importBytes(await makeBytes())).rejects.toThrow(reason);

  expect(await openAll(store)).toEqual([]);
  expect(phone.disk.listFiles()).toEqual([]);
});
