import { layOutGrid } from './gridLayout';

const SLIDE = { width: 1600, height: 900 };
const A4 = { width: 595, height: 842 };
const LONG_SCREENSHOT = { width: 400, height: 6000 };

function cellShape(...pages: (typeof A4)[]) {
  const { picture } = layOutGrid(pages, 390);
  return picture.height / picture.width;
}

test('cells take the shape of most of the pages', () => {
  expect(cellShape(A4, SLIDE, SLIDE)).toBeCloseTo(900 / 1600, 1);
});

test('a long screenshot gets a cell no taller than a sheet of A4', () => {
  expect(cellShape(LONG_SCREENSHOT)).toBe(cellShape(A4));
});
