import { openAll, photosOfWidths, widthsOf } from '../../../test/helpers/libraryActions';
import { addDocument } from '../../../test/helpers/testDocuments';
import { TestPhone } from '../../../test/helpers/testPhone';
import { changeDocument } from './changeDocument';
import { selectCard } from './librarySlice';
import { documentShown, selectDocument } from './openDocumentsSlice';
import { movePage, renameDocument } from './organise';

let phone, store, document;

beforeEach(async () => {
  phone = new TestPhone();
  store = await phone.launch();
  document = await addDocument(store, { photos: await photosOfWidths(10, 20), texts: ['Ten', 'Twenty'] });
  phone.now = new Date('2099-05-01T12:00:00Z');
});

test('two changes made at once are both kept', async () => {
  await Promise.all([
    store.dispatch(renameDocument(document.id, 'Chemistry')),
    store.dispatch(movePage(document.id, document.pages[1].id, 0)),
  ]);

  const [saved] = await openAll(await phone.launch());
  expect([saved.title, widthsOf(saved)]).toEqual(['Chemistry', [20, 10]]);
});

test('a page keeps its text when it is moved', async () => {
  await store.dispatch(movePage(document.id, document.pages[1].id, 0));

  const [saved] = await openAll(await phone.launch());
  expect(saved.texts).toEqual(document.texts);
});

test('an edit shows on the card with its date', async () => {
  await store.dispatch(renameDocument(document.id, 'Chemistry'));

  expect(selectCard(store.getState(), document.id)).toMatchObject({
    title: 'Chemistry',
    updatedAt: '2099-05-01T12:00:00.000Z',
  });
});

test('a change that is no edit leaves the date alone', async () => {
  const exam = { day: '2099-06-01', setAt: document.createdAt };

  const saved = await store.dispatch(
    changeDocument(document.id, (draft) => (draft.exam = exam), { isEdit: false }),
  );

  expect(saved).toEqual({ ...document, exam });
});

test('a rename writes none of the pages or their text', async () => {
  const written = [];
  phone.disk.intercept = ({ kind, target }) =>
    kind === 'write' && target.includes(document.id) && written.push(target);

  await store.dispatch(renameDocument(document.id, 'Chemistry'));

  expect(written).toEqual([`document/${document.id}`]);
});

test('a document that has not been used for a while leaves the store', async () => {
  for (let count = 0; count < 4; count++) await addDocument(store, { pageCount: 0 });

  expect(selectDocument(store.getState(), document.id)).toBeUndefined();
});

test('a document that is on screen stays in the store', async () => {
  store.dispatch(documentShown(document.id));

  for (let count = 0; count < 4; count++) await addDocument(store, { pageCount: 0 });

  expect(selectDocument(store.getState(), document.id)).toEqual(document);
});
