import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import App from '../../App';
import { headKey } from '../../src/app/documents/storage/keys';
import { STORAGE_FULL_MESSAGE } from '../../src/lib/errors';
import { colors } from '../../src/styles/theme';
import { dropPage, openLibrary, openPageGrid, shownOrder, takePhotos } from '../helpers/libraryScreens';
import { openApp, restartApp, tap } from '../helpers/openApp';
import { addDocument } from '../helpers/testDocuments';
import { TestPhone } from '../helpers/testPhone';

const listedTitles = () =>
  screen.getAllByRole('button', { name: /^(Algebra|Biology)$/ }).map((card) => card.props.accessibilityLabel);

async function search(query: string) {
  await fireEvent.changeText(await screen.findByLabelText('Search'), query);
}

async function chooseFromMenu(action: string) {
  await fireEvent(await screen.findByLabelText('Biology'), 'longPress');
  await tap(action);
}

async function rename(title: string) {
  await chooseFromMenu('Rename');
  await fireEvent.changeText(screen.getByLabelText('Title'), title);
  await tap('Save');
}

test('check 1: a fresh install shows the empty message and the three start buttons', async () => {
  await openApp(new TestPhone());

  expect(await screen.findByText('No documents yet')).toBeVisible();
  for (const name of ['Scan', 'Gallery', 'PDF']) expect(screen.getByRole('button', { name })).toBeVisible();
});

test('check 2: three scanned pages become a document in the Library', async () => {
  await openApp(new TestPhone());

  await tap('Scan');
  await takePhotos(3);
  await tap('Done');
  await tap('Back');

  expect(await screen.findByRole('button', { name: /^Scan \d/ })).toHaveTextContent(/3 pages/);
});

test('check 3: page 3, dragged to the first position, is still there after a restart', async () => {
  const { phone, document } = await openPageGrid({ pageCount: 3 });

  await dropPage(document, 3, 1);
  await waitFor(() => expect(shownOrder(document)[0]).toBe(3));
  await restartApp(phone);
  await tap('Biology');

  await screen.findByLabelText('Page 1');
  expect(shownOrder(document)).toEqual([3, 1, 2]);
});

describe('the list', () => {
  const olderAlgebra = { title: 'Algebra', updatedAt: '2020-01-01T10:00:00.000Z' };

  test('starts with the latest edit', async () => {
    await openLibrary(olderAlgebra, { title: 'Biology' });

    await screen.findByText('2 documents');
    expect(listedTitles()).toEqual(['Biology', 'Algebra']);
  });

  test('shows a badge only for what a document has', async () => {
    await openLibrary({ texts: ['Cells divide.'] });

    expect(await screen.findByText('Text')).toBeVisible();
    expect(screen.queryByText(/Summary|Translation|Quiz/)).toBeNull();
  });

  test('keeps only the titles that match a search', async () => {
    await openLibrary(olderAlgebra, { title: 'Biology' });

    await search('alg');

    await screen.findByText('1 result');
    expect(listedTitles()).toEqual(['Algebra']);
  });

  test('marks a word that a search found inside a document', async () => {
    await openLibrary({ texts: ['Cells divide.', 'Enzymes speed up reactions.'] });

    await search('enzyme');

    expect(await screen.findByText('Enzymes')).toHaveStyle({ backgroundColor: colors.highlight });
    expect(screen.getByText('Page 2')).toBeVisible();
  });
});

describe('a long press', () => {
  test('renames a document', async () => {
    await openLibrary({ title: 'Biology' });

    await rename('Cell biology');

    expect(await screen.findByText('Cell biology')).toBeVisible();
  });

  test('keeps a typed title that cannot be saved, and says why', async () => {
    const { phone } = await openLibrary({ title: 'Biology' });
    phone.disk.fillAfter(0);

    await rename('Cell biology');

    expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cell biology');
  });

  test('deletes a document once that is confirmed', async () => {
    await openLibrary({ title: 'Biology' });

    await chooseFromMenu('Delete');
    await tap('Delete');

    expect(await screen.findByText('No documents yet')).toBeVisible();
  });

  test('keeps a document whose deletion is cancelled', async () => {
    const { phone } = await openLibrary({ title: 'Biology' });

    await chooseFromMenu('Delete');
    await tap('Cancel');
    await restartApp(phone);

    expect(await screen.findByText('Biology')).toBeVisible();
  });
});

test('an app that Android mounts anew carries on with the store that it had', async () => {
  const phone = new TestPhone();
  const app = <App services={await phone.createServices()} />;
  await render(app);
  await screen.findByText('No documents yet');
  await screen.unmount();

  phone.disk.intercept = () => Promise.reject(new Error('A second store is reading the library.'));
  await render(app);

  expect(await screen.findByText('No documents yet')).toBeVisible();
});

describe('after a failed read', () => {
  test('Retry opens the library', async () => {
    const phone = new TestPhone();
    await addDocument(await phone.launch());
    phone.disk.intercept = () => Promise.reject(new Error('Database is locked'));
    await openApp(phone);
    await screen.findByText('Couldn’t open your library');

    phone.disk.mend();
    await tap('Retry');

    expect(await screen.findByText('Biology')).toBeVisible();
  });

  test('the pages of a damaged document can be recovered', async () => {
    const phone = new TestPhone();
    const { id } = await addDocument(await phone.launch(), { pageCount: 2 });
    phone.disk.values.set(headKey(id), '{"cut off');
    await openApp(phone);

    await fireEvent.press(await screen.findByText('Needs repair'));
    await tap('Recover pages');

    expect(await screen.findByLabelText('Page 2')).toBeVisible();
  });
});
