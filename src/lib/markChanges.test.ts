import fc from 'fast-check';

import { markChanges } from './markChanges';

const marked = (pieces) => pieces.filter((piece) => piece.isMarked).map((piece) => piece.text);
const unmarkedWords = (pieces) =>
  pieces.flatMap((piece) => (piece.isMarked ? [] : (piece.text.match(/\S+/g) ?? [])));
const joined = (pieces) => pieces.map((piece) => piece.text).join('');

const anyText = fc.string({
  unit: fc.constantFrom('a', 'b', 'ع', '7', ' ', ' ', '\n'),
  maxLength: 80,
  size: 'max',
});

test('an altered number is marked on both sides', () => {
  const { original, improved } = markChanges('Take 15 mg twice a day.', 'Take 1.5 mg twice a day.');

  expect([marked(original), marked(improved)]).toEqual([['15'], ['1.5']]);
});

test('two numbers that swapped places are marked', () => {
  const { improved } = markChanges('from 1914 until the year 1918', 'from 1918 until the year 1914');

  expect(marked(improved)).toEqual(['1918', '1914']);
});

test('a dropped word is marked in the original', () => {
  expect(marked(markChanges('It is not safe.', 'It is safe.').original)).toEqual(['not']);
});

test('joined lines are no change', () => {
  expect(marked(markChanges('a broken\nline', 'a broken line').improved)).toEqual([]);
});

test('neighbouring changes share one mark', () => {
  expect(marked(markChanges('see tbe cel1 wall', 'see the cell wall').improved)).toEqual(['the cell']);
});

test('a long page with hundreds of slips has only those marked', () => {
  const page = (word) => Array.from({ length: 600 }, (_, line) => `line${line} has ${word} slip`).join('\n');

  expect(marked(markChanges(page('0ne'), page('one')).improved)).toEqual(Array(600).fill('one'));
});

test('no change goes unmarked', () => {
  const property = fc.property(anyText, anyText, (first, second) => {
    const { original, improved } = markChanges(first, second);

    expect(unmarkedWords(original)).toEqual(unmarkedWords(improved));
  });

  fc.assert(property, { seed: 5 });
});

test('marking leaves both texts as they are', () => {
  const property = fc.property(anyText, anyText, (first, second) => {
    const { original, improved } = markChanges(first, second);

    expect([joined(original), joined(improved)]).toEqual([first, second]);
  });

  fc.assert(property, { seed: 5 });
});
