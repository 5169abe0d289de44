import fc from 'fast-check';

import { drawnPhoto, isDark, rectNear, renderPhoto } from '../../test/helpers/pictures';
import { TestPhone } from '../../test/helpers/testPhone';
import { WHOLE_RECT, type Quad } from '../lib/geometry';
import { centreOf, straightened, turned, withGeometry, type Measures } from './changeGeometry';
import { areSameEdits, NO_EDITS, showsSamePaper, type PageEdits } from './edits';
import { loadTypesetter } from './overlays/typesetter';

const SIGNED: PageEdits = {
  ...NO_EDITS,
  overlays: [{ id: '1', type: 'signature', signatureId: 'mine', x: 0.3, y: 0.5, w: 0.2, h: 0.1 }],
};
const MIDDLE_HALF: Quad = [
  { x: 0.25, y: 0.25 },
  { x: 0.75, y: 0.25 },
  { x: 0.75, y: 0.75 },
  { x: 0.25, y: 0.75 },
];

let measures: Measures;
beforeAll(async () => {
  const typesetter = await loadTypesetter(await new TestPhone().createServices());
  measures = { typesetter, sourceSize: { width: 200, height: 300 } };
});

test('an overlay stays on its spot of the paper through any straightening, rotation and crop', async () => {
  const spotUnderSignature = await drawnPhoto(200, 300, '<circle cx="80" cy="165" r="6"/>');
  const between = (min: number, max: number) => fc.integer({ min, max }).map((percent) => percent / 100);
  const near = (x: number, y: number) => fc.record({ x: between(x - 8, x + 8), y: between(y - 8, y + 8) });
  const geometries = fc.record({
    corners: fc.option(fc.tuple(near(8, 8), near(92, 8), near(92, 92), near(8, 92))),
    rotation: fc.constantFrom(0, 90, 180, 270),
    crop: fc.record({ x: between(0, 20), y: between(0, 20), w: between(75, 80), h: between(75, 80) }),
  });

  const staysOnSpot = fc.asyncProperty(geometries, async (geometry) => {
    const spot = centreOf((await renderPhoto(spotUnderSignature, geometry)).boundsOf(isDark)!);
    const [overlay] = withGeometry(SIGNED, geometry, measures).overlays;
    expect(centreOf(overlay)).toEqual({ x: expect.closeTo(spot.x, 2), y: expect.closeTo(spot.y, 2) });
  });
  await fc.assert(staysOnSpot, { seed: 4, numRuns: 16 });
});

test('a signature keeps its size on the paper when the page is turned', () => {
  const [overlay] = withGeometry(SIGNED, turned(SIGNED, 90), measures).overlays;

  expect([overlay.w * 300, overlay.h * 200]).toEqual([expect.closeTo(40), expect.closeTo(30)]);
});

test('a turn keeps the cropped part of the paper', () => {
  const cropped = { ...NO_EDITS, crop: { x: 0.1, y: 0.2, w: 0.3, h: 0.7 } };

  expect(showsSamePaper(cropped, turned(cropped, 90))).toBe(true);
});

test('four turns change nothing', () => {
  const start = { ...SIGNED, crop: { x: 0.1, y: 0.2, w: 0.3, h: 0.7 } };
  const turn = (edits: PageEdits) => withGeometry(edits, turned(edits, 90), measures);

  expect(areSameEdits(turn(turn(turn(turn(start)))), start)).toBe(true);
});

test('undoing straightening shows the whole photo', () => {
  expect(straightened({ ...NO_EDITS, corners: MIDDLE_HALF }, null).crop).toEqual(WHOLE_RECT);
});

test('undoing straightening keeps a crop on the paper that it showed', () => {
  const topHalf = { ...NO_EDITS, corners: MIDDLE_HALF, crop: { ...WHOLE_RECT, h: 0.5 } };

  expect(straightened(topHalf, null).crop).toEqual(rectNear({ x: 0.25, y: 0.25, w: 0.5, h: 0.25 }));
});

test('a crop that lies outside the new corners is dropped', () => {
  const cornerOfDesk = { ...NO_EDITS, crop: { x: 0, y: 0, w: 0.2, h: 0.2 } };

  expect(straightened(cornerOfDesk, MIDDLE_HALF).crop).toEqual(WHOLE_RECT);
});
