import { WHOLE_RECT } from '../../../lib/geometry';
import { fitFrame, moveRect, onStage } from './frame';

const STAGE = { width: 356, height: 656 };

test('the page is centred, with room for its handles', () => {
  expect(fitFrame({ width: 30, height: 40 }, WHOLE_RECT, STAGE)).toEqual({
    left: 28,
    top: 128,
    width: 300,
    height: 400,
  });
});

test('a corner beyond the photo stays within reach', () => {
  const frame = fitFrame({ width: 30, height: 40 }, { x: -0.25, y: 0, w: 1.25, h: 1 }, STAGE);

  expect(onStage({ x: -0.25, y: 0 }, frame).x).toBe(28);
});

test('a dragged rectangle stops at the page’s edges', () => {
  expect(moveRect({ x: 0.25, y: 0.25, w: 0.5, h: 0.25 }, { x: -1, y: 1 })).toEqual({
    x: 0,
    y: 0.75,
    w: 0.5,
    h: 0.25,
  });
});
