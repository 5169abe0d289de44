import { fireEvent, screen } from '@testing-library/react-native';

import { STORAGE_FULL_MESSAGE } from '../../src/lib/errors';
import { addBlueSignature, savedPages } from '../helpers/editing';
import { importFromFiles } from '../helpers/libraryActions';
import { openApp, tap } from '../helpers/openApp';
import { drag, layOutEditor, openEditor, saveAndLeave, shownOverlay, touch } from '../helpers/pageEditor';
import { buildPdf } from '../helpers/pdfs';
import { drawnPhoto, isBlue, isDark, isWhite, lookAtStored, rectNear } from '../helpers/pictures';
import { addDocument } from '../helpers/testDocuments';
import { TestPhone } from '../helpers/testPhone';
import { plainPhoto } from '../helpers/testPhotos';

/** Opens the editor on a new document, with one signature saved. */
async function startEditing(options: Parameters<typeof addDocument>[1] = {}) {
  const phone = new TestPhone();
  const store = await phone.launch();
  const document = await addDocument(store, options);
  await addBlueSignature(store);
  await openEditor(phone);
  return { phone, document, readPages: async () => savedPages(await phone.launch(), document.id) };
}

async function typeText(text: string) {
  await tap('Add text');
  await fireEvent.changeText(screen.getByLabelText('Text on the page'), text);
}

async function placeSignature() {
  await tap('Signature');
  await tap('Place signature 1');
}

test('check 4: the thumbnail shows a crop, a rotation and Black & white, and the original is unchanged', async () => {
  const redMarkOnGrey =
    '<rect width="480" height="640" fill="#b0b0b0"/><rect x="48" y="48" width="192" height="48" fill="#a00000"/>';
  const { phone, document, readPages } = await startEditing({
    photos: [await drawnPhoto(480, 640, redMarkOnGrey)],
  });
  const readSource = () => phone.disk.files.read(phone.disk.files.libraryUri(document.pages[0].sourceUri));
  const original = await readSource();

  await tap('Crop');
  await drag('Bottom right corner', { x: 0, y: -0.5 });
  await tap('Rotate');
  await tap('Filters');
  await tap('Black & white', 'radio');
  await saveAndLeave();

  const thumbnail = await lookAtStored(phone, (await readPages())[0].thumbnailUri);
  expect(thumbnail.width / thumbnail.height).toBeCloseTo(80 / 120);
  expect(thumbnail.boundsOf(isDark)).toEqual(rectNear({ x: 0.7, y: 0.1, w: 0.15, h: 0.4 }));
  expect(isWhite(thumbnail.colorAt({ x: 0.3, y: 0.7 }))).toBe(true);
  expect(await readSource()).toEqual(original);
});

test('a dragged and resized signature lands where the preview of a cropped and turned page showed it', async () => {
  const { phone, readPages } = await startEditing({
    photos: [await plainPhoto({ width: 150, height: 200 })],
  });
  await placeSignature();
  await drag('Resize signature', { x: -0.05, y: 0 });
  await tap('Crop');
  await drag('Top left corner', { x: 0.1, y: 0.2 });
  await tap('Rotate');
  await tap('Signature');
  await drag('Placed signature', { x: -0.1, y: 0.15 });
  const shown = shownOverlay();

  await saveAndLeave();

  const page = await lookAtStored(phone, (await readPages())[0].renderedUri);
  expect(page.boundsOf(isBlue)).toEqual(rectNear(shown));
});

test('one drag is one undo step', async () => {
  await startEditing();
  await tap('Straighten');
  await touch(
    'Top left corner',
    [0, 10, 20, 30].map((at) => ({ absoluteX: at, absoluteY: at })),
  );

  await tap('Undo');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('on a zoomed page, an overlay stays under the finger', async () => {
  await startEditing();
  await placeSignature();
  await touch('Zoom', [{ scale: 1 }, { scale: 2 }]);
  const before = shownOverlay();

  await drag('Placed signature', { x: 0.2, y: 0 });

  expect(shownOverlay().x - before.x).toBeCloseTo(0.1);
});

test('Auto says so when it finds no page', async () => {
  await startEditing();

  await tap('Straighten');
  await tap('Auto');

  expect(await screen.findByText(/No page edges found/)).toBeVisible();
});

test('Cancel asks before it discards an edit', async () => {
  const { document, readPages } = await startEditing();
  await tap('Rotate');

  await tap('Cancel');
  await tap('Discard');

  expect(await screen.findByRole('button', { name: 'Edit page 1' })).toBeVisible();
  expect(await readPages()).toEqual(document.pages);
});

test('the sliders reach a brightness of −50 and a size of 48 pt', async () => {
  const { readPages } = await startEditing();

  const brightness = screen.getByLabelText('Brightness');
  await fireEvent(brightness, 'slidingComplete', brightness.props.minimumValue);
  await typeText('Seen');
  await tap('Done');
  const size = screen.getByLabelText('Size');
  await fireEvent(size, 'slidingComplete', size.props.maximumValue);
  await saveAndLeave();

  expect((await readPages())[0].edits).toMatchObject({ brightness: -50, overlays: [{ fontSize: 48 }] });
});

test('text that is saved while it is being typed can be edited when the page is reopened', async () => {
  await startEditing();
  await typeText('Well done');
  await saveAndLeave();

  await tap('Edit page 1');
  await layOutEditor();
  await drag('Text: Well done', { x: 0.1, y: 0 });
  await tap('Edit text');

  expect(screen.getByLabelText('Text on the page')).toHaveDisplayValue('Well done');
});

test('after a save that fails, the editor still has the edits', async () => {
  const { phone, readPages } = await startEditing();
  await tap('Grayscale', 'radio');
  phone.disk.fillAfter(0);
  await tap('Save');
  await screen.findByText(STORAGE_FULL_MESSAGE);

  phone.disk.mend();
  await saveAndLeave();

  expect((await readPages())[0].edits.filter).toBe('grayscale');
});

test('Apply to all pages gives every page this filter', async () => {
  const { readPages } = await startEditing({ pageCount: 2 });
  await tap('Grayscale', 'radio');

  await tap('Apply to all pages');
  await tap('Apply');
  await screen.findByRole('button', { name: 'Edit page 1' });

  expect((await readPages()).map(({ edits }) => edits.filter)).toEqual(['grayscale', 'grayscale']);
});

test('a signature drawn on the pad is placed, and kept for reuse', async () => {
  await startEditing();
  await tap('Signature');
  await tap('New signature');

  await touch('Signature pad', [
    { x: 20, y: 90 },
    { x: 120, y: 40 },
  ]);
  await tap('Save signature');

  expect(await screen.findByRole('button', { name: 'Placed signature' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Place signature 2' })).toBeVisible();
});

test('deleting a signature in Settings asks first, and then takes it off the page', async () => {
  const { readPages } = await startEditing();
  await placeSignature();
  await saveAndLeave();
  await tap('Back');
  await tap('Settings');

  await tap('Delete signature 1');
  expect(await screen.findByText(/taken off the pages of 1 document/)).toBeVisible();
  await tap('Delete');

  await screen.findByText('Draw it once, and use it on any page.');
  expect((await readPages())[0].edits.overlays).toEqual([]);
});

test.each([
  ['a screenshot', ['Use this screenshot']],
  ['the camera', ['Camera', 'Take photo']],
  ['the gallery', ['Gallery']],
])('a PDF page opens in the editor by way of %s', async (_way, buttons) => {
  const phone = new TestPhone();
  phone.overrides.viewShot = { capture: phone.camera.takePhoto };
  phone.camera.scenes = [await drawnPhoto(60, 80, '<rect x="10" y="10" width="40" height="4"/>')];
  phone.pickers.photos = [await plainPhoto()];
  await importFromFiles(phone, await phone.launch(), {
    name: 'Form.pdf',
    bytes: await buildPdf(['Sign here']),
  });
  await openApp(phone);
  await tap('Form');
  await tap('Add page 1 as image');

  for (const name of buttons) await tap(name);

  expect(await screen.findByRole('button', { name: 'Signature' })).toBeVisible();
});
