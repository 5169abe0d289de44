import { excerptOf, pageIdsOfQuotes } from './quizExcerpt';

const TWO_PAGES = {
  text: 'Bees dance. They point to\n\nthe flowers. Wasps do not.',
  pages: [
    { pageId: 'first', pageNumber: 1, start: 0, end: 25 },
    { pageId: 'second', pageNumber: 2, start: 27, end: 53 },
  ],
};

test('an excerpt never ends inside a character', () => {
  const { text } = excerptOf({ text: `${'a'.repeat(11_999)}𝑥`, pages: [] }, null);

  expect(text).toBe('a'.repeat(11_999));
});

test('a text that fits whole has no page range', () => {
  expect(excerptOf(TWO_PAGES, null).pageRange).toBeNull();
});

test('a quote that runs over a page break belongs to the page where it begins', () => {
  expect(pageIdsOfQuotes(excerptOf(TWO_PAGES, null), ['They point to the flowers.'])).toEqual(['first']);
});

test('a quote is found whatever its case and punctuation', () => {
  expect(pageIdsOfQuotes(excerptOf(TWO_PAGES, null), ['“The flowers: wasps do not”'])).toEqual(['second']);
});

test('a quote that is nowhere has no page', () => {
  expect(pageIdsOfQuotes(excerptOf(TWO_PAGES, null), ['Ants march.'])).toEqual([null]);
});
