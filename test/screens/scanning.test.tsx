import { screen, waitFor } from '@testing-library/react-native';

import { selectShots } from '../../src/app/scan/scanSlice';
import { importFromFiles, takeShots } from '../helpers/libraryActions';
import { openLibrary, openPageGrid, takePhotos } from '../helpers/libraryScreens';
import { openApp, restartApp, tap } from '../helpers/openApp';
import { buildPdf } from '../helpers/pdfs';
import { addDocument } from '../helpers/testDocuments';
import { TestPhone } from '../helpers/testPhone';
import { plainPhoto } from '../helpers/testPhotos';

async function openCamera({ hasPermission = true, isUsedByAnotherApp = false } = {}) {
  const phone = new TestPhone();
  Object.assign(phone.camera, { hasPermission, isUsedByAnotherApp });
  await openApp(phone);
  await tap('Scan');
  return phone;
}

describe('the camera', () => {
  test('adds its pages to the open document', async () => {
    await openPageGrid({ pageCount: 2 });
    await tap('Add pages');
    await tap('Scan');

    await takePhotos(1);
    await tap('Done');

    expect(await screen.findByLabelText('Edit page 3')).toBeVisible();
  });

  test('has a torch', async () => {
    await openCamera();

    await tap('Turn torch on');

    expect(screen.getByTestId('viewfinder')).toHaveProp('isTorchOn', true);
  });

  test('has no shutter until it is ready', async () => {
    const { phone } = await openLibrary();
    phone.camera.hold();

    await tap('Scan');

    await screen.findByTestId('viewfinder');
    expect(screen.getByLabelText('Take photo')).toBeDisabled();
  });

  test('has no shutter while it takes a photo', async () => {
    const phone = await openCamera();
    await takePhotos(1);
    phone.camera.hold();

    await tap('Take photo');

    expect(screen.getByLabelText('Take photo')).toBeDisabled();
  });

  test('lets a shot be removed from the tray', async () => {
    await openCamera();
    await takePhotos(2);

    await tap('Remove page 1');
    await tap('Remove');

    expect(await screen.findByText('1 of 50 pages')).toBeVisible();
  });

  test('lets a shot be rotated in the tray', async () => {
    const phone = await openCamera();
    await takePhotos(1);
    await tap('Page 1');

    await tap('Rotate');
    await screen.findByRole('button', { name: 'Rotate', busy: false });

    const [shot] = selectShots((await phone.launch()).getState());
    expect(shot.page?.edits.rotation).toBe(90);
  });

  test('keeps its shots when the user thinks better of leaving', async () => {
    await openCamera();
    await takePhotos(1);

    await tap('Close camera');
    await tap('Keep scanning');

    expect(screen.getByText('1 of 50 pages')).toBeVisible();
  });

  test('leaves no file behind once its shots are discarded', async () => {
    const phone = await openCamera();
    await takePhotos(1);

    await tap('Close camera');
    await tap('Discard');

    await screen.findByText('No documents yet');
    await waitFor(() => expect(phone.disk.listFiles()).toEqual([]));
  });

  test('drops a photo that arrives after its scan was discarded', async () => {
    const phone = await openCamera();
    await takePhotos(1);
    const release = phone.camera.hold();
    for (const name of ['Take photo', 'Close camera', 'Discard']) await tap(name);
    await screen.findByText('No documents yet');
    phone.disk.intercept = jest.fn();

    release();

    const removal = { kind: 'remove', target: expect.stringContaining('/Camera/') };
    await waitFor(() => expect(phone.disk.intercept).toHaveBeenCalledWith(removal));
    expect(screen.queryByText('Continue your scan')).toBeNull();
  });

  test('stops at a document’s 200th page, and says why', async () => {
    const phone = new TestPhone();
    const reader = { name: 'Reader.pdf', bytes: await buildPdf(Array(199).fill('')) };
    await importFromFiles(phone, await phone.launch(), reader);
    await openApp(phone);
    for (const name of ['Reader', 'Add pages', 'Scan']) await tap(name);

    await takePhotos(1);

    expect(screen.getByText(/A document can hold 200 pages/)).toBeVisible();
    expect(screen.getByLabelText('Take photo')).toBeDisabled();
  });
});

describe('a camera that another app is using', () => {
  test('has no shutter', async () => {
    await openCamera({ isUsedByAnotherApp: true });

    await screen.findByText('The camera didn’t start');
    expect(screen.getByLabelText('Take photo')).toBeDisabled();
  });

  test('starts with Retry once it is free', async () => {
    const phone = await openCamera({ isUsedByAnotherApp: true });
    await screen.findByText('The camera didn’t start');
    phone.camera.isUsedByAnotherApp = false;

    await tap('Retry');
    await takePhotos(1);

    expect(screen.getByText('1 of 50 pages')).toBeVisible();
  });
});

describe('without camera permission', () => {
  test('the phone’s settings can be opened', async () => {
    const phone = await openCamera({ hasPermission: false });

    await tap('Open settings');

    expect(phone.hasOpenedSettings).toBe(true);
  });

  test('the gallery still makes a document', async () => {
    const phone = await openCamera({ hasPermission: false });
    phone.pickers.photos = [await plainPhoto()];

    await tap('Choose from Gallery');

    expect(await screen.findByLabelText('Edit page 1')).toBeVisible();
  });
});

describe('an interrupted scan', () => {
  test('is offered back at the next launch', async () => {
    const phone = await openCamera();
    await takePhotos(2);

    await restartApp(phone);
    await tap('Continue your scan');

    expect(await screen.findByText('2 of 50 pages')).toBeVisible();
  });

  test('is not mixed into a scan for another document', async () => {
    const phone = new TestPhone();
    const store = await phone.launch();
    await addDocument(store, { title: 'Biology' });
    await takeShots(phone, store, 1);
    await openApp(phone);

    for (const name of ['Biology', 'Add pages', 'Scan']) await tap(name);

    expect(screen.getByText('Finish your last scan first')).toBeVisible();
  });
});
