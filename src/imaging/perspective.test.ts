import type { Point, Quad } from '../lib/geometry';
import { mapQuad, perspectiveMatrix, scaleQuad, straightenedSize, WHOLE_QUAD } from './perspective';

const PHOTO = { width: 3000, height: 4000 };
const A4_RATIO = 210 / 297;

/** The corners of an A4 sheet as a pinhole camera sees them. Angles are in radians, the focal length in pixels. */
function photographA4({ pitch = 0, yaw = 0, focalLength = 3250 }): Quad {
  return mapQuad(WHOLE_QUAD, (corner) => {
    const across = (corner.x - 0.5) * 210;
    const down = (corner.y - 0.5) * 297;
    const lift = down * Math.sin(pitch);
    const distance = focalLength / 8 + across * Math.sin(yaw) + lift * Math.cos(yaw);
    const scale = focalLength / distance;
    return {
      x: 0.5 + ((across * Math.cos(yaw) - lift * Math.sin(yaw)) * scale) / PHOTO.width,
      y: 0.5 + (down * Math.cos(pitch) * scale) / PHOTO.height,
    };
  });
}

function transform([a, b, c, d, e, f, g, h, i]: number[], { x, y }: Point) {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

test('the matrix carries each corner onto its partner', () => {
  const from = photographA4({ pitch: 0.5, yaw: 0.2 });
  const to = scaleQuad(photographA4({ yaw: -0.4 }), PHOTO);

  const moved = from.map((corner) => transform(perspectiveMatrix(from, to), corner));

  expect(moved).toEqual(to.map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })));
});

test.each([
  ['from above', {}],
  ['from its foot', { pitch: -0.7 }],
  ['from a corner', { pitch: -0.5, yaw: 0.4 }],
  ['from a corner through a longer lens', { pitch: -0.6, yaw: 0.5, focalLength: 5000 }],
])('a sheet seen %s gets its true proportions', (_, camera) => {
  const { width, height } = straightenedSize(photographA4(camera), PHOTO);

  expect(width / height).toBeCloseTo(A4_RATIO);
});

test('a corner that is dragged a little changes the proportions only a little', () => {
  const [first, ...rest] = photographA4({});

  const { width, height } = straightenedSize([{ x: first.x + 0.01, y: first.y - 0.01 }, ...rest], PHOTO);

  expect(Math.abs(width / height - A4_RATIO)).toBeLessThan(0.02);
});

test('the whole photo keeps its size', () => {
  expect(straightenedSize(WHOLE_QUAD, PHOTO)).toEqual(PHOTO);
});

test('corners beyond the photo give no more pixels than it has', () => {
  const beyond = mapQuad(WHOLE_QUAD, ({ x, y }) => ({ x: 1.4 * x - 0.2, y: 1.4 * y - 0.2 }));

  expect(straightenedSize(beyond, PHOTO)).toEqual(PHOTO);
});

test('corners on one spot still give a size that can be drawn', () => {
  const spot = mapQuad(WHOLE_QUAD, () => ({ x: 0.5, y: 0.5 }));

  expect(straightenedSize(spot, PHOTO)).toEqual({ width: 1, height: 1 });
});
