import sharp from 'sharp';

import { startOcrServer, type OcrServer } from '../../../test/helpers/ocrServer';
import { linesAt, printPage, SENTENCES } from '../../../test/helpers/printedPages';

const INTRODUCTION = linesAt(80, 60, SENTENCES.en);

let server: OcrServer;
beforeAll(async () => {
  server = await startOcrServer();
});
afterAll(() => server.stop());

const textOf = async (items: Parameters<typeof printPage>[0]) =>
  (await server.read({ image: await printPage(items) })).text;

describe('worksheets', () => {
  test('sums keep their terms apart', async () => {
    const sums = ['a) 12 + 9 =', 'b) 2x + 5 = 31', '8 + 8 + 8 ='];

    expect(await textOf([...INTRODUCTION, ...linesAt(80, 180, sums)])).toContain(sums.join('\n'));
  });

  test('a tick box is not read as letters', async () => {
    const tickBox = [
      { x: 80, y: 186, width: 20, height: 20, color: 'black' },
      { x: 82, y: 188, width: 16, height: 16, color: 'white' },
    ];

    expect(await textOf([...INTRODUCTION, ...tickBox, { text: 'Fog', x: 112, y: 180 }])).toContain('☐ Fog');
  });

  test('a line that starts with the letter O gets no tick box', async () => {
    expect(await textOf([...INTRODUCTION, { text: 'O  gentle rain', x: 80, y: 180 }])).toContain('O gentle');
  });

  test('the box around a word of a diagram is not read', async () => {
    const box = [
      { x: 200, y: 198, width: 84, height: 36, color: 'black' },
      { x: 202, y: 200, width: 80, height: 32, color: 'white' },
    ];

    expect(await textOf([...INTRODUCTION, ...box, { text: 'Rivers', x: 208, y: 200 }])).toMatch(
      /\n\nRivers$/,
    );
  });

  test('a question keeps its marks in the far margin', async () => {
    expect(await textOf([...INTRODUCTION, { text: '[2]', x: 720, y: 100 }])).toContain('rain back. [2]');
  });
});

describe('lists and tables', () => {
  const causes = [
    'The sun warms the sea',
    'The air rises and cools',
    'The drops grow heavy',
    'The ground is soaked',
  ];
  const effects = [
    'so the water evaporates',
    'so the vapour condenses',
    'so the rain starts to fall',
    'so the streams run high',
  ];

  test('a contents page keeps its page numbers', async () => {
    const leaders = [171, 211, 251].flatMap((y) =>
      Array.from({ length: 80 }, (_, dot) => ({
        x: 214 + 6 * dot,
        y,
        width: 2.6,
        height: 3.2,
        color: 'black',
      })),
    );

    const text = await textOf([
      ...linesAt(80, 150, ['The oceans', 'The clouds', 'The rivers']),
      ...leaders,
      ...linesAt(694, 150, ['4', '27', '48']),
    ]);

    expect(text.replace(/[ .]+/g, ' ')).toBe('The oceans 4\nThe clouds 27\nThe rivers 48');
  });

  test('a ruled table with long cells is read row by row', async () => {
    const rules = [145, 185, 225, 265, 305].map((y) => ({ x: 60, y, width: 680, height: 1, color: 'black' }));

    expect(await textOf([...rules, ...linesAt(80, 150, causes), ...linesAt(420, 150, effects)])).toBe(
      causes.map((cause, row) => `${cause} ${effects[row]}`).join('\n'),
    );
  });

  test('a ruled table whose cells have two lines is read cell by cell', async () => {
    const rules = [145, 225, 305].map((y) => ({ x: 60, y, width: 680, height: 1, color: 'black' }));

    const text = await textOf([...rules, ...linesAt(80, 150, causes), ...linesAt(420, 150, effects)]);

    const cells = [causes.slice(0, 2), effects.slice(0, 2), causes.slice(2), effects.slice(2)];
    expect(text.split(/\n+/)).toEqual(cells.flat());
  });

  const terms = [
    'to look something up',
    'to give up a habit',
    'to get along with the others',
    'to run out of paper',
  ];
  const meanings = [
    'to search for it in a book',
    'to stop doing it',
    'to be friendly with them',
    'to have none left',
  ];

  test('a vocabulary list without rules keeps each term with its meaning', async () => {
    expect(await textOf([...linesAt(60, 150, terms), ...linesAt(440, 150, meanings)])).toBe(
      terms.map((term, row) => `${term} ${meanings[row]}`).join('\n'),
    );
  });

  test('two bulleted lists side by side are read one after the other', async () => {
    const [left, right] = [terms, meanings].map((list) => list.map((item) => `• ${item}`));

    expect(await textOf([...linesAt(40, 150, left), ...linesAt(440, 150, right)])).toBe(
      [...left, ...right].join('\n'),
    );
  });

  test('a vocabulary list keeps its short Arabic words', async () => {
    const text = await textOf([
      ...linesAt(80, 60, SENTENCES.fr),
      ...linesAt(80, 180, ['le stylo', 'la lune']),
      ...linesAt(400, 176, ['قلم', 'قمر']),
    ]);

    expect(text).toContain('le stylo قلم\nla lune قمر');
  });

  test('an English term of two words keeps its order in an Arabic line', async () => {
    const text = await textOf([
      ...linesAt(700, 100, [...SENTENCES.ar, 'يمتص النبات من الهواء غاز']),
      { text: 'carbon dioxide', x: 235, y: 187 },
    ]);

    expect(text).toContain('غاز carbon dioxide');
  });
});

describe('short words that stand alone', () => {
  const wordsUnderIntroduction = async (words: string[], y: number) =>
    (await textOf([...INTRODUCTION, ...linesAt(80, y, words)])).split(/\n+/).slice(INTRODUCTION.length);

  test('they are kept far from any longer line', async () => {
    expect(await wordsUnderIntroduction(['be', 'up'], 380)).toEqual(['be', 'up']);
  });

  test('they keep their dots', async () => {
    expect(await wordsUnderIntroduction(['in', 'air', 'mix'], 160)).toEqual(['in', 'air', 'mix']);
  });

  test('those without tall letters are not read as capitals', async () => {
    expect(await wordsUnderIntroduction(['cos', 'was', 'as'], 160)).toEqual(['cos', 'was', 'as']);
  });
});

describe('colours', () => {
  test.each(['#aaa', 'orange'])('a line in %s is read beside black ones', async (color) => {
    const text = await textOf([...INTRODUCTION, ...linesAt(80, 180, ['Things to remember'], color)]);

    expect(text).toContain('Things to remember');
  });

  test('pale words in a black line are read', async () => {
    const text = await textOf([
      ...INTRODUCTION,
      { text: 'The answer is', x: 80, y: 180 },
      { text: 'written in grey', x: 246, y: 180, color: '#bbb' },
    ]);

    expect(text).toContain('The answer is written in grey');
  });

  test.each(['#6d6', '#f7a'])('a line highlighted in %s is read', async (color) => {
    const highlight = { x: 76, y: 182, width: 250, height: 30, color };

    const text = await textOf([...INTRODUCTION, highlight, ...linesAt(80, 180, ['Learn these dates'])]);

    expect(text).toContain('Learn these dates');
  });
});

test('the end of a long screenshot is read', async () => {
  const image = await sharp(await printPage(INTRODUCTION))
    .extend({ top: 13_000, background: 'white' })
    .toBuffer();

  expect((await server.read({ image })).text).toBe(SENTENCES.en.join('\n'));
});
