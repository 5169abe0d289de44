import { tidyTitle, titleOfFile, titleProblem } from './titles';

test('a pasted title is put on one line', () => {
  expect(tidyTitle('\ufeff Cell\u00a0 biology\r\nweek 2\t')).toBe('Cell biology week 2');
});

test.each(['', '   ', '\u200b\u200f'])('a title with nothing to see is refused (%j)', (typed) => {
  expect(titleProblem(typed)).toBe('Enter a title.');
});

test.each(['a', 'क', '📚', 'e\u0301'])('120 of %s make a title', (character) => {
  expect(titleProblem(character.repeat(120))).toBeNull();
});

test('121 characters are too many for a title', () => {
  expect(titleProblem('a'.repeat(121))).toBe('Use at most 120 characters.');
});

test('a long file name is cut between characters', () => {
  expect(titleOfFile(`${'📚'.repeat(130)}.pdf`)).toBe('📚'.repeat(120));
});

test('a file without a name still gets a title', () => {
  expect(titleOfFile('.pdf')).toBe('Imported PDF');
});
