import fc from 'fast-check';

import { changeDocument } from '../../src/app/documents/changeDocument';
import { deleteDocument } from '../../src/app/documents/deleteDocument';
import { deletePage, movePage, renameDocument } from '../../src/app/documents/organise';
import {
  finishWrites,
  importFromGallery,
  namedFiles,
  openAll,
  photosOfWidths,
} from '../helpers/libraryActions';
import { addDocument, pageText } from '../helpers/testDocuments';
import { TestPhone } from '../helpers/testPhone';

// Each operation is done to the real library and to a model of it: a list of `{ title, pages }`, where a page
// is `{ width, text }`. `n` is a random number, and `at` the index of a random page.
const OPERATIONS = {
  rename: {
    real: ({ store, document, n }) => store.dispatch(renameDocument(document.id, `Week ${n}`)),
    model: ({ document, n }) => [{ ...document, title: `Week ${n}` }],
  },
  addPhoto: {
    real: async ({ phone, store, document, n }) =>
      importFromGallery(phone, store, await photosOfWidths(n), { documentId: document.id }),
    model: ({ document, n }) => [{ ...document, pages: [...document.pages, { width: n }] }],
  },
  moveToFront: {
    real: ({ store, document, at }) => store.dispatch(movePage(document.id, document.pages[at].id, 0)),
    model: ({ document, at }) => [
      { ...document, pages: [document.pages[at], ...document.pages.toSpliced(at, 1)] },
    ],
  },
  deletePage: {
    real: ({ store, document, at }) => store.dispatch(deletePage(document.id, document.pages[at].id)),
    model: ({ document, at }) => [{ ...document, pages: document.pages.toSpliced(at, 1) }],
  },
  setText: {
    real: ({ store, document, at, n }) =>
      store.dispatch(
        changeDocument(document.id, ({ pages, texts }) => (texts[pages[at].id] = pageText(`${n}`))),
      ),
    model: ({ document, at, n }) => [
      { ...document, pages: document.pages.with(at, { ...document.pages[at], text: `${n}` }) },
    ],
  },
  deleteDocument: {
    real: ({ store, document }) => store.dispatch(deleteDocument(document.id)),
    model: () => [],
  },
};

const steps = fc.array(
  fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    n: fc.integer({ min: 20, max: 99 }),
    changesBeforeCrash: fc.nat(8),
  }),
  { minLength: 4, maxLength: 10 },
);

function toModel(documents) {
  return documents.map(({ title, pages, texts }) => ({
    title,
    pages: pages.map(({ id, width }) => ({ width, text: texts[id]?.rawText })),
  }));
}

test('a crash at any write leaves the library as it was before or after the operation', async () => {
  const property = fc.asyncProperty(steps, async (plan) => {
    const phone = new TestPhone();
    let store = await phone.launch();
    let document = await addDocument(store, { photos: await photosOfWidths(11, 12, 13), texts: ['a', 'b'] });

    for (const { operation, n, changesBeforeCrash } of plan) {
      if (!document?.pages.length) return;
      const at = n % document.pages.length;
      const before = toModel([document]);
      const after = OPERATIONS[operation].model({ document: before[0], n, at });

      phone.disk.killAppAfter(changesBeforeCrash);
      await OPERATIONS[operation].real({ phone, store, document, n, at }).catch(() => {});
      const shown = toModel(await openAll(store));
      phone.disk.mend();
      store = await phone.launch();
      await finishWrites(store);
      const documents = await openAll(store);

      expect([before, after]).toContainEqual(shown);
      expect(toModel(documents)).toEqual(shown);
      expect(phone.disk.listFiles().filter((file) => file.startsWith('library'))).toEqual(
        namedFiles(documents),
      );
      [document] = documents;
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: 25 });
});

test('an import that is killed before its first page is saved leaves nothing', async () => {
  const phone = new TestPhone();
  const killed = await phone.launch();
  phone.disk.intercept = ({ kind, target }) =>
    kind === 'write' && target.startsWith('document/') && phone.disk.killApp();
  await importFromGallery(phone, killed, await photosOfWidths(50));
  phone.disk.mend();

  const store = await phone.launch();
  await finishWrites(store);

  expect(await openAll(store)).toEqual([]);
  expect(phone.disk.listFiles().filter((file) => file.startsWith('library'))).toEqual([]);
});
