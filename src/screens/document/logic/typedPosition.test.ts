import { indexOfTypedPosition } from './typedPosition';

test.each(['12', ' 12 ', '١٢', '१२'])('“%s” is the twelfth position', (typed) => {
  expect(indexOfTypedPosition(typed, 12)).toBe(11);
});

test.each(['', '0', '13', '1.5', 'two'])('“%s” is refused for a document of 12 pages', (typed) => {
  expect(() => indexOfTypedPosition(typed, 12)).toThrow('Enter a number from 1 to 12.');
});
