import { photoNeeding } from '../../../test/helpers/fullPages';
import { TestPhone } from '../../../test/helpers/testPhone';
import { createImagePage } from './imagePages';

async function pageOfSidewaysPhoto(options = {}) {
  const phone = new TestPhone();
  phone.camera.scenes = [await photoNeeding(270)];
  return createImagePage(await phone.createServices(), await phone.camera.takePhoto(), 'pages', options);
}

test('a sideways photo of print arrives upright', async () => {
  const { edits, width, height } = await pageOfSidewaysPhoto();

  expect(edits.rotation).toBe(270);
  expect(height).toBeGreaterThan(width);
});

test('a picture in which no page is looked for is never turned', async () => {
  const { edits } = await pageOfSidewaysPhoto({ shouldFindPage: false });

  expect(edits.rotation).toBe(0);
});
