import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openApp, restartApp, tap } from '../../../test/helpers/openApp';
import { addDocument } from '../../../test/helpers/testDocuments';
import { TestPhone } from '../../../test/helpers/testPhone';
import { plainPhoto } from '../../../test/helpers/testPhotos';

let phone: TestPhone;

beforeEach(async () => {
  phone = new TestPhone();
  phone.locale = { languageTag: 'fr-CA', regionCode: 'CA' };
  await addDocument(await phone.launch(), { title: 'Biology' });
  await openApp(phone);
  await tap('Settings');
});

async function deleteAllData() {
  await tap('Delete all data');
  await tap('Delete all');
  await screen.findByText('All data deleted');
}

async function restoreFromPhoto() {
  phone.pickers.file = await plainPhoto();
  await tap('Restore');
  await screen.findByText('Nothing was restored');
}

/** Android shows its dropdown at once. On iOS, the row opens a wheel. */
async function findPicker(label: string) {
  if (Platform.OS === 'ios') await tap(label);
  const pickers = await screen.findAllByTestId('picker');
  return pickers.find(({ props }) => props.accessibilityLabel === label)!;
}

async function shownChoice(label: string) {
  const { items, selected, selectedIndex } = (await findPicker(label)).props;
  return items[Platform.OS === 'ios' ? selectedIndex : selected].label;
}

test('the version is shown', () => {
  expect(screen.getByText('1.2.3')).toBeVisible();
});

test('the translation language starts as the phone’s', async () => {
  expect(await shownChoice('Translation language')).toBe('French');
});

test('a chosen summary length is still there after a restart', async () => {
  await fireEvent(await findPicker('Summary length'), 'valueChange', 'short', 0);
  if (Platform.OS === 'ios') await tap('Done');
  await waitFor(() => expect(phone.disk.values.get('persisted')).toContain('short'));

  await restartApp(phone);
  await tap('Settings');

  expect(await shownChoice('Summary length')).toBe('Short');
});

test('Delete all data asks first', async () => {
  const files = phone.disk.listFiles();

  await tap('Delete all data');
  await tap('Cancel');

  expect(phone.disk.listFiles()).toEqual(files);
});

test('Delete all data empties the Library', async () => {
  await deleteAllData();
  await tap('Back');

  expect(await screen.findByText('No documents yet')).toBeVisible();
});

test('a shared backup brings the library back', async () => {
  await tap('Back up library');
  await tap('Share');
  await waitFor(() => expect(phone.sharing.shared).toHaveLength(1));
  await tap('Close');
  await deleteAllData();

  phone.pickers.file = phone.sharing.shared[0];
  await tap('Restore');
  await tap('OK');
  await tap('Back');

  expect(await screen.findByRole('button', { name: 'Biology' })).toBeVisible();
});

test('a backup that was saved to a folder leaves no copy in the cache', async () => {
  await tap('Back up library');
  await tap('Save');
  await screen.findByText('Backup saved');

  await waitFor(() => expect(phone.disk.listFiles().join()).not.toContain('.zip'));
});

test('closing a backup that was neither saved nor shared asks first', async () => {
  await tap('Back up library');
  await tap('Close');

  expect(await screen.findByText('Discard this backup?')).toBeOnTheScreen();
});

test('a refused file is explained', async () => {
  await restoreFromPhoto();

  expect(screen.getByText('This file isn’t a Dogear backup.')).toBeOnTheScreen();
});

test('a refused file leaves no copy in the cache', async () => {
  await restoreFromPhoto();

  expect(phone.disk.listFiles().join()).not.toContain('DocumentPicker');
});
