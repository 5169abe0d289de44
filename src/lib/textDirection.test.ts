import { mainScript, textDirection } from './textDirection';

test('Arabic runs right to left', () => {
  expect(textDirection('الخلية هي وحدة الحياة')).toBe('rtl');
});

test('Arabic that opens with a French term still runs right to left', () => {
  expect(textDirection('La photosynthèse هي عملية حيوية')).toBe('rtl');
});

test('French that opens with an Arabic word still runs left to right', () => {
  expect(textDirection('كتاب veut dire livre')).toBe('ltr');
});

test('numbers and signs do not outvote the words', () => {
  expect(textDirection('احسب 12 + 30 = 42')).toBe('rtl');
});

test('Hebrew runs right to left', () => {
  expect(textDirection('התא הוא יחידת החיים')).toBe('rtl');
});

test('text without letters runs left to right', () => {
  expect(textDirection('12 + 30')).toBe('ltr');
});

test.each([
  ['arabic', 'ADN هو حامل المعلومات'],
  ['devanagari', 'DNA जीवन का आधार है'],
  ['other', 'The word कमल means lotus'],
])('the main script is %s in “%s”', (script, text) => {
  expect(mainScript(text)).toBe(script);
});
