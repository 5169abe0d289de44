import { unusedName } from './unusedName';

test('a free name is kept', () => {
  expect(unusedName('Notes.pdf', ['Other.pdf'])).toBe('Notes.pdf');
});

test('a taken name gets the first free number, before its extension', () => {
  expect(unusedName('Ch. 1.pdf', ['Ch. 1.pdf', 'Ch. 1 (2).pdf'])).toBe('Ch. 1 (3).pdf');
});

test('a name that differs only in case is taken', () => {
  expect(unusedName('Notes.pdf', ['NOTES.PDF'])).toBe('Notes (2).pdf');
});

test('a name whose accents iOS has decomposed is taken', () => {
  expect(unusedName('Résumé.pdf', ['Résumé.pdf'.normalize('NFD')])).toBe('Résumé (2).pdf');
});
