import { layOutParagraphs } from './readingLayout';
import type { Paragraph } from './readingLayout';

const RIGHT_TO_LEFT_MARK = '\u200F';

const textOf = (paragraph: Paragraph) => paragraph.spans.map((span) => span.text).join('');
const markedIn = (paragraph: Paragraph) =>
  paragraph.spans.filter((span) => span.isMarked).map((span) => span.text);

test('a blank line starts a paragraph, and a single line break does not', () => {
  expect(layOutParagraphs('One\ntwo\n \nThree').map(textOf)).toEqual(['One\ntwo', 'Three']);
});

test('each paragraph has its own direction', () => {
  const paragraphs = layOutParagraphs('The cell\n\nالخلية الحية');

  expect(paragraphs.map((paragraph) => paragraph.direction)).toEqual(['ltr', 'rtl']);
});

test('only the Arabic line that opens with a French term gets a right-to-left mark', () => {
  const [paragraph] = layOutParagraphs('الخلية الحية\nADN هو حامل المعلومات');

  expect(textOf(paragraph)).toBe(`الخلية الحية\n${RIGHT_TO_LEFT_MARK}ADN هو حامل المعلومات`);
});

test('a mark that crosses a paragraph break shows on both sides of it', () => {
  const paragraphs = layOutParagraphs('one two\n\nthree four', [{ start: 4, end: 14 }]);

  expect(paragraphs.map(markedIn)).toEqual([['two'], ['three']]);
});
