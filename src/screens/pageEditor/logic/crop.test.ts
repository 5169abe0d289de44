import { WHOLE_RECT } from '../../../lib/geometry';
import { moveCropCorner } from './crop';

const PAGE = { width: 320, height: 640 };

test.each([
  [0, { x: 0.25, y: 0.5 }, { x: 0.25, y: 0.5, w: 0.75, h: 0.5 }],
  [1, { x: -0.25, y: 0.5 }, { x: 0, y: 0.5, w: 0.75, h: 0.5 }],
  [2, { x: -0.25, y: -0.5 }, { x: 0, y: 0, w: 0.75, h: 0.5 }],
  [3, { x: 0.25, y: -0.5 }, { x: 0.25, y: 0, w: 0.75, h: 0.5 }],
])('dragging corner %d leaves the opposite one in place', (corner, shift, crop) => {
  expect(moveCropCorner(WHOLE_RECT, corner, shift, PAGE)).toEqual(crop);
});

test('a corner stops at the page’s edge', () => {
  expect(moveCropCorner(WHOLE_RECT, 0, { x: -1, y: -1 }, PAGE)).toEqual(WHOLE_RECT);
});

test('a crop stays at least 80 points a side', () => {
  const { w, h } = moveCropCorner(WHOLE_RECT, 0, { x: 2, y: 2 }, PAGE);

  expect([w * PAGE.width, h * PAGE.height]).toEqual([80, 80]);
});

test('a page that is shown narrower than that can still be cropped', () => {
  expect(moveCropCorner(WHOLE_RECT, 0, { x: 0.25, y: 0 }, { width: 40, height: 640 }).w).toBe(0.75);
});
