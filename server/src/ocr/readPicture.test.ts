import { LOW_OCR_CONFIDENCE, OCR_LANGUAGES, UNREADABLE_MARK } from '@dogear/contract';
import sharp from 'sharp';

import { startOcrServer, type OcrServer } from '../../../test/helpers/ocrServer';
import { linesAt, PAGE, printPage, redraw, SENTENCES } from '../../../test/helpers/printedPages';

const PROSE = [
  'Water rises from the warm sea and forms the clouds.',
  'The wind carries them over the hills and the plains.',
  'There the air grows cold and the rain begins to fall.',
];
const LEFT_COLUMN = [
  'Water rises from the sea',
  'and forms heavy clouds',
  'which the wind carries',
  'over the hills and plains',
];
const RIGHT_COLUMN = [
  'until the air grows cold',
  'and the rain starts to fall',
  'into streams that lead',
  'back down to the coast.',
];
const COLUMNS = [...linesAt(80, 150, LEFT_COLUMN), ...linesAt(400, 150, RIGHT_COLUMN)];

let server: OcrServer;
beforeAll(async () => {
  server = await startOcrServer();
});
afterAll(() => server.stop());

const printProse = () => printPage(linesAt(80, 150, PROSE));
const textOf = async (image: Buffer) => (await server.read({ image })).text;

describe('languages', () => {
  test.each(OCR_LANGUAGES)('a page in "%s" is read without being told its language', async (language) => {
    const image = await printPage(linesAt(language === 'ar' ? 700 : 80, 150, SENTENCES[language]));

    expect(await server.read({ image })).toMatchObject({ text: SENTENCES[language].join('\n'), language });
  });

  test('a wrong hint does not spoil the reading', async () => {
    const image = await printPage(linesAt(80, 150, SENTENCES.fr));

    expect(await server.read({ image, language: 'ar' })).toMatchObject({
      text: SENTENCES.fr.join('\n'),
      language: 'fr',
    });
  });

  test('an Arabic line on an English page is read as Arabic', async () => {
    const image = await printPage([...linesAt(80, 100, PROSE), { text: SENTENCES.ar[0], x: 680, y: 230 }]);

    expect(await textOf(image)).toContain(SENTENCES.ar[0]);
  });

  test('an English term in a Hindi line is read in Latin letters', async () => {
    const image = await printPage(linesAt(80, 150, [...SENTENCES.hi, 'इस काम को evaporation कहा जाता है']));

    expect(await textOf(image)).toContain('को evaporation कहा');
  });
});

describe('photos', () => {
  test.each([90, 180, 270])('a page that needs a turn of %d° is read, and says so', async (turn) => {
    const image = await sharp(await printProse())
      .rotate(-turn)
      .toBuffer();

    expect(await server.read({ image })).toMatchObject({ text: PROSE.join('\n'), turn });
  });

  test('a photo that its EXIF tag sets upright needs no turn', async () => {
    const image = await sharp(await printProse())
      .rotate(-90)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    expect(await server.read({ image })).toMatchObject({ text: PROSE.join('\n'), turn: 0 });
  });

  test('a tilted page is read', async () => {
    const image = await sharp(await printProse())
      .rotate(25, { background: '#543' })
      .toBuffer();

    expect(await textOf(image)).toBe(PROSE.join('\n'));
  });

  test('lines that curve like a book’s page are read', async () => {
    const image = await redraw(await printProse(), (x, y, at) => at(x, y + (x - 400) ** 2 / 2500));

    expect(await textOf(image)).toBe(PROSE.join('\n'));
  });

  test('writing in a hard shadow is read', async () => {
    const image = await redraw(await printProse(), (x, y, at) => at(x, y) * (x + y > 600 ? 0.4 : 0.9));

    expect(await textOf(image)).toBe(PROSE.join('\n'));
  });

  test('a few words on bright, grainy paper are read', async () => {
    const grain = (x: number, y: number) => Math.abs(Math.sin(x * y + x) * 10_000) % 16;
    const page = await printPage(linesAt(80, 150, ['The water cycle']));
    const image = await redraw(page, (x, y, at) => Math.max(0, at(x, y) - grain(x, y)));

    expect(await textOf(image)).toBe('The water cycle');
  });

  test('black writing on a transparent ground is read', async () => {
    expect(await textOf(await printPage(linesAt(80, 150, PROSE), 'transparent'))).toBe(PROSE.join('\n'));
  });

  test('light writing on a dark slide is read', async () => {
    expect(await textOf(await printPage(linesAt(80, 150, PROSE, 'white'), '#123'))).toBe(PROSE.join('\n'));
  });
});

describe('layout', () => {
  test('a line’s box is in fractions of the page after its turn', async () => {
    const upright = await printPage(linesAt(200, 100, SENTENCES.en.slice(0, 1)));
    const { info: ink } = await sharp(upright).trim().toBuffer({ resolveWithObject: true });

    const { lines } = await server.read({ image: await sharp(upright).rotate(90).toBuffer() });

    expect(lines[0].box).toEqual({
      x: expect.closeTo(-ink.trimOffsetLeft! / PAGE.width),
      y: expect.closeTo(-ink.trimOffsetTop! / PAGE.height),
      w: expect.closeTo(ink.width / PAGE.width),
      h: expect.closeTo(ink.height / PAGE.height),
    });
  });

  test('paragraphs are parted by an empty line', async () => {
    const image = await printPage([...linesAt(80, 80, PROSE), ...linesAt(80, 230, SENTENCES.en)]);

    expect(await textOf(image)).toBe(`${PROSE.join('\n')}\n\n${SENTENCES.en.join('\n')}`);
  });

  test('columns are read one after the other', async () => {
    expect(await textOf(await printPage(COLUMNS))).toBe([...LEFT_COLUMN, ...RIGHT_COLUMN].join('\n'));
  });

  test('specks in a gutter do not cut the columns into rows', async () => {
    const specks = [187, 227].map((y) => ({ x: 378, y, width: 6, height: 2, color: 'black' }));

    expect(await textOf(await printPage([...specks, ...COLUMNS]))).toBe(
      [...LEFT_COLUMN, ...RIGHT_COLUMN].join('\n'),
    );
  });

  test('columns that lean are read one after the other', async () => {
    const image = await redraw(await printPage(COLUMNS), (x, y, at) => at(x + 0.18 * (y - 230), y));

    expect(await textOf(image)).toBe([...LEFT_COLUMN, ...RIGHT_COLUMN].join('\n'));
  });

  test('Arabic columns are read from the right', async () => {
    const [first, second] = SENTENCES.ar.map((line) => Array(4).fill(line));
    const image = await printPage([...linesAt(780, 150, first), ...linesAt(370, 150, second)]);

    expect(await textOf(image)).toBe([...first, ...second].join('\n'));
  });

  test('lines that are set so tightly that they touch are all read', async () => {
    const image = await printPage(PROSE.map((text, index) => ({ text, x: 80, y: 150 + 23 * index })));

    expect(await textOf(image)).toBe(PROSE.join('\n'));
  });

  test('a table is read row by row', async () => {
    const image = await printPage([
      ...linesAt(80, 150, ['Hydrogen', 'Carbon', 'Oxygen']),
      ...linesAt(400, 150, ['1.008', '12.011', '15.999']),
    ]);

    expect(await textOf(image)).toBe('Hydrogen 1.008\nCarbon 12.011\nOxygen 15.999');
  });

  test('a white heading on a coloured bar is read with the page', async () => {
    const bar = { x: 60, y: 60, width: 680, height: 60, color: '#922' };
    const image = await printPage([
      bar,
      ...linesAt(80, 75, ['The water cycle'], 'white'),
      ...linesAt(80, 150, PROSE),
    ]);

    expect(await textOf(image)).toBe(`The water cycle\n\n${PROSE.join('\n')}`);
  });

  test('writing on ruled paper is read', async () => {
    const rules = [174, 214, 254, 294, 334].map((y) => ({ x: 20, y, width: 760, height: 1, color: '#444' }));
    const margin = { x: 50, y: 0, width: 1, height: PAGE.height, color: '#444' };

    expect(await textOf(await printPage([...rules, margin, ...linesAt(80, 150, PROSE)]))).toBe(
      PROSE.join('\n'),
    );
  });

  test('bullets stay bullets', async () => {
    const list = LEFT_COLUMN.map((line) => `• ${line}`);

    expect(await textOf(await printPage(linesAt(80, 150, list)))).toBe(list.join('\n'));
  });
});

describe('what cannot be read', () => {
  test('a blank page on a desk gives no text', async () => {
    const image = await printPage([{ x: 150, y: 40, width: 500, height: 420, color: '#eee' }], '#543');

    expect(await server.read({ image })).toEqual({
      text: '',
      language: null,
      confidence: 1,
      turn: 0,
      lines: [],
    });
  });

  test('the grain of a desk is not read as part of the lines beside it', async () => {
    const grain = (x: number, y: number) =>
      100 + 30 * Math.sin(y / 3 + Math.sin(x / 40)) * Math.sin(x / 25 + y / 17);
    const page = await printPage(linesAt(170, 150, PROSE));
    const image = await redraw(page, (x, y, at) => (x < 155 ? Math.min(110, grain(x, y)) : at(x, y)));

    expect(await textOf(image)).toBe(PROSE.join('\n'));
  });

  test('specks in the margin are left out', async () => {
    const specks = [30, 170, 330, 460].map((y) => ({
      x: 12 + y / 20,
      y,
      width: 5,
      height: 9,
      color: 'black',
    }));

    expect(await textOf(await printPage([...specks, ...linesAt(120, 150, PROSE)]))).toBe(PROSE.join('\n'));
  });

  test('a worksheet’s dotted lines are left out', async () => {
    const image = await printPage(linesAt(80, 100, [...SENTENCES.en, ...Array(5).fill('. '.repeat(40))]));

    expect(await textOf(image)).toBe(SENTENCES.en.join('\n'));
  });

  test('a line that cannot be read is marked in its place', async () => {
    const isInSecondLine = (y: number) => y > 188 && y < 226;
    const image = await redraw(await printProse(), (x, y, at) => at(x, isInSecondLine(y) ? 414 - y : y));

    expect(await textOf(image)).toBe([PROSE[0], UNREADABLE_MARK, PROSE[2]].join('\n'));
  });

  test('blurred lines in a shadow are marked', async () => {
    const shaded = await redraw(await printProse(), (x, y, at) => at(x, y) * (y < 400 ? 0.55 : 1));
    const image = await sharp(shaded).blur(4).toBuffer();

    expect(await textOf(image)).toBe(PROSE.map(() => UNREADABLE_MARK).join('\n'));
  });

  test('a page that is out of focus has low confidence', async () => {
    const image = await sharp(await printProse())
      .blur(5)
      .toBuffer();

    expect((await server.read({ image })).confidence).toBeLessThan(LOW_OCR_CONFIDENCE);
  });
});
