import { hasRepeatedOptions, lettersOf } from './questions';

test.each([
  ['a word broken at the end of a line', 'chloro-\nplasts', 'Chloroplasts'],
  ['a ligature from a PDF', 'ﬁnal', 'final'],
  ['an accent stored apart', 'e\u0301te\u0301', 'Été'],
  ['German capitals', 'STRASSE', 'Straße'],
  ['Arabic vowel marks', 'يَتَبَخَّرُ المَاءُ', 'يتبخر الماء'],
  ['a stretched Arabic word', 'المـــاء', 'الماء'],
  ['a hamza that was left off', 'الارض', 'الأرض'],
  ['a Hindi nukta that was left off', 'जमीन', 'ज़मीन'],
  ['a Turkish capital', 'İnsan', 'insan'],
  ['Arabic punctuation', 'الماء، والهواء؟', 'الماء والهواء'],
])('%s does not hide a quote', (_name, text, quote) => {
  expect(lettersOf(text)).toBe(lettersOf(quote));
});

test('Hindi words that differ in a vowel sign are different', () => {
  expect(lettersOf('दिन')).not.toBe(lettersOf('दान'));
});

test('options that differ in a sign or a decimal point are not repeats', () => {
  expect(hasRepeatedOptions(['15', '1.5', '-15', '15%'])).toBe(false);
});
