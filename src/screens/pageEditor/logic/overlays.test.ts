import { TestPhone } from '../../../../test/helpers/testPhone';
import { loadTypesetter } from '../../../imaging/overlays/typesetter';
import { fitTextBox, newSignature, newText, scaleRect } from './overlays';

const PAGE = { width: 210, height: 297 };
const SIGNATURE = { id: 'mine', imageUri: 'mine.png', width: 600, height: 200, createdAt: '' };

async function typeInto(box: { x: number; w: number }, text: string) {
  const typesetter = await loadTypesetter(await new TestPhone().createServices());
  return fitTextBox({ ...newText('1', []), ...box, text }, typesetter, PAGE);
}

test('a new signature has the proportions in which it was drawn', () => {
  const { w, h } = newSignature('1', SIGNATURE, [], PAGE);

  expect((w * PAGE.width) / (h * PAGE.height)).toBeCloseTo(3);
});

test('a new overlay does not hide the one before it', () => {
  const first = newSignature('1', SIGNATURE, [], PAGE);

  expect(newSignature('2', SIGNATURE, [first], PAGE).y).toBeGreaterThanOrEqual(first.y + first.h);
});

test('new text takes the size and colour of the last', () => {
  const style = { fontSize: 11, color: '#D11A2A' };

  expect(newText('2', [{ ...newText('1', []), ...style }])).toMatchObject(style);
});

test('English text grows to the right', async () => {
  expect((await typeInto({ x: 0.5, w: 0.1 }, 'Well done, Sam')).x).toBe(0.5);
});

test('Arabic text grows to the left', async () => {
  const { x, w } = await typeInto({ x: 0.5, w: 0.1 }, 'عمل ممتاز يا سام');

  expect(x + w).toBeCloseTo(0.6);
});

test('text that reaches the page’s edge stays on the page', async () => {
  const { x, w } = await typeInto({ x: 0.9, w: 0.1 }, 'Well done, Sam');

  expect(x + w).toBeCloseTo(1);
});

test('resizing keeps the proportions', () => {
  const { w, h } = scaleRect({ x: 0.1, y: 0.1, w: 0.4, h: 0.1 }, { x: 0.2, y: 0 });

  expect(w).toBeGreaterThan(0.5);
  expect(w / h).toBeCloseTo(4);
});

test.each([
  [5, 1],
  [-5, 0.06],
])('pulling the corner by %d pages stops at a width of %d', (pull, width) => {
  expect(scaleRect({ x: 0.1, y: 0.1, w: 0.4, h: 0.1 }, { x: pull, y: pull }).w).toBeCloseTo(width);
});
