import sharp from 'sharp';

import { loadSkia } from '../../../dev/node/skia';
import { printedBlock, PROSE, sheetOf } from '../../../test/helpers/fullPages';
import { linesAt, PAGE, printPage, redraw } from '../../../test/helpers/printedPages';
import { watchSkiaObjects } from '../../../test/helpers/watchSkiaObjects';
import { range } from '../../lib/numbers';
import { findUprightTurn } from './findUprightTurn';

/** Latin letters in the shapes of Cyrillic, where far more hang down than stand up. */
const LIKE_CYRILLIC = Array(3).fill('pyka ropy mopcka ypoxan, cypok napyc opex ympo u npy.');

async function turnOf(page: Uint8Array) {
  return findUprightTurn(await loadSkia(), page);
}

async function withPatch(page: Uint8Array, input: Buffer) {
  return sharp(page)
    .composite([{ input, left: 0, top: 0 }])
    .toBuffer();
}

test.each([
  ['en', 0],
  ['en', 180],
  ['en', 270],
  ['ar', 0],
  ['ar', 90],
  ['ar', 180],
  ['hi', 0],
  ['hi', 270],
] as const)('print in %s that needs a turn of %i° gets it', async (language, turn) => {
  const page = await sheetOf(await printedBlock(PROSE[language]), turn);

  expect(await turnOf(page)).toBe(turn);
});

test('a page in shadow is set upright', async () => {
  const shaded = await redraw(await printedBlock(), (x, y, at) => at(x, y) * (0.5 + 0.3 * Math.sin(x / 127)));

  expect(await turnOf(await sheetOf(shaded, 90))).toBe(90);
});

test('a page whose lines slope is set upright', async () => {
  const page = await sheetOf(await printedBlock(PROSE.hi), 180);

  expect(await turnOf(await sharp(page).rotate(4, { background: 'white' }).toBuffer())).toBe(180);
});

test.each([
  ['a blank page', () => printPage([])],
  ['a page with only a few words', () => printPage(linesAt(40, 40, ['The wind']))],
  ['a page of capitals', () => printedBlock(PROSE.en.map((line) => line.toUpperCase()))],
  ['a page of digits', () => printedBlock(Array(3).fill('1,204.50 387.25 96.10 7,753.00 48.75'))],
])('%s is left as it lies', async (_, print) => {
  expect(await turnOf(await sheetOf(await print(), 180))).toBe(0);
});

test('a script with many descenders is not taken for Latin upside down', async () => {
  expect(await turnOf(await sheetOf(await printedBlock(LIKE_CYRILLIC)))).toBe(0);
});

test('dotted rules under such a script are not taken for the dots of an i', async () => {
  const rules = range(12).map((line) => `M0 ${39 + 40 * line}h${PAGE.width}`);
  const svg = `<svg width="${PAGE.width}" height="${PAGE.height}">
    <path d="${rules.join('')}" stroke="black" stroke-width="2" stroke-dasharray="3 4"/></svg>`;
  const block = await withPatch(await printedBlock(LIKE_CYRILLIC), Buffer.from(svg));

  expect(await turnOf(await sheetOf(block))).toBe(0);
});

test('an upright caption keeps a page whose other words run sideways as it lies', async () => {
  const caption = await printPage(linesAt(20, 40, PROSE.en));

  expect(await turnOf(await withPatch(await sheetOf(await printedBlock(), 90), caption))).toBe(0);
});

test('every Skia object is disposed', async () => {
  const { skia, undisposed } = await watchSkiaObjects();

  findUprightTurn(skia, await sheetOf(await printedBlock(), 90));

  expect(undisposed()).toEqual([]);
});
