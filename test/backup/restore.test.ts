import { strToU8 } from 'fflate';

import { changeDocument } from '../../src/app/documents/changeDocument';
import { deleteDocument } from '../../src/app/documents/deleteDocument';
import { filesOf } from '../../src/app/documents/documentFiles';
import { openDocument } from '../../src/app/documents/openDocument';
import { deletePage, renameDocument } from '../../src/app/documents/organise';
import { headKey } from '../../src/app/documents/storage/keys';
import { deleteAllData } from '../../src/app/settings/deleteAllData';
import { settingsChanged } from '../../src/app/settings/settingsSlice';
import { addSignature } from '../../src/app/signatures/saveSignature';
import { backUp, contentsOf, freshApp, restore, rezip, type RunningApp } from '../helpers/backups';
import { importFromFiles } from '../helpers/libraryActions';
import { buildPdf } from '../helpers/pdfs';
import { addDocument } from '../helpers/testDocuments';
import { plainPhoto } from '../helpers/testPhotos';

const EXAM = { day: '2030-06-14', setAt: '2030-01-07T10:00:00.000Z' };

/** "Biology" has a photo, its text and a PDF. There is also "History", a signature and a setting. */
async function appInUse() {
  const app = await freshApp();
  const { phone, store } = app;
  const { id } = await addDocument(store, { title: 'Biology', texts: ['कोशिका والخلية 🧬'] });
  const cells = { name: 'Cells.pdf', bytes: await buildPdf(['Cells']) };
  await importFromFiles(phone, store, cells, { documentId: id });
  await addDocument(store, { title: 'History', photos: [await plainPhoto({ color: 'red' })], exam: EXAM });
  await store.dispatch(
    addSignature({ id: 'mine', width: 3, height: 1, createdAt: EXAM.setAt }, strToU8('png')),
  );
  store.dispatch(settingsChanged({ defaultLanguage: 'fr', paper: 'letter' }));
  return { ...app, id };
}

/** A second phone that has "Biology" as it was, and a backup in which it has become "Cells". */
async function phoneBehindBackup() {
  const [first, second] = [await appInUse(), await freshApp()];
  await restore(second, (await backUp(first)).zip);
  await first.store.dispatch(renameDocument(first.id, 'Cells'));
  return { app: second, id: first.id, zip: (await backUp(first)).zip };
}

/** Only one write fails, since undoing a restore frees space again. */
function failWrite({ phone }: RunningApp, writesBefore: number) {
  phone.disk.intercept = ({ kind }) => {
    if (kind === 'write' && writesBefore-- === 0) throw new Error('ENOSPC');
  };
}

function titlesOn({ store }: RunningApp) {
  return store
    .getState()
    .library.map(({ title }) => title)
    .sort();
}

test('backup, Delete all data and restore give the same records and byte-identical files', async () => {
  const app = await appInUse();
  const before = await contentsOf(app);
  const { zip } = await backUp(app);
  await app.store.dispatch(deleteAllData());

  expect(await restore(app, zip)).toMatchObject({ addedCount: 2 });
  expect(await contentsOf(app)).toEqual(before);
});

test.each([
  ['macOS', (name: string) => [`Backup/${name}`, `__MACOSX/Backup/._${name}`]],
  ['Windows', (name: string) => [`Backup/${name}`.replaceAll('/', '\\')]],
])('a backup that was unpacked and zipped again on %s restores the same', async (_system, namesOf) => {
  const [first, second] = [await appInUse(), await freshApp()];
  const zip = rezip((await backUp(first)).zip, (files) =>
    Object.fromEntries(
      Object.keys(files).flatMap((name) => namesOf(name).map((path) => [path, files[name]])),
    ),
  );

  await restore(second, zip);

  expect(await contentsOf(second)).toEqual(await contentsOf(first));
});

test('a restore adds to the documents that are there', async () => {
  const [first, second] = [await appInUse(), await freshApp()];
  await addDocument(second.store, { title: 'Maths' });

  await restore(second, (await backUp(first)).zip);

  expect(titlesOn(second)).toEqual(['Biology', 'History', 'Maths']);
});

test('a document that was edited after the backup stays as it is', async () => {
  const app = await appInUse();
  const { zip } = await backUp(app);
  await app.store.dispatch(renameDocument(app.id, 'Cells'));

  expect(await restore(app, zip)).toMatchObject({ addedCount: 0, keptCount: 2 });
  expect(titlesOn(app)).toEqual(['Cells', 'History']);
});

test('a page that was deleted after the backup comes back in a copy of its document', async () => {
  const app = await appInUse();
  const { zip } = await backUp(app);
  const { pages } = await app.store.dispatch(openDocument(app.id));
  await app.store.dispatch(deletePage(app.id, pages[0].id));

  await restore(app, zip);

  expect(titlesOn(app)).toEqual(['Biology', 'Biology (restored)', 'History']);
});

test('studying after the backup is kept, although it is no edit', async () => {
  const app = await appInUse();
  const { zip } = await backUp(app);
  await app.store.dispatch(changeDocument(app.id, (draft) => (draft.exam = EXAM), { isEdit: false }));
  const before = await contentsOf(app);

  await restore(app, zip);

  expect(await contentsOf(app)).toEqual(before);
});

test('a setting that was chosen on this phone stays', async () => {
  const [first, second] = [await appInUse(), await freshApp()];
  second.store.dispatch(settingsChanged({ defaultLanguage: 'hi' }));

  await restore(second, (await backUp(first)).zip);

  expect(second.store.getState().settings).toMatchObject({ defaultLanguage: 'hi', paper: 'letter' });
});

test('a newer version in the backup is added next to the older one', async () => {
  const { app, zip } = await phoneBehindBackup();

  expect(await restore(app, zip)).toMatchObject({ addedCount: 1, copyCount: 1 });
  expect(titlesOn(app)).toEqual(['Biology', 'Cells (restored)', 'History']);
});

test('restoring twice adds that version once', async () => {
  const { app, zip } = await phoneBehindBackup();
  await restore(app, zip);

  expect(await restore(app, zip)).toMatchObject({ addedCount: 0 });
});

test('that version keeps its files when the older one is deleted', async () => {
  const { app, id, zip } = await phoneBehindBackup();
  await restore(app, zip);

  await app.store.dispatch(deleteDocument(id));

  const { documents, files } = await contentsOf(app);
  const namedFiles = documents.flatMap((document) => [...filesOf(document)]);
  expect(files.map(([path]) => path)).toEqual(expect.arrayContaining(namedFiles));
});

test('a document that is damaged on the phone comes back from the backup', async () => {
  const app = await appInUse();
  const { zip } = await backUp(app);
  app.phone.disk.values.set(headKey(app.id), '{');

  await restore(app, zip);

  expect(titlesOn(app)).toContain('Biology (restored)');
});

test('a document that is damaged in the backup is named, and the others are restored', async () => {
  const zip = Buffer.from((await backUp(await appInUse())).zip);
  zip[zip.indexOf('%PDF') + 20] ^= 1;

  expect(await restore(await freshApp(), zip)).toMatchObject({ addedCount: 1, damagedTitles: ['Biology'] });
});

test('a signature that is damaged in the backup does not cost the documents', async () => {
  const zip = rezip(
    (await backUp(await appInUse())).zip,
    ({ 'signatures/mine.png': _lost, ...rest }) => rest,
  );

  expect(await restore(await freshApp(), zip)).toMatchObject({ addedCount: 2, damagedSignatureCount: 1 });
});

test('a signature whose image is lost does not stop a backup', async () => {
  const app = await appInUse();
  const { files } = app.phone.disk;
  await files.remove(files.libraryUri('signatures/mine.png'));

  expect(await backUp(app)).toMatchObject({ documentCount: 2 });
});

test('a cancelled restore leaves the library as it was', async () => {
  const { zip } = await backUp(await appInUse());
  const app = await freshApp();
  const before = await contentsOf(app);
  const controller = new AbortController();
  app.store.subscribe(() => titlesOn(app).length > 0 && controller.abort());

  await expect(restore(app, zip, { signal: controller.signal })).rejects.toThrow();
  expect(await contentsOf(app)).toEqual(before);
});

test('a failure at any write of a restore leaves the library as it was', async () => {
  const { zip } = await backUp(await appInUse());
  const app = await freshApp();
  const before = await contentsOf(app);

  for (let writeCount = 0; titlesOn(app).length === 0; writeCount++) {
    failWrite(app, writeCount);
    await restore(app, zip).catch(async () => expect(await contentsOf(app)).toEqual(before));
  }

  expect(titlesOn(app)).toEqual(['Biology', 'History']);
});

test.each([2, 6, 12, 18, 24])(
  'a restore that is killed at change %i is completed by the next',
  async (count) => {
    const [first, second] = [await appInUse(), await freshApp()];
    const { zip } = await backUp(first);
    second.phone.disk.killAppAfter(count);
    await expect(restore(second, zip)).rejects.toThrow('killed');
    second.phone.disk.mend();
    second.store = await second.phone.launch();

    await restore(second, zip);

    expect(await contentsOf(second)).toEqual(await contentsOf(first));
  },
);
