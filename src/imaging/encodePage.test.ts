import type { SkImage } from '@shopify/react-native-skia';

import { loadSkia } from '../../dev/node/skia';
import { drawnPhoto } from '../../test/helpers/pictures';
import { encodeJpeg } from './encodePage';
import { decodeImage } from './images';
import { ImageFormat } from './skiaEnums';

const GRAIN = `
  <filter id="grain"><feTurbulence baseFrequency="0.2" seed="1"/></filter>
  <rect width="100" height="100" filter="url(#grain)"/>`;

let image: SkImage;
const bytesAt = (quality: number) => image.encodeToBytes(ImageFormat.JPEG, quality).length;

beforeEach(async () => {
  image = decodeImage(await loadSkia(), (await drawnPhoto(100, 100, GRAIN)).bytes);
});
afterEach(() => image.dispose());

test.each([80, 65, 50])('a budget that just fits quality %d gets that quality', (quality) => {
  const budget = bytesAt(quality);

  expect(encodeJpeg(image, budget).bytes).toHaveLength(budget);
});

test('a budget that nothing fits gets quality 40', () => {
  expect(encodeJpeg(image, 1).bytes).toHaveLength(bytesAt(40));
});

test('qualities that are far over the budget are not tried', () => {
  const encode = jest.spyOn(image, 'encodeToBytes');

  encodeJpeg(image, 1);

  expect(encode.mock.calls.map(([, quality]) => quality)).toEqual([80, 40]);
});
