import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { locatePdfText, readPdf } from '../../dev/node/pdfium';
import { buildPdf, inkBounds, largestOffset, pageTextsOf } from '../../test/helpers/pdfs';
import { setUpPrintJob } from '../../test/helpers/printJobs';
import { rotateRect } from '../lib/geometry';
import { buildPagesPdf } from './buildPagesPdf';
import { PRINT_DEADLINE } from './print/printHtml';
import { batchImages } from './print/printImages';

const job = setUpPrintJob();

/** Where an image of 300 by 400 pixels lies on A4. */
const IMAGE_ON_A4 = { left: 12, top: 40.3, right: 583, bottom: 801.7 };
const BOX = { x: 0.1, y: 0.2, w: 0.6, h: 0.03 };

const isRed = (red, green) => red > 128 && green < 128;

async function save(extension, bytes) {
  const uri = job.files.libraryUri(`${randomUUID()}.${extension}`);
  await job.files.write(uri, bytes);
  return uri;
}

async function redImage({ width = 300, height = 400, format = 'jpg', text = '', rotation = 0 } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: 'red' } });
  const bytes = await image.toFormat(format).toBuffer();
  const textLayer = text === '' ? null : { lines: [{ text, box: BOX }], rotation };
  return { kind: 'image', uri: await save(format, bytes), width, height, byteCount: bytes.length, textLayer };
}

const printingWith = (printToFile) => ({ ...job, printer: { printToFile } });

test('images and imported pages come out in order, each on a sheet that suits it', async () => {
  const uri = await save('pdf', await buildPdf(['Left out', 'Imported']));

  const pdf = await buildPagesPdf({ ...job, paper: 'letter' }, [
    await redImage({ text: 'Wide', width: 400, height: 300 }),
    { kind: 'pdf', uri, pageNumber: 2 },
    await redImage({ text: 'Tall', height: 3000, format: 'png' }),
  ]);

  expect(await readPdf(pdf)).toEqual([
    { text: 'Wide', width: 792, height: 612 },
    { text: 'Imported', width: 400, height: 600 },
    { text: 'Tall', width: 612, height: 792 },
  ]);
});

describe('an image lies in the middle of its sheet', () => {
  test.each([
    ['with Android’s CSS pixels', job],
    ['with larger ones, as on an iPhone', setUpPrintJob({ scale: 16 / 15 })],
  ])('%s', async (_engine, printing) => {
    const pdf = await buildPagesPdf(printing, [await redImage(), await redImage()]);

    expect(largestOffset(await inkBounds(pdf, 2, isRed), IMAGE_ON_A4)).toBeLessThanOrEqual(1);
  });
});

describe('the hidden text', () => {
  const PHRASES = [
    'The first office (room 3) \\ annex',
    'L’œuvre d’un élève à Noël',
    'يولد جميع الناس أحرارًا منذ 1948 بلا تمييز',
    'सभी मनुष्यों को अधिकारों की स्वतन्त्रता',
  ];

  test('is read back letter for letter in English, French, Arabic and Hindi', async () => {
    const pages = await Promise.all(PHRASES.map((text) => redImage({ text })));

    expect(await pageTextsOf(await buildPagesPdf(job, pages))).toEqual(PHRASES);
  });

  test('cannot be seen', async () => {
    const pdf = await buildPagesPdf(job, [await redImage({ text: PHRASES[0] })]);

    expect(await inkBounds(pdf, 1, (red) => red < 200)).toBeNull();
  });

  test('lies on its line at every rotation', async () => {
    const rotations = [0, 90, 180, 270];
    const pages = await Promise.all(rotations.map((rotation) => redImage({ text: PHRASES[0], rotation })));
    const pdf = await buildPagesPdf(job, pages);

    const { left, top, right, bottom } = IMAGE_ON_A4;
    for (const [index, rotation] of rotations.entries()) {
      const { x, y, w, h } = await locatePdfText(pdf, index + 1, PHRASES[0]);
      const [width, height] = [right - left, bottom - top];
      const onImage = { x: (x - left) / width, y: (y - top) / height, w: w / width, h: h / height };
      expect(largestOffset(onImage, rotateRect(BOX, rotation))).toBeLessThan(0.002);
    }
  });
});

describe('a batch', () => {
  const sizesOfBatches = (count, byteCount) =>
    batchImages(Array(count).fill({ width: 3, height: 4, byteCount })).map((batch) => batch.length);

  test('holds fifteen pages', () => {
    expect(sizesOfBatches(35, 200_000)).toEqual([15, 15, 5]);
  });

  test('holds fewer pages when they are heavy', () => {
    expect(sizesOfBatches(5, 2_000_000)).toEqual([2, 2, 1]);
  });
});

describe('a faulty print', () => {
  afterEach(() => jest.useRealTimers());

  test('loses its stray blank sheet', async () => {
    const blankSheet = '<div style="height: 1px"></div></body>';
    const faulty = printingWith((html, sheet) =>
      job.printer.printToFile(html.replace('</body>', blankSheet), sheet),
    );

    expect(await readPdf(await buildPagesPdf(faulty, [await redImage()]))).toHaveLength(1);
  });

  test('fails when an image comes out blank', async () => {
    const unreadable = { ...(await redImage()), uri: await save('jpg', new Uint8Array(100)) };

    await expect(buildPagesPdf(job, [await redImage(), unreadable])).rejects.toThrow('came out blank');
  });

  test('ends with a message when it hangs', async () => {
    const page = await redImage();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const hanging = printingWith(() => {
      setImmediate(() => jest.advanceTimersByTime(PRINT_DEADLINE.ms));
      return new Promise(() => {});
    });

    await expect(buildPagesPdf(hanging, [page])).rejects.toThrow('stopped responding');
  });
});
