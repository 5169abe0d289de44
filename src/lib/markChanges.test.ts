import fc from 'fast-check';

import { markChanges } from './markChanges';

function marked(passages, side) {
  return passages.flatMap(({ [side]: { text, marks } }) =>
    marks.map(({ start, end }) => text.slice(start, end)),
  );
}

function unmarkedWords({ text, marks }) {
  const words = [...text.matchAll(/\S+/g)];
  return words.filter(({ index }) => !marks.some(({ start, end }) => index >= start && index < end)).flat();
}

const anyText = fc.string({
  unit: fc.constantFrom('a', 'ع', '7', '.', ' ', ' ', '\n'),
  maxLength: 200,
  size: 'max',
});

test('an altered number is marked on both sides', () => {
  const passages = markChanges('Take 15 mg twice a day.', 'Take 1.5 mg twice a day.');

  expect([marked(passages, 'original'), marked(passages, 'improved')]).toEqual([['15'], ['1.5']]);
});

test('two numbers that swapped places are marked', () => {
  const passages = markChanges('from 1914 until the year 1918', 'from 1918 until the year 1914');

  expect(marked(passages, 'improved')).toEqual(['1918', '1914']);
});

test('a dropped word is marked in the original', () => {
  expect(marked(markChanges('It is not safe.', 'It is safe.'), 'original')).toEqual(['not']);
});

test('joined lines are not marked', () => {
  expect(marked(markChanges('a broken\nline', 'a broken line'), 'improved')).toEqual([]);
});

test('neighbouring changes share one mark', () => {
  expect(marked(markChanges('see tbe cel1 wall', 'see the cell wall'), 'improved')).toEqual(['the cell']);
});

test('a long page with hundreds of slips has only those marked', () => {
  const page = (word) => Array.from({ length: 600 }, (_, line) => `line${line} has ${word} slip`).join('\n');

  expect(marked(markChanges(page('0ne'), page('one')), 'improved')).toEqual(Array(600).fill('one'));
});

test('both versions are cut after the same sentence', () => {
  const longSentence = `${'word '.repeat(20)}end.`;

  const [, second] = markChanges(`| ~ ${longSentence} Tbe rest.`, `${longSentence} The rest.`);

  expect([second.original.text, second.improved.text]).toEqual(['Tbe rest.', 'The rest.']);
});

test('no change goes unmarked', () => {
  const property = fc.property(anyText, anyText, (first, second) => {
    for (const { original, improved } of markChanges(first, second)) {
      expect(unmarkedWords(original)).toEqual(unmarkedWords(improved));
    }
  });

  fc.assert(property, { seed: 5 });
});

test('the passages hold every word of both versions', () => {
  const property = fc.property(anyText, anyText, (first, second) => {
    const passages = markChanges(first, second);
    const wordsOn = (side) =>
      passages
        .map((passage) => passage[side].text)
        .join(' ')
        .match(/\S+/g);

    expect([wordsOn('original'), wordsOn('improved')]).toEqual([first.match(/\S+/g), second.match(/\S+/g)]);
  });

  fc.assert(property, { seed: 5 });
});
