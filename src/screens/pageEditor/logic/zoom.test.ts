import { NO_ZOOM, panZoom, pinchZoom } from './zoom';

const STAGE = { width: 400, height: 600 };

test('what is between the fingers stays there', () => {
  expect(pinchZoom(NO_ZOOM, 2, { x: 300, y: 100 }, STAGE)).toEqual({ x: -100, y: 200, scale: 2 });
});

test('panning stops at the stage’s edge', () => {
  expect(panZoom({ x: 0, y: 0, scale: 2 }, { x: 900, y: -900 }, STAGE)).toEqual({
    x: 200,
    y: -300,
    scale: 2,
  });
});

test('zooming all the way out centres the page again', () => {
  expect(pinchZoom({ x: 200, y: 300, scale: 2 }, 0.1, { x: 400, y: 600 }, STAGE)).toEqual(NO_ZOOM);
});
