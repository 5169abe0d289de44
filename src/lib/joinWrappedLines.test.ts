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

test.each([
  ['gal-\nloping', 'galloping'],
  ['Mont-\nBlanc', 'Mont-Blanc'],
  ['well-\nknown', 'well-known'],
  ['x-\naxis', 'x-axis'],
  ['24-\nhour', '24-hour'],
  ['DNA-\nbinding', 'DNA-binding'],
  ['up-to-\ndate', 'up-to-date'],
  ['pre-\nand post-war', 'pre- and post-war'],
])('%j is joined as “%s”', (broken, joined) => {
  const printed = `A sentence may well run on and on, until\nit is long enough to end a line in the ${broken} case.`;

  expect(joinWrappedLines(printed)).toContain(` ${joined} `);
});

test('a hyphen stays when the page has it in the same word elsewhere', () => {
  const printed =
    'Light-dependent reactions\n\nOxygen is set free by the so-called light-\ndependent reactions.';

  expect(joinWrappedLines(printed)).toContain('light-dependent');
});

test('a table straight under a paragraph keeps its rows', () => {
  const table = '\nSodium chloride 58.44 801 1465 2.17\nPotassium chloride 74.55 770 1420 1.98';
  const prose = 'These salts have much in common, as the\nfigures in the following table show.';

  expect(joinWrappedLines(prose + table)).toBe(prose.replace('\n', ' ') + table);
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
  [
    'table rows that end in words',
    'sodium chloride 58.44 801 white solid\npotassium iodide 166.0 681 white solid',
  ],
  [
    'items that end in semicolons',
    'the pull of the Moon on the near side;\nthe wind that blows in from the sea',
  ],
  [
    'an Arabic list without bullets',
    'تبخر مياه البحار والمحيطات بفعل حرارة الشمس\nتكاثف البخار\nسقوط الأمطار\nجريان الأنهار',
  ],
  ['verse', 'the tide comes in,\nthe tide goes out'],
])('the breaks of %s stay', (_, printed) => {
  expect(joinWrappedLines(printed)).toBe(printed);
});
