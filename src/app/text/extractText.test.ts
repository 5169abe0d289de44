import { sampleReading } from '../../../dev/ai/sampleAnswers';
import { importFromFiles } from '../../../test/helpers/libraryActions';
import { buildPdf, pageTextsOf } from '../../../test/helpers/pdfs';
import { launchWithDocument } from '../../../test/helpers/textDocument';
import { NO_EDITS } from '../../imaging/edits';
import { STORAGE_FULL_MESSAGE } from '../../lib/errors';
import { deleteDocument } from '../documents/deleteDocument';
import { deletePage } from '../documents/organise';
import { savePageEdits, turnPage } from '../editing/pageChanges';
import { endJob } from '../jobs/endJob';
import { selectJob } from '../jobs/jobsSlice';
import { editText } from './editText';
import { extractionJob, extractPages, extractText } from './extractText';
import { isTextOutdated, turnToUpright } from './pageStates';
import { selectTextStatus } from './textStatus';

const CROPPED = { ...NO_EDITS, crop: { x: 0, y: 0, w: 1, h: 0.5 } };

let app;

const extract = () => app.store.dispatch(extractText(app.id));
const reExtract = () => app.store.dispatch(extractPages(app.document(), app.pages));
const edit = (text) => app.store.dispatch(editText(app.id, app.pages[0].id, text));
const crop = () => app.store.dispatch(savePageEdits(app.id, app.pages[0].id, CROPPED));
const job = () => selectJob(app.store.getState(), app.id, 'ocr');
const statuses = () => app.pages.map(({ id }) => selectTextStatus(app.store.getState(), app.document(), id));
const firstPage = () => app.document().pages[0];

test('only the pages without text are read', async () => {
  app = await launchWithDocument({ texts: ['Cells'], pageCount: 2 });

  await extract();

  expect(app.shownTexts()).toEqual(['Cells', expect.stringMatching(/^Photosynthesis/)]);
});

test('the language of the first page read is the hint for the rest', async () => {
  app = await launchWithDocument({ pageCount: 4 });
  app.phone.ai.answers.ocr = () => ({ ...sampleReading('Bonjour'), language: 'fr' });

  await extract();

  const hints = app.phone.ai.requests.ocr.map(({ language }) => language);
  // Three pages start at once, and the fourth can overtake the slower ones.
  expect(hints.sort()).toEqual(['fr', undefined, undefined, undefined]);
});

test('an imported PDF is sent a page at a time', async () => {
  app = await launchWithDocument({ texts: ['Cover'] });
  const lecture = { name: 'lecture.pdf', bytes: await buildPdf(['First', 'Second']) };
  await importFromFiles(app.phone, app.store, lecture, { documentId: app.id });

  await extract();

  const uploads = app.phone.ai.requests.ocr.map(({ pdf }) => pageTextsOf(Buffer.from(pdf, 'base64')));
  expect((await Promise.all(uploads)).sort()).toEqual([['First'], ['Second']]);
});

test('a page that is refused fails alone', async () => {
  app = await launchWithDocument({ pageCount: 5 });
  app.phone.ai.refuseNext('This image cannot be read.');

  await extract();

  expect(statuses().sort()).toEqual(['done', 'done', 'done', 'done', 'failed']);
});

test('finished pages are kept, so Retry reads only the rest', async () => {
  app = await launchWithDocument({ texts: ['One', 'Two', 'Three'] });
  app.phone.ai.refuseNext('Busy.');
  await reExtract();

  await app.store.dispatch(extractionJob.retry(app.id));

  expect([app.phone.ai.requests.ocr.length, statuses()]).toEqual([4, ['done', 'done', 'done']]);
});

test('a Re-extract that fails leaves the earlier text', async () => {
  app = await launchWithDocument({ texts: ['Cells'] });
  app.phone.ai.refuseNext('Busy.');

  await reExtract();

  expect(app.shownTexts()).toEqual(['Cells']);
});

test('Cancel leaves no page pending or failed', async () => {
  app = await launchWithDocument({ pageCount: 2 });

  await app.interrupt(extract, () => app.store.dispatch(endJob(job().id, 'cancelled')));

  expect(statuses()).toEqual(['none', 'none']);
});

test('a late reply never overwrites an edit', async () => {
  app = await launchWithDocument({ texts: ['Cells'] });

  await app.interrupt(reExtract, () => edit('My own words'));

  expect(app.shownTexts()).toEqual(['My own words']);
});

test('Retry never overwrites an edit made since the failure', async () => {
  app = await launchWithDocument();
  app.phone.ai.refuseNext('Busy.');
  await extract();
  await edit('Typed in instead');

  await app.store.dispatch(extractionJob.retry(app.id));

  expect(app.shownTexts()).toEqual(['Typed in instead']);
});

test('a late reply never brings back a deleted page', async () => {
  app = await launchWithDocument({ pageCount: 2 });

  await app.interrupt(extract, () => app.store.dispatch(deletePage(app.id, app.pages[0].id)));

  expect([Object.keys(app.document().texts), job().status]).toEqual([[app.pages[1].id], 'done']);
});

test('a page that is deleted just before its photo is opened does not fail the job', async () => {
  app = await launchWithDocument();
  const [{ id, sourceUri }] = app.pages;
  app.phone.disk.intercept = ({ kind, target }) =>
    kind === 'read' && target.endsWith(sourceUri) && app.store.dispatch(deletePage(app.id, id));

  await extract();

  expect([app.document().pages, job().status]).toEqual([[], 'done']);
});

test('a late reply never brings back a deleted document', async () => {
  app = await launchWithDocument();

  await app.interrupt(extract, () => app.store.dispatch(deleteDocument(app.id)));

  expect([...app.phone.disk.values.keys()].filter((key) => key.includes(app.id))).toEqual([]);
});

test('a full disk fails the job with that reason', async () => {
  app = await launchWithDocument();
  app.phone.disk.fillAfter(0);

  await extract();

  expect([job().error, app.shownTexts()]).toEqual([STORAGE_FULL_MESSAGE, ['']]);
});

test('a crop made while the page was being read leaves its text outdated', async () => {
  app = await launchWithDocument();

  await app.interrupt(extract, crop);

  expect(isTextOutdated(firstPage(), app.firstText())).toBe(true);
});

test('Extract text reads an outdated page again', async () => {
  app = await launchWithDocument({ texts: ['Cells'] });
  await crop();

  await extract();

  expect(isTextOutdated(firstPage(), app.firstText())).toBe(false);
});

test('Extract text leaves an outdated page alone once it has been edited', async () => {
  app = await launchWithDocument({ texts: ['Cells'] });
  await edit('My own words');
  await crop();

  await extract();

  expect(app.shownTexts()).toEqual(['My own words']);
});

test('turning a page does not make its text outdated', async () => {
  app = await launchWithDocument({ texts: ['Cells'] });

  await app.store.dispatch(turnPage(app.id, app.pages[0].id, 90));

  expect(isTextOutdated(firstPage(), app.firstText())).toBe(false);
});

test('the turn that is offered allows for turns made since the reading', async () => {
  app = await launchWithDocument();
  app.phone.ai.answers.ocr = () => ({ ...sampleReading(), turn: 270 });
  await extract();

  await app.store.dispatch(turnPage(app.id, app.pages[0].id, 90));

  expect(turnToUpright(firstPage(), app.firstText())).toBe(180);
});
