import { MAX_REQUEST_CHARACTERS } from '@dogear/contract';
import fc from 'fast-check';

import { chunkText } from './chunkText';

const LETTERS = [
  'a',
  'é',
  'e\u0301',
  'ß',
  'ع',
  'لَّ',
  'कि',
  'क्षि',
  'स्त्री',
  '漢',
  '𠮷',
  'น้',
  '😀',
  '👍🏽',
  '👩‍👩‍👧',
  '🇲🇦',
  '❤️',
];
const BREAKS = [' ', '. ', '؟ ', '। ', '。', '\n', '\n\n', '\r\n\r\n', '\u00a0'];

const textOf = (units) => fc.string({ unit: fc.constantFrom(...units), maxLength: 400, size: 'max' });
const anyText = fc.oneof(textOf(LETTERS), textOf([...LETTERS, ...BREAKS]));
const anyLimit = fc.integer({ min: 30, max: 120 });
const SEEDED = { seed: 6, numRuns: 300 };

test('chunks never exceed the limit and rejoin to the text, in every script', () => {
  const wildText = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
  const property = fc.property(fc.oneof(anyText, wildText), anyLimit, (text, limit) => {
    const chunks = chunkText(text, limit);

    expect(chunks.filter((chunk) => chunk.length === 0 || chunk.length > limit)).toEqual([]);
    expect(chunks.join('')).toBe(text);
  });

  fc.assert(property, SEEDED);
});

test('no cut falls inside a character', () => {
  const charactersOf = (text) => Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
  const property = fc.property(textOf(LETTERS), anyLimit, (text, limit) => {
    expect(chunkText(text, limit).flatMap(charactersOf)).toEqual(charactersOf(text));
  });

  fc.assert(property, SEEDED);
});

test('a text of exactly the request limit stays whole', () => {
  expect(chunkText('word '.repeat(MAX_REQUEST_CHARACTERS / 5))).toHaveLength(1);
});

test('a paragraph break is preferred to a later sentence end', () => {
  expect(chunkText('One.\n\nTwo. Three. Four.', 20)).toEqual(['One.\n\n', 'Two. Three. Four.']);
});

test('a paragraph break may be written as Windows writes it', () => {
  expect(chunkText('One\r\n \r\nTwo. Three. Four', 20)).toEqual(['One\r\n \r\n', 'Two. Three. Four']);
});

test('a paragraph over the limit is cut after a sentence', () => {
  expect(chunkText('पहला वाक्य। दूसरा लंबा वाक्य', 20)).toEqual(['पहला वाक्य। ', 'दूसरा लंबा वाक्य']);
});

test('a sentence over the limit is cut after a word', () => {
  expect(chunkText('pi is about 3.14159265', 20)).toEqual(['pi is about ', '3.14159265']);
});
