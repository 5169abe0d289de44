import { spell } from './spelling';

/** An underscore stands for a space that PDFium inferred. */
const glyphsOf = (line: string) =>
  [...line].map((text) => ({ text: text === '_' ? ' ' : text, isInferred: text === '_' }));

test('ligatures become their letters', () => {
  expect(spell(glyphsOf('\ufb01rst'))).toBe('first');
});

test('Arabic presentation forms become ordinary letters', () => {
  expect(spell(glyphsOf('\ufee3\ufee6'))).toBe('من');
});

test('superscripts stay superscripts', () => {
  expect(spell(glyphsOf('4 m²'))).toBe('4 m²');
});

test('the sign of the Arabic ending "-an" follows its letter', () => {
  expect(spell(glyphsOf('بع\u064bضا'))).toBe('بعض\u064bا');
});

test('inferred spaces do not split Hindi words', () => {
  expect(spell(glyphsOf('मा_मले में'))).toBe('मामले में');
});

test('a symbol font’s bullet becomes a bullet', () => {
  expect(spell(glyphsOf('\uf0b7 Rain'))).toBe('• Rain');
});
