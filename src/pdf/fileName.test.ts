import fc from 'fast-check';

import { pdfFileName } from './fileName';

test.each([
  ['Biology, week 3', 'Biology, week 3.pdf'],
  ['Maths 12/03: a\\b?', 'Maths 12.03 a b.pdf'],
  ['../../notes', 'notes.pdf'],
  ['Révision 🧬 ❤️ finale', 'Révision finale.pdf'],
  ['درس العلوم', 'درس العلوم.pdf'],
  ['📚', 'Document.pdf'],
  ['CON', 'CON_.pdf'],
])('"%s" is saved as "%s"', (title, name) => {
  expect(pdfFileName(title)).toBe(name);
});

test('a long Hindi title is cut between letters, with their vowel signs', () => {
  expect(pdfFileName('की'.repeat(60))).toMatch(/^(की)+\.pdf$/);
});

test('any title gives a name that file systems take', () => {
  const isSafe = fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), (title) => {
    const name = pdfFileName(title, 'Study pack');
    expect(name).toMatch(/^[^. ][^\0-\x1f"*/:<>?\\|%#]*\.pdf$/);
    expect(Buffer.byteLength(name)).toBeLessThan(255);
  });
  fc.assert(isSafe, { seed: 1 });
});
