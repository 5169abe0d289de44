import { selectShots } from '../../src/app/scan/scanSlice';
import { selectSettings } from '../../src/app/settings/settingsSlice';
import { selectSignatures } from '../../src/app/signatures/signaturesSlice';
import { openAll } from '../helpers/libraryActions';
import { TestPhone } from '../helpers/testPhone';
import STORED from './formatVersion1.json';

/** The JSON file holds what version 1 stored under each key. Never change it to suit a new schema. */
function launchAfterUpdate() {
  const phone = new TestPhone();
  for (const [key, value] of Object.entries(STORED)) phone.disk.values.set(key, JSON.stringify(value));
  return phone.launch();
}

test('a document of version 1 opens whole', async () => {
  expect(await openAll(await launchAfterUpdate())).toMatchObject([
    {
      title: 'Biology',
      pages: STORED['part/biology/pages/1/0'],
      pdfs: STORED['part/biology/pdfs/1/0'],
      texts: { photo: STORED['part/biology/text-0/1/0'][0] },
      summary: STORED['part/biology/summary/1/0'],
      translations: STORED['part/biology/translations/1/0'],
      quizzes: STORED['part/biology/quizzes/1/0'],
      exam: STORED['part/biology/exam/1/0'],
    },
  ]);
});

test('the signatures of version 1 are kept', async () => {
  const store = await launchAfterUpdate();

  expect(selectSignatures(store.getState())).toMatchObject(STORED.signatures.record);
});

test('an interrupted scan of version 1 is offered back', async () => {
  const store = await launchAfterUpdate();

  expect(selectShots(store.getState())).toMatchObject(STORED.scan.record.shots);
});

test('the settings of version 1 are kept', async () => {
  const store = await launchAfterUpdate();

  expect(selectSettings(store.getState())).toMatchObject(JSON.parse(STORED.persisted.settings));
});
