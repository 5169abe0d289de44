import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { readPdf } from '../../dev/node/pdfium';
import { readDocument } from '../../src/app/documents/storage/readDocument';
import { savePageEdits } from '../../src/app/editing/pageChanges';
import { summaryJob } from '../../src/app/study/summaryJob';
import { NO_EDITS } from '../../src/imaging/edits';
import { addBlueSignature } from '../helpers/editing';
import { createPrintingPhone, findBlueSignature, placeOfOverlay } from '../helpers/exporting';
import { importFromFiles } from '../helpers/libraryActions';
import { openApp, tap } from '../helpers/openApp';
import { layOutEditor } from '../helpers/pageEditor';
import { attachmentsOf, bookmarksOf, buildPdf, largestOffset, pageTextsOf } from '../helpers/pdfs';
import { addNotes } from '../helpers/studying';
import { addDocument } from '../helpers/testDocuments';

let phone, printToFile, store, notes;

beforeEach(async () => {
  ({ phone, printToFile } = createPrintingPhone());
  store = await phone.launch();
  notes = await addNotes(store);
});

async function openDocument() {
  await openApp(phone);
  await tap(/^Biology/);
}

async function openExport(mode = 'PDF') {
  await openDocument();
  await tap('Export');
  await tap(mode, 'tab');
}

async function editFirstPage(...buttons: string[]) {
  await tap('Edit page 1');
  await layOutEditor();
  for (const button of [...buttons, 'Save']) await tap(button);
}

async function share(button = 'Share') {
  const sharedCount = phone.sharing.shared.length;
  await tap(button);
  await waitFor(() => expect(phone.sharing.shared.length).toBe(sharedCount + 1));
  return phone.sharing.shared[sharedCount];
}

test('check 5: a signature is at the same position in the exported PDF', async () => {
  await addBlueSignature(store);
  await openDocument();
  await editFirstPage('Signature', 'Place signature 1');

  await tap('Export');
  await tap('Create PDF');
  const { bytes } = await share();

  const { pages } = await readDocument(phone.disk.connect().storage, notes.documentId);
  expect(largestOffset(await findBlueSignature(bytes, 1), placeOfOverlay(pages[0]))).toBeLessThan(2);
});

test('check 11: editing and export work in airplane mode', async () => {
  phone.setOnline(false);
  await openDocument();
  await editFirstPage('Rotate');

  await tap('Convert to PDF');

  expect(await readPdf((await share()).bytes)).toMatchObject([{ width: 842 }, { width: 595 }]);
});

test('check 12: a full study pack is one sectioned PDF, with the original attached and offered too', async () => {
  const slides = { name: 'Slides.pdf', bytes: await buildPdf(['Slide one']) };
  await importFromFiles(phone, store, slides, { documentId: notes.documentId });
  await store.dispatch(summaryJob.start(notes.documentId, { length: 'short' }));
  await notes.orderQuiz();
  await openExport('Study pack');

  const pack = await share('Create study pack');

  expect(Object.keys(await bookmarksOf(pack.bytes))).toEqual([
    'Cover',
    'Pages',
    'Text',
    'Summary',
    'Quiz',
    'Quiz answers',
  ]);
  expect(await attachmentsOf(pack.bytes)).toMatchObject([
    { name: 'Biology.pdf' },
    { name: slides.name, data: slides.bytes },
  ]);
  expect(await share('Share Slides.pdf')).toEqual(slides);
});

test('an original cannot be shared while the pack’s share sheet is up', async () => {
  const slides = { name: 'Slides.pdf', bytes: await buildPdf(['Slide one']) };
  await importFromFiles(phone, store, slides, { documentId: notes.documentId });
  await openExport('Study pack');
  phone.sharing.hold();

  await share('Create study pack');

  expect(await screen.findByRole('button', { name: 'Share Slides.pdf', disabled: true })).toBeVisible();
});

test('a part that the document lacks cannot be ticked', async () => {
  await openExport('Study pack');

  expect(screen.getByRole('checkbox', { name: 'Summary', checked: false })).toBeDisabled();
});

test('the pack offers to read a cropped page again', async () => {
  const crop = { x: 0, y: 0, w: 1, h: 0.5 };
  await store.dispatch(savePageEdits(notes.documentId, notes.pages[0].id, { ...NO_EDITS, crop }));
  await openExport('Study pack');
  expect(screen.getByText('From 1 page')).toBeVisible();

  await tap('Re-extract');

  expect(await screen.findByText('From 2 pages')).toBeVisible();
});

test('Export offers to make an unread scan searchable', async () => {
  await addDocument(store, { title: 'Worksheet' });
  await openApp(phone);
  await tap('Worksheet');
  await tap('Export');

  await tap('Extract text');

  expect(await screen.findByText('On 1 of 1 scan')).toBeVisible();
});

test('a phone in the United States saves on Letter paper', async () => {
  phone.locale = { languageTag: 'en-US', regionCode: 'US' };
  await openExport();

  await tap('Create PDF');
  await tap('Save');

  await screen.findByText('Saved');
  expect((await readPdf(phone.sharing.saved[0].bytes))[0]).toMatchObject({ width: 612, height: 792 });
});

test('a quiz handout is a student’s copy and a separate key', async () => {
  const [{ explanation }] = await notes.addQuiz();
  await openDocument();
  await tap('Quiz', 'tab');
  await tap(/handout/i);

  const copy = await share('Share student copy');
  await tap('Answer key', 'tab');
  const key = await share('Share answer key');

  expect((await pageTextsOf(copy.bytes)).join()).not.toContain(explanation);
  expect((await pageTextsOf(key.bytes)).join()).toContain(explanation);
});

test('Retry makes the PDF after a failed print', async () => {
  printToFile.mockRejectedValueOnce(new Error('The engine died.'));
  await openDocument();
  await tap('Convert to PDF');

  await tap('Retry');

  expect(await screen.findByText(/^2 pages · \d+ kB$/)).toBeVisible();
});

test('Cancel leads back from a print that is under way', async () => {
  printToFile.mockReturnValueOnce(new Promise(() => {}));
  await openExport();
  await tap('Create PDF');
  await screen.findByText('0 of 2 pages');

  await tap('Cancel');

  expect(await screen.findByRole('button', { name: 'Create PDF' })).toBeVisible();
});

test('a preview that cannot be shown offers no pages to turn', async () => {
  const Viewer = (props) => <View testID="viewer" {...props} />;
  phone.overrides.pdfViews = { Thumbnail: View, Viewer };
  await openDocument();
  await tap('Convert to PDF');
  await screen.findByRole('button', { name: 'Next page' });

  await fireEvent(screen.getByTestId('viewer'), 'failure');

  expect(screen.queryByRole('button', { name: 'Next page' })).toBeNull();
});
