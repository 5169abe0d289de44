import { launchWithDocument } from '../../../test/helpers/textDocument';
import { movePage } from '../documents/organise';
import { editText, MAX_PAGE_CHARACTERS } from './editText';
import { readFullText } from './fullText';

let app;

const edit = (text) => app.store.dispatch(editText(app.id, app.pages[0].id, text));
const fullText = () => app.store.dispatch(readFullText(app.id));

test.each([
  ['Windows', 'Résumé\r\nof cells\r\n\r\nEnd\r\n'],
  ['Word', 'Résumé\vof cells\r\rEnd\ufffc'],
  ['a Mac', 'Re\u0301sume\u0301\u2028of cells\u2029End'],
  ['a PDF viewer', '\ufeffRé\u00adsumé\nof cells\fEnd\0'],
])('text pasted from %s is saved like typed text', async (_, pasted) => {
  app = await launchWithDocument();

  await edit(pasted);

  expect(app.shownTexts()).toEqual(['Résumé\nof cells\n\nEnd']);
});

test('indents, tabs, markup, emoji and joiners are saved as typed', async () => {
  const typed = '  x²\t<b>&amp;</b> 👩‍🔬 می‌خواهم क्‍ष';
  app = await launchWithDocument();

  await edit(typed);

  expect(app.shownTexts()).toEqual([typed]);
});

test('text past the limit of a page is refused, saying by how much', async () => {
  app = await launchWithDocument();

  await expect(edit('a'.repeat(MAX_PAGE_CHARACTERS + 12))).rejects.toThrow('100,000 characters. Remove 12');
});

test('the full text is the pages in order, and says where each one stands', async () => {
  app = await launchWithDocument({ texts: ['One', '', 'Three'] });
  await app.store.dispatch(movePage(app.id, app.pages[2].id, 0));

  const { text, pages } = await fullText();

  expect(text).toBe('Three\n\nOne');
  expect(pages.map(({ pageNumber, start, end }) => `${pageNumber} ${text.slice(start, end)}`)).toEqual([
    '1 Three',
    '2 One',
  ]);
});

test('an edit changes the hash of the full text', async () => {
  app = await launchWithDocument({ texts: ['15 mg'] });
  const before = await fullText();

  await edit('1.5 mg');

  expect((await fullText()).hash).not.toBe(before.hash);
});
