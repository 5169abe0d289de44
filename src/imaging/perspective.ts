import { clamp } from '../lib/clamp';
import { shrinkToPixels, type Point, type Quad, type Size } from '../lib/geometry';

/** The corners of a whole image, in fractions. */
export const WHOLE_QUAD: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** A phone's main camera (28 mm in full-frame terms), as a share of the photo's diagonal. */
const USUAL_FOCAL_LENGTH = 0.65;
/** How far from square, as a cosine, a page's corner comes out through curl and misplaced corners alone. */
const CORNER_NOISE = 0.05;
const MIN_ZOOM = 0.7;
const MAX_ZOOM = 2;

export function mapQuad([a, b, c, d]: Quad, move: (corner: Point) => Point): Quad {
  return [move(a), move(b), move(c), move(d)];
}

/** Turns corners in fractions into pixels. */
export function scaleQuad(corners: Quad, { width, height }: Size): Quad {
  return mapQuad(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** The 3×3 matrix, row by row as Skia takes it, that carries each corner of `from` onto that of `to`. */
export function perspectiveMatrix(from: Quad, to: Quad): number[] {
  return multiply(fromUnitSquare(to), invert(fromUnitSquare(from)));
}

/**
 * The size in pixels of the page within `corners` (fractions of the source) once it is flat: the paper's true
 * proportions, with the detail of its nearest edge but never more pixels than the source.
 */
export function straightenedSize(corners: Quad, source: Size): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = scaleQuad(corners, source);
  const widest = Math.max(distance(topLeft, topRight), distance(bottomLeft, bottomRight), 1);
  const tallest = Math.max(distance(topLeft, bottomLeft), distance(topRight, bottomRight), 1);
  const aspectRatio = trueAspectRatio(corners, source);
  // Three corners in a row have no perspective.
  const ratio = aspectRatio > 0 && Number.isFinite(aspectRatio) ? aspectRatio : widest / tallest;
  const height = Math.sqrt((widest * tallest) / ratio);
  return shrinkToPixels({ width: height * ratio, height }, source.width * source.height);
}

/** The width over the height of the rectangle that a camera would show as `corners`. */
function trueAspectRatio(corners: Quad, source: Size): number {
  const focalLength = USUAL_FOCAL_LENGTH * Math.hypot(source.width, source.height);
  const rays = mapQuad(corners, ({ x, y }) => ({
    x: ((x - 0.5) * source.width) / focalLength,
    y: ((y - 0.5) * source.height) / focalLength,
  }));
  // The matrix's first two columns are the page's top and left edges in space.
  const [topX, leftX, , topY, leftY, , topDepth, leftDepth] = fromUnitSquare(rays);
  const flatProduct = topX * leftX + topY * leftY;
  const zoom = estimateZoom(
    flatProduct,
    topDepth * leftDepth,
    Math.hypot(topX, topY) * Math.hypot(leftX, leftY),
  );
  return Math.hypot(topX, topY, topDepth * zoom) / Math.hypot(leftX, leftY, leftDepth * zoom);
}

/**
 * The zoom at which the page's edges meet squarely: flatProduct + zoom² × depthProduct = 0. A page that faces
 * the camera tells nothing about the zoom, so this is a least-squares fit that leans towards 1.
 */
function estimateZoom(flatProduct: number, depthProduct: number, area: number): number {
  const doubt = (CORNER_NOISE * area) ** 2;
  const squared = (doubt - flatProduct * depthProduct) / (doubt + depthProduct ** 2);
  return Math.sqrt(clamp(squared, MIN_ZOOM ** 2, MAX_ZOOM ** 2));
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function fromUnitSquare([a, b, c, d]: Quad): number[] {
  const bendX = a.x - b.x + c.x - d.x;
  const bendY = a.y - b.y + c.y - d.y;
  const determinant = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (bendX * (d.y - c.y) - bendY * (d.x - c.x)) / determinant;
  const h = (bendY * (b.x - c.x) - bendX * (b.y - c.y)) / determinant;
  return [
    [b.x * (1 + g) - a.x, d.x * (1 + h) - a.x, a.x],
    [b.y * (1 + g) - a.y, d.y * (1 + h) - a.y, a.y],
    [g, h, 1],
  ].flat();
}

function invert([a, b, c, d, e, f, g, h, i]: number[]): number[] {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((entry) => entry / determinant);
}

function multiply(left: number[], right: number[]): number[] {
  return left.map((_, index) => {
    const column = index % 3;
    const row = index - column;
    return left[row] * right[column] + left[row + 1] * right[column + 3] + left[row + 2] * right[column + 6];
  });
}
