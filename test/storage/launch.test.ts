import { READ_DEADLINE } from '../../src/app/core/storedRecord';
import { changeDocument } from '../../src/app/documents/changeDocument';
import { selectCards } from '../../src/app/documents/librarySlice';
import { selectSettings, settingsChanged } from '../../src/app/settings/settingsSlice';
import { finishWrites, importFromFiles, namedFiles, openAll } from '../helpers/libraryActions';
import { buildPdf } from '../helpers/pdfs';
import { addDocument, pageText } from '../helpers/testDocuments';
import { TestPhone } from '../helpers/testPhone';

async function usedPhone() {
  const phone = new TestPhone();
  const store = await phone.launch();
  await addDocument(store, { texts: ['Cells divide.'] });
  store.dispatch(settingsChanged({ defaultLanguage: 'fr' }));
  await finishWrites(store);
  return phone;
}

function recordChanges(phone, interceptRead) {
  const changes = [];
  phone.disk.intercept = ({ kind, target }) =>
    kind === 'read' ? interceptRead(target) : changes.push(target);
  return changes;
}

afterEach(() => jest.useRealTimers());

test('settings are still there after a restart', async () => {
  const store = await (await usedPhone()).launch();

  expect(selectSettings(store.getState()).defaultLanguage).toBe('fr');
});

test.each(['persisted', 'all keys', 'scan', 'signatures'])(
  'a failed read of %s at launch overwrites nothing',
  async (failingTarget) => {
    const phone = await usedPhone();
    jest.useFakeTimers();
    const changes = recordChanges(phone, (target) => {
      if (target === failingTarget) throw new Error('I/O error');
    });

    await expect(phone.launch()).rejects.toThrow('I/O error');
    await jest.runAllTimersAsync();

    expect(changes).toEqual([]);
  },
);

test('a slow read at launch overwrites nothing', async () => {
  const phone = await usedPhone();
  jest.useFakeTimers();
  const changes = recordChanges(
    phone,
    () => new Promise((resolve) => setTimeout(resolve, 2 * READ_DEADLINE.ms)),
  );

  const failure = phone.launch().catch((error) => error.message);
  await jest.runAllTimersAsync();

  expect(await failure).toBe(READ_DEADLINE.message);
  expect(changes).toEqual([]);
});

test('the cards are rebuilt when their saved list is damaged', async () => {
  const phone = await usedPhone();
  phone.disk.values.set('persisted', JSON.stringify({ library: '[]' }));

  const store = await phone.launch();

  expect(selectCards(store.getState())).toMatchObject([{ title: 'Biology', pageCount: 1, hasText: true }]);
});

test('every page still opens after the app’s folder has moved', async () => {
  const phone = await usedPhone();
  await importFromFiles(phone, await phone.launch(), { name: 'Notes.pdf', bytes: await buildPdf(['One']) });
  phone.disk.moveFolder();

  const documents = await openAll(await phone.launch());

  expect(documents).toHaveLength(2);
  expect(phone.disk.listFiles()).toEqual(namedFiles(documents));
});

test('200 pages of Hindi, raw and improved, survive a restart', async () => {
  const phone = new TestPhone();
  const store = await phone.launch();
  const id = await importFromFiles(phone, store, {
    name: 'पाठ.pdf',
    bytes: await buildPdf(Array(200).fill('')),
  });
  const hindi = 'कोशिका जीवन की मूल इकाई है। '.repeat(150);

  const saved = await store.dispatch(
    changeDocument(id, ({ pages, texts }) => {
      pages.forEach(
        (page, index) => (texts[page.id] = pageText(hindi + index, { improvedText: index + hindi })),
      );
    }),
  );

  expect(await openAll(await phone.launch())).toEqual([saved]);
});

test.each(['', 'a'])(
  'a text of several megabytes is stored whole, in values under 1 MB (%#)',
  async (shift) => {
    const phone = new TestPhone();
    const saved = await addDocument(await phone.launch(), {
      texts: [shift + '𝑥'.repeat(200_000) + 'क'.repeat(700_000)],
    });

    const sizes = [...phone.disk.values.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    expect(await openAll(await phone.launch())).toEqual([saved]);
  },
);
