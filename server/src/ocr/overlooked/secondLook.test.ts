import { LOW_OCR_CONFIDENCE, UNREADABLE_MARK } from '@dogear/contract';
import sharp from 'sharp';

import { startOcrServer, type OcrServer } from '../../../../test/helpers/ocrServer';
import { linesAt, PAGE, printPage, redraw, SENTENCES } from '../../../../test/helpers/printedPages';

const BODY = linesAt(120, 40, SENTENCES.en);
const NOTE = 'Bring your notes to the next lesson';
const PALE_GREY = '#ddd';

let server: OcrServer;
beforeAll(async () => {
  server = await startOcrServer();
});
afterAll(() => server.stop());

const linesOf = async (image: Buffer) => (await server.read({ image })).lines.map((line) => line.text);
const printWithNote = (color: string) => printPage([...BODY, ...linesAt(120, 120, [NOTE], color)]);
const isInNote = (y: number) => y > 118;

describe('giant letters', () => {
  const title = { text: 'Rain', x: 80, y: 110, size: 300 };

  test('a giant title is read with the small print', async () => {
    expect(await linesOf(await printPage([...BODY, title]))).toEqual([...SENTENCES.en, 'Rain']);
  });

  test('a giant title is read when it is all that the page says', async () => {
    const image = await sharp(await printPage([title]))
      .resize(2 * PAGE.width)
      .toBuffer();

    expect(await linesOf(image)).toEqual(['Rain']);
  });

  test('the bars of a chart are not taken for a title', async () => {
    const bars = [120, 200, 260, 160, 220].map((height, index) => ({
      x: 120 + 90 * index,
      y: 440 - height,
      width: 50,
      height,
      color: '#247',
    }));

    expect(await linesOf(await printPage([...BODY, ...bars]))).toEqual(SENTENCES.en);
  });
});

describe('faint writing', () => {
  test('a very pale line is read beside black ones', async () => {
    expect(await linesOf(await printWithNote(PALE_GREY))).toEqual([...SENTENCES.en, NOTE]);
  });

  test('a very pale line keeps its place on a page that is upside down', async () => {
    const image = await sharp(await printWithNote(PALE_GREY))
      .rotate(180)
      .toBuffer();

    expect(await linesOf(image)).toEqual([...SENTENCES.en, NOTE]);
  });

  test('a very pale scrawl is marked', async () => {
    const image = await redraw(await printWithNote(PALE_GREY), (x, y, at) =>
      isInNote(y) ? at(x + 4 * Math.sin(y / 2), y + 3 * Math.sin(x / 4)) : at(x, y),
    );

    expect(await linesOf(image)).toEqual([...SENTENCES.en, UNREADABLE_MARK]);
  });

  test('print that shows through from the back is left out', async () => {
    const image = await redraw(await printWithNote(PALE_GREY), (x, y, at) =>
      at(isInNote(y) ? PAGE.width - 1 - x : x, y),
    );

    expect(await linesOf(image)).toEqual(SENTENCES.en);
  });

  test('a line that is blurred to a smear is marked', async () => {
    const page = await printWithNote('black');
    const note = { left: 0, top: 118, width: PAGE.width, height: 50 };
    const input = await sharp(page).extract(note).blur(4).toBuffer();
    const image = await sharp(page)
      .composite([{ input, ...note }])
      .toBuffer();

    expect(await linesOf(image)).toEqual([...SENTENCES.en, UNREADABLE_MARK]);
  });
});

describe('writing at right angles', () => {
  test.each([
    ['up', { x: 120, y: 420, degrees: -90 }],
    ['down', { x: 150, y: 200, degrees: 90 }],
  ])('a label that runs %s the page is read', async (_, place) => {
    const image = await printPage([...BODY, { text: 'Rainfall per month', ...place }]);

    expect(await linesOf(image)).toEqual([...SENTENCES.en, 'Rainfall per month']);
  });

  test('a tight column of numbers is not taken for a label', async () => {
    const numbers = ['12', '47', '85', '36', '90', '28', '64', '53'];
    const column = numbers.map((text, row) => ({ text, x: 120, y: 140 + 28 * row }));

    expect(await linesOf(await printPage([...BODY, ...column]))).toEqual([...SENTENCES.en, ...numbers]);
  });
});

describe('letters too small to read', () => {
  const smallPrint = [...SENTENCES.en, NOTE].map((text, row) => ({
    text,
    x: 80,
    y: 200 + 22 * row,
    size: 12,
  }));

  test('a page of them has low confidence, and does not pass for blank', async () => {
    const image = await sharp(await printPage(smallPrint))
      .resize(PAGE.width / 5)
      .toBuffer();

    expect((await server.read({ image })).confidence).toBeLessThan(LOW_OCR_CONFIDENCE);
  });

  test('their lines are marked under a heading that can be read', async () => {
    const page = await printPage([{ text: 'The water cycle', x: 80, y: 80, size: 56 }, ...smallPrint]);
    const image = await sharp(page)
      .resize(PAGE.width / 4)
      .toBuffer();

    expect(await linesOf(image)).toEqual(['The water cycle', ...smallPrint.map(() => UNREADABLE_MARK)]);
  });
});
