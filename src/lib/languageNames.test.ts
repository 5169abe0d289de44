import { LANGUAGES } from '../data/languages';
import { languageChoices, languageName, toLanguage } from './languageNames';

test.each([
  [' FRENCH ', 'fr'],
  ['francais', 'fr'],
  ['fr-CA', 'fr'],
  ['العربية', 'ar'],
  ['Darija', 'ary'],
  ['zh-Hant-TW', 'zh-Hant'],
  ['nb-NO', 'no'],
  ['Swiss  German', 'Swiss German'],
])('“%s” is stored as %s', (typed, language) => {
  expect(toLanguage(typed)).toBe(language);
});

test('no spelling belongs to two languages', () => {
  for (const { code, name, otherNames } of LANGUAGES) {
    expect(new Set([code, name, ...otherNames].map(toLanguage))).toEqual(new Set([code]));
  }
});

test('a typed name is shown with a capital', () => {
  expect(languageName('klingon')).toBe('Klingon');
});

test('the picker lists the seven named languages, then the phone’s', () => {
  expect(languageChoices('it-IT', 'fr').map(({ label }) => label)).toEqual([
    'English',
    'French',
    'Spanish',
    'Arabic',
    'German',
    'Hindi',
    'Moroccan Arabic',
    'Italian',
  ]);
});
