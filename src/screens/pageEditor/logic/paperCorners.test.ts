import { WHOLE_QUAD } from '../../../imaging/perspective';
import type { Quad } from '../../../lib/geometry';
import { movePaperCorner, shownCorners, sourceCorners } from './paperCorners';

const [, ...OTHER_CORNERS] = WHOLE_QUAD;

test('a corner moves on its own', () => {
  expect(movePaperCorner(WHOLE_QUAD, 0, { x: 0.25, y: 0.5 })).toEqual([
    { x: 0.25, y: 0.5 },
    ...OTHER_CORNERS,
  ]);
});

test('a corner stops just before it would dent the sheet', () => {
  const [{ x, y }] = movePaperCorner(WHOLE_QUAD, 0, { x: 0.9, y: 0.9 });

  expect(x + y).toBeLessThan(1);
  expect(x + y).toBeGreaterThan(0.9);
});

test('a corner that was out of shot does not jump when it is touched', () => {
  const corners: Quad = [{ x: -0.25, y: 0 }, ...OTHER_CORNERS];

  expect(movePaperCorner(corners, 0, { x: 0, y: 0.125 })[0]).toEqual({ x: -0.25, y: 0.125 });
});

test('a corner that is dragged on a turned photo is stored for the unturned source', () => {
  const topRightDraggedDown = movePaperCorner(shownCorners({ corners: null, rotation: 90 }), 0, {
    x: 0,
    y: 0.25,
  });

  expect(sourceCorners(topRightDraggedDown, 90)).toEqual([{ x: 0.25, y: 0 }, ...OTHER_CORNERS]);
});
