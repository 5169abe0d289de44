import { addDocument } from '../../../test/helpers/testDocuments';
import { TestPhone } from '../../../test/helpers/testPhone';
import { selectCards } from '../documents/librarySlice';
import { editText } from '../text/editText';
import { matchPages, parseQuery } from './query';
import { rankResults } from './rankResults';
import { readSnippet, searchTexts } from './searchTexts';
import { snippetOf } from './snippets';

const markedWords = ({ text, marks }) => marks.map(({ start, end }) => text.slice(start, end));

describe('in a library', () => {
  let phone;
  let store;

  async function search(typed, signal = new AbortController().signal) {
    const cards = selectCards(store.getState());
    const query = parseQuery(typed);
    const matches = await store.dispatch((_dispatch, _getState, records) =>
      searchTexts(records, { cards, query, signal, onProgress: () => {} }),
    );
    return rankResults(cards, query, matches);
  }
  const titlesFound = async (typed) => (await search(typed)).map(({ card }) => card.title);

  beforeEach(async () => {
    phone = new TestPhone();
    store = await phone.launch();
  });

  test('titles come first, then the phrase in a text, then its words', async () => {
    await addDocument(store, { title: 'Cell wall' });
    await addDocument(store, { title: 'Phrase', texts: ['The cell\nwall is rigid.'] });
    await addDocument(store, { title: 'Words', texts: ['A wall surrounds the cell.'] });
    await addDocument(store, { title: 'Neither', texts: ['A cell divides.', 'A wall falls.'] });

    expect(await titlesFound('cell wall')).toEqual(['Cell wall', 'Phrase', 'Words']);
  });

  test('after a restart, a match leads to its page without opening the document', async () => {
    const { pages } = await addDocument(store, { texts: ['Sommaire', 'Les élèves révisent.'] });
    store = await phone.launch();

    const [{ textMatch }] = await search('ELEVES');
    const snippet = await store.dispatch(readSnippet(textMatch));

    expect([snippet.pageId, markedWords(snippet)]).toEqual([pages[1].id, ['élèves']]);
    expect(store.getState().openDocuments.documents).toEqual([]);
  });

  test('an edit is found at once, and what it replaced no longer is', async () => {
    const { id, pages } = await addDocument(store, { texts: ['Mitosis'] });
    await search('mitosis');

    await store.dispatch(editText(id, pages[0].id, 'Meiosis'));

    expect([await titlesFound('meiosis'), await titlesFound('mitosis')]).toEqual([['Biology'], []]);
  });

  test('a document that cannot be read does not hide the others', async () => {
    const broken = await addDocument(store, { title: 'Broken', texts: ['Mitosis'] });
    await addDocument(store, { title: 'Sound', texts: ['Mitosis'] });
    phone.disk.intercept = ({ target }) =>
      target.includes(broken.id) && Promise.reject(new Error('I/O error'));

    expect(await titlesFound('mitosis')).toEqual(['Sound']);
  });

  test('a search that typing has overtaken stops', async () => {
    await addDocument(store, { texts: ['Mitosis'] });
    const controller = new AbortController();

    const searching = search('mito', controller.signal);
    controller.abort();

    await expect(searching).rejects.toThrow('Aborted');
  });
});

test.each([
  ['  Calvin   cycle ', 'The Calvin\ncycle turns. A cycle repeats.', ['Calvin cycle']],
  ['“calvin cycle”', 'The Calvin cycle turns.', ['Calvin cycle']],
  ['cycle calvin', 'Calvin found a cycle here.', ['Calvin', 'cycle']],
  ['chloroplast', 'inside the chloro-\nplasts of a leaf', ['chloro- plasts']],
  ["l'oeuvre", 'Voici l’Œuvre de Zola', ['l’Œuvre']],
  ['مدرسة', 'ذَهَبَ إِلَى الْمَدْرَسَةِ صَبَاحًا', ['الْمَدْرَسَةِ']],
  ['काल', 'कल आधुनिक काल में', ['काल']],
  ['f(x) c++', 'Write f(x) in C++ today', ['f(x)', 'C++']],
])('typing %j marks the words as they are written', (typed, text, words) => {
  expect(markedWords(snippetOf(text, parseQuery(typed)))).toEqual(words);
});

test('a snippet begins a few whole words before the match', () => {
  const { text } = snippetOf(`${'before '.repeat(50)}mitosis${' after'.repeat(50)}`, parseQuery('mitosis'));

  expect(text).toMatch(/^… (before ){3,4}mitosis( after){15,25} …$/);
});

test('the page with the phrase is preferred to an earlier one with its words', () => {
  expect(matchPages(['a wall and a cell', 'none', 'the cell wall'], parseQuery('cell wall'))).toEqual({
    pageIndex: 2,
    isPhrase: true,
    matchingPageCount: 2,
  });
});
