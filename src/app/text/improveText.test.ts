import { MAX_REQUEST_CHARACTERS } from '@dogear/contract';

import { launchWithDocument } from '../../../test/helpers/textDocument';
import { openDocument } from '../documents/openDocument';
import { editText } from './editText';
import {
  acceptProposals,
  discardProposals,
  improvablePages,
  improvementJob,
  improvePages,
} from './improveText';

let app;

const improve = () => app.store.dispatch(improvePages(app.document(), improvablePages(app.document())));
const accept = (pages = app.pages) => app.store.dispatch(acceptProposals(app.id, pages));
const edit = (text) => app.store.dispatch(editText(app.id, app.pages[0].id, text));
const sent = () => app.phone.ai.requests.improve.map(({ text }) => text);

test('a proposal changes nothing until it is accepted', async () => {
  app = await launchWithDocument({ texts: ['0xygen', 'gluc0se'] });
  await improve();

  await accept([app.pages[1]]);

  expect(app.shownTexts()).toEqual(['0xygen', 'glucose']);
});

test('a page that the AI leaves as it is gets no proposal', async () => {
  app = await launchWithDocument({ texts: ['oxygen', 'gluc0se'] });

  await improve();

  expect(app.firstText().proposal).toBeNull();
});

test('flawless text is reported as such', async () => {
  app = await launchWithDocument({ texts: ['oxygen'] });

  expect(await improve()).toEqual({ hasFoundNothing: true });
});

test('a failure is not taken for flawless text', async () => {
  app = await launchWithDocument({ texts: ['oxygen'] });
  app.phone.ai.refuseNext('Busy.');

  expect(await improve()).toEqual({ hasFoundNothing: false });
});

test('Discard leaves the text as it was', async () => {
  app = await launchWithDocument({ texts: ['0xygen'] });
  const before = app.firstText();
  await improve();

  await app.store.dispatch(discardProposals(app.id, app.pages));

  expect(app.firstText()).toEqual(before);
});

test('a proposal outlives a restart', async () => {
  app = await launchWithDocument({ texts: ['0xygen'] });
  await improve();

  const { texts } = await (await app.phone.launch()).dispatch(openDocument(app.id));

  expect(texts[app.pages[0].id].proposal).toBe('oxygen');
});

test('blank pages and pages already improved are not sent', async () => {
  app = await launchWithDocument({ texts: ['0xygen', ' \n', 'gluc0se'] });
  await app.store.dispatch(improvePages(app.document(), [app.pages[0]]));
  await accept();

  await improve();

  expect(sent()).toEqual(['0xygen', 'gluc0se']);
});

test('a page over the request limit is improved chunk by chunk', async () => {
  const page = (word) => Array(900).fill(`Plants release ${word}.`).join('\n\n');
  app = await launchWithDocument({ texts: [page('0xygen')] });

  await improve();

  expect(Math.max(...sent().map(({ length }) => length))).toBeLessThanOrEqual(MAX_REQUEST_CHARACTERS);
  expect(app.firstText().proposal).toBe(page('oxygen'));
});

test('Retry improves only the pages that have no proposal yet', async () => {
  app = await launchWithDocument({ texts: ['0xygen', 'gluc0se'] });
  app.phone.ai.refuseNext('Busy.');
  await improve();

  await app.store.dispatch(improvementJob.retry(app.id));

  expect(sent()).toEqual(['0xygen', 'gluc0se', '0xygen']);
});

test('a proposal for text that has since been edited is dropped', async () => {
  app = await launchWithDocument({ texts: ['0xygen'] });

  await app.interrupt(improve, () => edit('Nitrogen'));

  expect(app.firstText()).toMatchObject({ rawText: 'Nitrogen', proposal: null });
});

test('an edit after Accept changes the improved text, which is the one shown', async () => {
  app = await launchWithDocument({ texts: ['0xygen'] });
  await improve();
  await accept();

  await edit('oxygen gas');

  expect(app.firstText()).toMatchObject({ rawText: '0xygen', improvedText: 'oxygen gas' });
});
