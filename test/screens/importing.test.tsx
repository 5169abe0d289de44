import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openLibrary } from '../helpers/libraryScreens';
import { restartApp, tap } from '../helpers/openApp';
import { buildPdf } from '../helpers/pdfs';
import { plainPhoto } from '../helpers/testPhotos';

const JUNK = Uint8Array.of(1, 2, 3);

describe('an import', () => {
  test('names the photo that it could not read', async () => {
    const { phone } = await openLibrary();
    phone.pickers.photos = [{ name: 'IMG_7.jpg', bytes: JUNK }, await plainPhoto()];

    await tap('Gallery');

    expect(await screen.findByText('Only 1 photo added')).toBeVisible();
    expect(screen.getByText('Dogear couldn’t read IMG_7.jpg.')).toBeVisible();
  });

  test('explains a refused gallery', async () => {
    const { phone } = await openLibrary();
    phone.pickers.isRefused = true;

    await tap('Gallery');

    expect(await screen.findByText(/couldn’t get your photos/)).toBeVisible();
  });

  test('is finished at launch if Android closed the app behind the gallery', async () => {
    const { phone } = await openLibrary();
    phone.pickers.pickImages = jest.fn(() => new Promise(() => {}));
    await tap('Gallery');
    await waitFor(() => expect(phone.pickers.pickImages).toHaveBeenCalled());
    phone.pickers.pendingPhotos = [await plainPhoto()];

    await restartApp(phone);

    expect(await screen.findByLabelText('Edit page 1')).toBeVisible();
  });

  test('says that a file is no PDF', async () => {
    const { phone } = await openLibrary();
    phone.pickers.file = { name: 'Notes.pdf', bytes: JUNK };

    await tap('PDF');

    expect(await screen.findByText(/not a PDF/)).toBeVisible();
  });

  test('asks for a PDF’s password until it is right', async () => {
    const { phone } = await openLibrary();
    const bytes = await buildPdf(['Answers'], (pdf) => pdf.encrypt({ userPassword: 'sesame' }));
    phone.pickers.file = { name: 'Exam.pdf', bytes };
    await tap('PDF');

    await fireEvent.changeText(await screen.findByLabelText('Password'), 'barley');
    await tap('Unlock');
    await screen.findByText('Wrong password. Try again.');
    await fireEvent.changeText(screen.getByLabelText('Password'), 'sesame');
    await tap('Unlock');

    expect(await screen.findByRole('heading', { name: 'Exam' })).toBeVisible();
  });
});
