import sharp from 'sharp';

import {
  drawnPhoto,
  isBlue,
  isDark,
  isWhite,
  lookAt,
  rectNear,
  renderPhoto,
} from '../../test/helpers/pictures';
import { TestPhone } from '../../test/helpers/testPhone';
import { plainPhoto } from '../../test/helpers/testPhotos';
import { watchSkiaObjects } from '../../test/helpers/watchSkiaObjects';
import { WHOLE_RECT, type Quad } from '../lib/geometry';
import { FILTERS, NO_EDITS, type Overlay } from './edits';
import { loadTypesetter } from './overlays/typesetter';
import { renderForReading } from './renderForReading';
import { renderPage } from './renderPage';

const markedTopLeft = () => drawnPhoto(200, 400, '<rect width="80" height="40"/>');
const quad = (...corners: number[][]) => corners.map(([x, y]) => ({ x, y })) as Quad;

test.each([
  [0, { x: 0, y: 0, w: 0.4, h: 0.1 }],
  [90, { x: 0.9, y: 0, w: 0.1, h: 0.4 }],
  [180, { x: 0.6, y: 0.9, w: 0.4, h: 0.1 }],
  [270, { x: 0, y: 0.6, w: 0.1, h: 0.4 }],
] as const)('a rotation of %d° is clockwise', async (rotation, mark) => {
  const page = await renderPhoto(await markedTopLeft(), { rotation });

  expect(page.boundsOf(isDark)).toEqual(rectNear(mark));
});

test('the crop is taken from the rotated page', async () => {
  const page = await renderPhoto(await markedTopLeft(), {
    rotation: 90,
    crop: { x: 0.8, y: 0, w: 0.2, h: 0.5 },
  });

  expect(page.boundsOf(isDark)).toEqual(rectNear({ x: 0.5, y: 0, w: 0.5, h: 0.8 }));
});

test('straightening keeps only what lies within the corners', async () => {
  const photo = await drawnPhoto(
    200,
    200,
    '<path d="M60 20L140 40L180 180L20 160Z" stroke="black" stroke-width="4"/>',
  );

  const page = await renderPhoto(photo, { corners: quad([0.3, 0.1], [0.7, 0.2], [0.9, 0.9], [0.1, 0.8]) });

  expect(page.boundsOf(isWhite)).toBeNull();
});

test('a corner of the paper that was out of shot comes out white', async () => {
  const corners = quad([-0.2, -0.2], [1, 0], [1, 1], [0, 1]);

  const page = await renderPhoto(await plainPhoto({ color: 'black' }), { corners });

  expect(isWhite(page.colorAt({ x: 0.02, y: 0.02 }))).toBe(true);
});

test('a long screenshot keeps its width', async () => {
  const page = await renderPhoto(await plainPhoto({ width: 200, height: 3000 }), {});

  expect(page.size).toEqual({ width: 200, height: 3000 });
});

test('Black & white is stored with one byte a pixel', async () => {
  const { image } = await renderPhoto(await drawnPhoto(40, 40), { filter: 'blackAndWhite' });

  expect(await sharp(image.bytes).metadata()).toMatchObject({ format: 'png', channels: 1 });
});

test('added text keeps its colour on a Black & white page', async () => {
  const text: Overlay = {
    ...WHOLE_RECT,
    id: '1',
    type: 'text',
    text: 'Seen',
    fontSize: 48,
    color: '#0000ff',
  };

  const page = await renderPhoto(await drawnPhoto(100, 100), { filter: 'blackAndWhite', overlays: [text] });

  expect(page.boundsOf(isBlue)).not.toBeNull();
});

test('a damaged source is named as the cause', async () => {
  await expect(renderPhoto({ name: 'photo.jpg', bytes: new Uint8Array(9) }, {})).rejects.toThrow('damaged');
});

test('OCR reads the rotated page without its filter or brightness', async () => {
  const tools = await new TestPhone().createServices();
  const sourceUri = tools.files.libraryUri('source.jpg');
  await tools.files.write(sourceUri, (await plainPhoto({ width: 60, height: 80, color: '#606060' })).bytes);
  const edits = { ...NO_EDITS, rotation: 90, filter: 'highContrast', brightness: 50 } as const;

  const page = await lookAt(Buffer.from(await renderForReading(tools, sourceUri, edits), 'base64'));

  expect(page).toMatchObject({ width: 80, height: 60 });
  expect(page.boundsOf(isDark)).toEqual(WHOLE_RECT);
});

test.each(FILTERS)('rendering a signed page as %s disposes every Skia object', async (filter) => {
  const { skia, undisposed } = await watchSkiaObjects();
  const tools = await new TestPhone({ skia }).createServices();
  const uri = tools.files.libraryUri('source.jpg');
  await tools.files.write(uri, (await plainPhoto()).bytes);
  const overlays: Overlay[] = [
    { ...WHOLE_RECT, id: '1', type: 'text', text: 'Seen', fontSize: 20, color: '#000000' },
    { ...WHOLE_RECT, id: '2', type: 'signature', signatureId: 'mine' },
  ];
  await loadTypesetter(tools);
  const fontObjects = undisposed();

  await renderPage(tools, {
    sourceUri: uri,
    edits: { ...NO_EDITS, filter, overlays },
    signatureUris: { mine: uri },
  });

  expect(fontObjects).toContain('ParagraphBuilder');
  expect(undisposed()).toEqual(fontObjects);
});
