import { savedPages } from '../../../test/helpers/editing';
import { namedFiles, openAll } from '../../../test/helpers/libraryActions';
import { addDocument } from '../../../test/helpers/testDocuments';
import { TestPhone } from '../../../test/helpers/testPhone';
import { NO_EDITS } from '../../imaging/edits';
import { scaleQuad, WHOLE_QUAD } from '../../imaging/perspective';
import { deletePage } from '../documents/organise';
import { applyLookToAllPages, savePageEdits, turnPage, undoStraightening } from './pageChanges';

const GREY = { filter: 'grayscale', brightness: 10 } as const;

async function launchWithPages(pageCount: number) {
  const phone = new TestPhone();
  const store = await phone.launch();
  const { id, pages } = await addDocument(store, { pageCount });
  return { phone, store, id, first: pages[0] };
}

test('saving replaces the old image and thumbnail', async () => {
  const { phone, store, id, first } = await launchWithPages(1);
  const filesBefore = phone.disk.listFiles();

  await store.dispatch(savePageEdits(id, first.id, { ...NO_EDITS, ...GREY }));

  expect(phone.disk.listFiles()).toHaveLength(3);
  expect(phone.disk.listFiles().filter((file) => filesBefore.includes(file))).toEqual([
    `library/${first.sourceUri}`,
  ]);
});

test('saving an unchanged page needs no free space', async () => {
  const { phone, store, id, first } = await launchWithPages(1);
  phone.disk.fillAfter(0);

  await expect(store.dispatch(savePageEdits(id, first.id, NO_EDITS))).resolves.toBeUndefined();
});

test.each([0, 1, 2, 3])(
  'storage that fills after %d writes keeps the old page and no new file',
  async (writes) => {
    const { phone, store, id, first } = await launchWithPages(1);
    const filesBefore = phone.disk.listFiles();
    phone.disk.fillAfter(writes);

    await expect(store.dispatch(turnPage(id, first.id, 90))).rejects.toThrow();

    expect(phone.disk.listFiles()).toEqual(filesBefore);
    expect(await savedPages(await phone.launch(), id)).toEqual([first]);
  },
);

test('two changes to a page at once are both kept', async () => {
  const { store, id, first } = await launchWithPages(1);

  await Promise.all([
    store.dispatch(turnPage(id, first.id, 90)),
    store.dispatch(applyLookToAllPages(id, GREY)),
  ]);

  expect((await savedPages(store, id))[0].edits).toMatchObject({ rotation: 90, ...GREY });
});

test.each([
  ['its photo is read', 'read', '.source.'],
  ['its new image is written', 'write', '.page.'],
])('a page that is deleted just before %s does not come back', async (_moment, operation, role) => {
  const { phone, store, id, first } = await launchWithPages(2);
  phone.disk.intercept = ({ kind, target }) =>
    kind === operation && target.includes(role) && store.dispatch(deletePage(id, first.id));

  await store.dispatch(savePageEdits(id, first.id, { ...NO_EDITS, ...GREY }));

  expect(await savedPages(store, id)).toHaveLength(1);
  expect(phone.disk.listFiles()).toEqual(namedFiles(await openAll(store)));
});

test('Apply to all pages copies only the filter and brightness', async () => {
  const { store, id } = await launchWithPages(2);
  const edits = { ...NO_EDITS, ...GREY, rotation: 90 };

  await store.dispatch(applyLookToAllPages(id, edits));

  expect((await savedPages(store, id))[1].edits).toEqual({ ...NO_EDITS, ...GREY });
});

test('Apply to all pages counts only the pages that it changes', async () => {
  const { store, id, first } = await launchWithPages(3);
  await store.dispatch(savePageEdits(id, first.id, { ...NO_EDITS, ...GREY }));
  const onProgress = jest.fn();

  await store.dispatch(applyLookToAllPages(id, GREY, { onProgress }));

  expect(onProgress.mock.calls.flat()).toEqual([
    { done: 0, total: 2 },
    { done: 1, total: 2 },
  ]);
});

test('Cancel stops after the page that is under way', async () => {
  const { store, id } = await launchWithPages(2);
  const controller = new AbortController();

  await store.dispatch(
    applyLookToAllPages(id, GREY, { signal: controller.signal, onProgress: () => controller.abort() }),
  );

  expect((await savedPages(store, id)).map(({ edits }) => edits.filter)).toEqual(['grayscale', 'original']);
});

test('undoing straightening gives the whole photo back', async () => {
  const { store, id, first } = await launchWithPages(1);
  const corners = scaleQuad(WHOLE_QUAD, { width: 0.5, height: 0.5 });
  await store.dispatch(savePageEdits(id, first.id, { ...NO_EDITS, corners }));

  await store.dispatch(undoStraightening(id));

  expect(await savedPages(store, id)).toMatchObject([{ edits: NO_EDITS, width: first.width }]);
});
