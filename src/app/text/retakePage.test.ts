import { namedFiles, photosOfWidths, widthsOf } from '../../../test/helpers/libraryActions';
import { launchWithDocument } from '../../../test/helpers/textDocument';
import { retakePage } from './retakePage';

let app;

beforeEach(async () => {
  app = await launchWithDocument({ photos: await photosOfWidths(10, 20), texts: ['Blurred', 'Sharp'] });
  app.phone.camera.scenes = await photosOfWidths(50);
  app.phone.setOnline(false);
});

async function retakeFirstPage() {
  await app.store.dispatch(retakePage(app.id, app.pages[0].id, await app.phone.camera.takePhoto()));
}

test('the new photo takes the page’s place', async () => {
  await retakeFirstPage();

  expect(widthsOf(app.document())).toEqual([50, 20]);
});

test('the old photo’s text goes with it', async () => {
  await retakeFirstPage();

  expect(Object.values(app.document().texts)).toMatchObject([{ rawText: 'Sharp' }]);
});

test('a photo that cannot be saved leaves the old page and its files', async () => {
  app.phone.disk.fillAfter(3);

  await expect(retakeFirstPage()).rejects.toThrow('ENOSPC');

  expect(app.document().pages).toEqual(app.pages);
  expect(app.phone.disk.listFiles()).toEqual(expect.arrayContaining(namedFiles([app.document()])));
});
