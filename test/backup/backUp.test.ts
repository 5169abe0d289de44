import { unzipSync } from 'fflate';

import { MANIFEST_NAME } from '../../src/app/backup/format';
import { deletePage } from '../../src/app/documents/organise';
import { headKey } from '../../src/app/documents/storage/keys';
import { backUp, editRecord, freshApp, leaveFree, restore, type RunningApp } from '../helpers/backups';
import { addDocument } from '../helpers/testDocuments';

function zipsOn({ phone }: RunningApp) {
  return phone.disk.listFiles().filter((path) => path.endsWith('.zip'));
}

test('any zip tool finds the photos in a backup', async () => {
  const app = await freshApp();
  const [{ sourceUri }] = (await addDocument(app.store)).pages;
  const { files } = app.phone.disk;

  const { zip } = await backUp(app);

  expect(unzipSync(zip)[sourceUri]).toEqual(await files.read(files.libraryUri(sourceUri)));
});

test('a document with a damaged record is named, and the others are backed up', async () => {
  const app = await freshApp();
  await addDocument(app.store);
  const damaged = await addDocument(app.store, { title: 'History' });
  app.phone.disk.values.set(headKey(damaged.id), '{');

  expect(await backUp(app)).toMatchObject({ documentCount: 1, damagedTitles: ['History'] });
});

async function libraryThatHasLostAFile() {
  const app = await freshApp();
  const { files } = app.phone.disk;
  const { pages } = await addDocument(app.store, { pageCount: 2 });
  await files.remove(files.libraryUri(pages[0].sourceUri));
  return app;
}

test('a document that has lost a file is backed up with all the others', async () => {
  const app = await libraryThatHasLostAFile();
  const remainingFiles = app.phone.disk.listFiles();
  const newPhone = await freshApp();

  await restore(newPhone, (await backUp(app)).zip);

  expect(newPhone.phone.disk.listFiles()).toEqual(expect.arrayContaining(remainingFiles));
});

test('a document that has lost a file is named', async () => {
  expect(await backUp(await libraryThatHasLostAFile())).toMatchObject({ incompleteTitles: ['Biology'] });
});

test('a backup that lacks the same file as the library adds no copy', async () => {
  const app = await libraryThatHasLostAFile();

  expect(await restore(app, (await backUp(app)).zip)).toMatchObject({ addedCount: 0 });
});

test('a backup that has no list of lost files is restored', async () => {
  const app = await freshApp();
  await addDocument(app.store);
  const zip = editRecord(
    (await backUp(app)).zip,
    MANIFEST_NAME,
    ({ documents }) => delete documents[0].lostFiles,
  );

  expect(await restore(await freshApp(), zip)).toMatchObject({ addedCount: 1 });
});

test('a page that is deleted during a backup does not spoil it', async () => {
  const app = await freshApp();
  const { id, pages } = await addDocument(app.store, { pageCount: 2 });
  let deletion: Promise<unknown> | undefined;

  const { zip } = await backUp(app, {
    onProgress: () => (deletion ??= app.store.dispatch(deletePage(id, pages[1].id))),
  });
  await deletion;

  expect(await restore(await freshApp(), zip)).toMatchObject({ addedCount: 1 });
});

test('progress is reported before a large file has been copied whole', async () => {
  const app = await freshApp();
  const { files } = app.phone.disk;
  const photoUri = files.libraryUri((await addDocument(app.store)).pages[0].sourceUri);
  await files.remove(photoUri);
  await files.write(photoUri, new Uint8Array(5_000_000));
  const onProgress = jest.fn();

  await backUp(app, { onProgress });

  expect(onProgress.mock.calls[0][0].doneBytes).toBeLessThan(5_000_000);
});

test('a backup that would not fit says how much to free', async () => {
  const app = await freshApp();
  await addDocument(app.store);
  leaveFree(app, 5_000_000);

  await expect(backUp(app)).rejects.toThrow('Free 15 MB');
});

test('a backup that fills the storage leaves no file', async () => {
  const app = await freshApp();
  await addDocument(app.store);
  app.phone.disk.fillAfter(4);

  await expect(backUp(app)).rejects.toThrow('no space left');
  expect(zipsOn(app)).toEqual([]);
});

test('a cancelled backup leaves no file', async () => {
  const app = await freshApp();
  await addDocument(app.store);
  const controller = new AbortController();

  await expect(
    backUp(app, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow();
  expect(zipsOn(app)).toEqual([]);
});

test('the cache holds only the latest backup', async () => {
  const app = await freshApp();
  await backUp(app);
  app.phone.now = new Date(2030, 5, 14);

  await backUp(app);

  expect(zipsOn(app)).toEqual([expect.stringContaining('Dogear backup 2030-06-14.zip')]);
});
