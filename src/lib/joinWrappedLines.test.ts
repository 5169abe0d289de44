import { joinWrappedLines } from './joinWrappedLines';

test.each([
  [
    'English',
    'The sun warms oceans and lakes, and some of\ntheir water rises as vapour above the\nAtlantic.',
  ],
  ['Arabic', 'تسخن الشمس مياه البحار فيتحول جزء منها إلى\nبخار يصعد في الجو.'],
  ['Hindi', 'गर्मियों में ज़मीन समुद्र से जल्दी गरम होती है और\nहवा ऊपर उठती है।'],
])('the lines of a paragraph in %s are joined', (_, printed) => {
  expect(joinWrappedLines(printed)).toBe(printed.replaceAll('\n', ' '));
});

test('a word that was split is closed up, but a double name keeps its hyphen', () => {
  const printed = 'The tide comes in faster than a gal-\nloping horse in the bay of Mont-\nSaint-Michel.';

  expect(joinWrappedLines(printed)).toMatch(/galloping .* Mont-Saint-Michel/);
});

test('a heading stays above its paragraph', () => {
  expect(joinWrappedLines('Tides\nThe sea rises and falls twice a day on\nmost coasts.')).toMatch(
    /^Tides\nThe .* most/,
  );
});

test.each([
  ['paragraphs', 'The sea rises and falls twice a day, and\n\nthe Moon is the main cause'],
  ['a list without bullets', 'Spring tides come at new and full moon\nNeap tides come at the two quarters'],
  ['lettered answers', 'a) because the Moon pulls on the near side\nb) because the wind blows from the sea'],
  ['table rows', 'sodium chloride 58.44 801 1465 2.17\npotassium chloride 74.55 770 1420 1.98'],
  ['formulas', 'f(x) = 3 sin x + 2 cos x + 4 tan x + a\ng(x) = 2 sin x + 5 cos x + 3 tan x + b'],
  ['verse', 'the tide comes in,\nthe tide goes out'],
])('the breaks of %s stay', (_, printed) => {
  expect(joinWrappedLines(printed)).toBe(printed);
});
