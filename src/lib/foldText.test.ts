import { foldText } from './foldText';

test.each([
  ['case', 'PHOTOSYNTHESIS', 'photosynthesis'],
  ['accents', 'Élève à l’œuvre', "eleve a l'oeuvre"],
  ['accents stored apart from their letter', 'e\u0301le\u0300ve', 'élève'],
  ['the German sharp s', 'Straße', 'STRASSE'],
  ['the Turkish dotted and dotless i', 'İSTANBUL ılık', 'istanbul ilik'],
  ['a PDF’s ligatures', 'deﬁnition', 'definition'],
  ['subscripts', 'CO₂', 'co2'],
  ['Arabic vowel marks', 'مُحَمَّدٌ', 'محمد'],
  ['the hamza on an alef', 'أحمد إلى آخر', 'احمد الى اخر'],
  ['stretched Arabic', 'العـــربية', 'العربية'],
  ['Arabic presentation forms', 'ﺳﻼﻡ', 'سلام'],
  ['Arabic and Hindi digits', '١٩٥٦ १९४७', '1956 1947'],
  ['the Hindi nukta', 'ज़रूरत', 'जरूरत'],
  ['a word broken over two lines', 'chloro-\r\nplast', 'chloroplast'],
  ['the kind of dash', '1914–1918', '1914-1918'],
  ['line breaks, tabs and hard spaces', 'the\nCalvin \t cycle\u00a0turns', 'the Calvin cycle turns'],
  ['invisible characters that come with pasted text', '\ufeff\u200fmito\u00adchon\u200bdria', 'mitochondria'],
])('folding ignores %s', (_, written, typed) => {
  expect(foldText(written)).toBe(foldText(typed));
});

test('Hindi words that differ in a vowel sign stay different', () => {
  expect(new Set(['कल', 'काल', 'कुल', 'कील', 'केल'].map(foldText)).size).toBe(5);
});

test('a range of numbers is not one number', () => {
  expect(foldText('10-12')).not.toBe(foldText('1012'));
});
