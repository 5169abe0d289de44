import { strToU8, zipSync } from 'fflate';

import { MANIFEST_NAME, recordNameOf } from '../../src/app/backup/format';
import { backUp, contentsOf, editRecord, freshApp, leaveFree, restore, rezip } from '../helpers/backups';
import { addDocument } from '../helpers/testDocuments';

let sound: Uint8Array;
let documentId: string;

beforeAll(async () => {
  const app = await freshApp();
  // The first to be made is the last in the backup, so the other is restored before it is looked at.
  documentId = (await addDocument(app.store)).id;
  await addDocument(app.store);
  sound = (await backUp(app)).zip;
});

/** The restore is refused for this reason, and the library is unchanged. */
async function expectRefusal(zip: Uint8Array, reason: string, { freeBytes = Infinity } = {}) {
  const app = await freshApp();
  await addDocument(app.store);
  leaveFree(app, freeBytes);
  const before = await contentsOf(app);

  await expect(restore(app, zip)).rejects.toThrow(reason);
  expect(await contentsOf(app)).toEqual(before);
}

test.each([
  ['an empty file', new Uint8Array()],
  ['a file that is no zip', strToU8('%PDF-1.7 '.repeat(20))],
  ['another app’s zip', zipSync({ 'word/document.xml': strToU8('<w/>') })],
])('%s is refused as no backup', (_kind, bytes) => expectRefusal(bytes, 'isn’t a Dogear backup'));

test('a backup inside another zip is refused with the way out', () =>
  expectRefusal(zipSync({ 'Dogear backup.zip': sound }), 'Unpack it'));

test.each([1, 100, 3000])('a backup without its last %i bytes is refused as incomplete', (missing) =>
  expectRefusal(sound.subarray(0, -missing), 'incomplete'),
);

test('a backup from a newer version is refused, whatever else has changed in it', () => {
  const zip = editRecord(sound, MANIFEST_NAME, (manifest) =>
    Object.assign(manifest, { version: 99, documents: {} }),
  );

  return expectRefusal(zip, 'newer version');
});

test('a backup whose manifest cannot be read is refused as damaged', () => {
  const zip = rezip(sound, (files) => ({ ...files, [MANIFEST_NAME]: strToU8('{') }));

  return expectRefusal(zip, 'damaged');
});

test('a backup that would not fit is refused', () =>
  expectRefusal(sound, 'doesn’t fit', { freeBytes: 1000 }));

test.each(['../note', 'documents/../../note', '/note', '..\\note', 'C:\\note'])(
  'a backup with an entry at %s is refused',
  (path) =>
    expectRefusal(
      rezip(sound, (files) => ({ ...files, [path]: strToU8('x') })),
      'outside their folder',
    ),
);

test.each(['../note', 'documents/another/photo.jpg', 'documents/ID/..', 'documents/ID/../../note'])(
  'a backup with a page whose photo is at %s is refused',
  (path) => {
    const zip = editRecord(sound, recordNameOf(documentId), ({ pages }) => {
      pages[0].sourceUri = path.replace('ID', documentId);
    });

    return expectRefusal(zip, 'outside their folder');
  },
);

test('a photo outside its folder is refused although the backup calls it lost', () => {
  const path = 'documents/another/photo.jpg';
  const misplaced = editRecord(sound, recordNameOf(documentId), ({ pages }) => (pages[0].sourceUri = path));
  const zip = editRecord(misplaced, MANIFEST_NAME, ({ documents }) => {
    documents.find(({ id }) => id === documentId).lostFiles = [path];
  });

  return expectRefusal(zip, 'outside their folder');
});

test('a backup with a document whose id is a path is refused', () => {
  const zip = editRecord(sound, MANIFEST_NAME, ({ documents }) => (documents[0].id = '..'));

  return expectRefusal(zip, 'outside their folder');
});

test('a backup with a signature whose id is a path is refused', () => {
  const signature = { id: '../note', imageUri: MANIFEST_NAME, width: 1, height: 1, createdAt: '' };
  const zip = editRecord(sound, MANIFEST_NAME, ({ signatures }) => signatures.push(signature));

  return expectRefusal(zip, 'outside their folder');
});
