import sharp from 'sharp';

import { isDark, isWhite, lookAt } from '../../test/helpers/pictures';
import { TestPhone } from '../../test/helpers/testPhone';
import { plainPhoto } from '../../test/helpers/testPhotos';
import { storePhoto } from './storePhoto';

const leftHalfInked = () =>
  sharp(Buffer.from('<svg width="40" height="20"><rect width="20" height="20"/></svg>'));

/** The picked file is called a JPEG whatever it holds. */
async function pick(bytes: Uint8Array) {
  const phone = new TestPhone();
  const tools = await phone.createServices();
  const [from, to] = [tools.files.cacheUri('picked.jpg'), tools.files.libraryUri('source.jpg')];
  await tools.files.write(from, bytes);
  const store = async () => ({ size: await storePhoto(tools, from, to), bytes: await tools.files.read(to) });
  return { phone, tools, store };
}

test('a photo taken sideways is stored upright', async () => {
  const { store } = await pick(await leftHalfInked().jpeg().withMetadata({ orientation: 6 }).toBuffer());

  expect((await store()).size).toEqual({ width: 20, height: 40 });
});

test('where a photo was taken is not stored', async () => {
  const { store } = await pick(
    await leftHalfInked()
      .jpeg()
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .toBuffer(),
  );

  expect((await sharp((await store()).bytes).metadata()).exif).toBeUndefined();
});

test.each(['png', 'webp', 'gif'] as const)('transparency in a misnamed %s becomes white', async (format) => {
  const { store } = await pick(await leftHalfInked().toFormat(format).toBuffer());

  const { colorAt } = await lookAt((await store()).bytes);

  expect(isDark(colorAt({ x: 0.2, y: 0.5 }))).toBe(true);
  expect(isWhite(colorAt({ x: 0.8, y: 0.5 }))).toBe(true);
});

test.each([
  ['a JPEG', '\xff\xd8\xff\xe1', 'jpeg'],
  ['a HEIC photo', '\0\0\0\x18ftypheic', 'jpeg'],
  ['a HEIC with transparency', '\0\0\0\x18ftypheic auxC urn:mpeg:hevc:2015:auxid:1', 'png'],
])('the phone converts %s itself only if it is opaque', async (_kind, header, format) => {
  const { tools, store } = await pick(Buffer.from(header, 'latin1'));
  const convert = jest.spyOn(tools.photoConverter, 'convert');

  await expect(store()).rejects.toThrow();

  expect(convert.mock.calls[0][1].format).toBe(format);
});

test('only the picked file and the source remain', async () => {
  const { phone, store } = await pick((await plainPhoto()).bytes);

  await store();

  expect(phone.disk.listFiles()).toEqual(['cache/picked.jpg', 'library/source.jpg']);
});

test('full storage leaves no temporary file', async () => {
  const { phone, store } = await pick(await leftHalfInked().png().toBuffer());
  phone.disk.fillAfter(1);

  await expect(store()).rejects.toThrow('ENOSPC');

  expect(phone.disk.listFiles()).toEqual(['cache/picked.jpg']);
});
