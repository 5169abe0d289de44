import { clamp } from '../lib/clamp';
import {
  rotateRect,
  toRotation,
  WHOLE_RECT,
  type Point,
  type Quad,
  type Rect,
  type Rotation,
  type Size,
} from '../lib/geometry';
import type { Overlay, PageEdits, PageGeometry } from './edits';
import { measureText } from './overlays/textBox';
import type { Typesetter } from './overlays/typesetter';
import { pageSize } from './pageSize';
import { perspectiveMatrix, WHOLE_QUAD } from './perspective';

/** What it takes to work out an overlay's size on a page. */
export type Measures = { sourceSize: Size; typesetter: Typesetter };

/** When new corners leave less of a crop's side than this, the crop is dropped. */
const MIN_CROP_SIDE = 0.05;

/** The page turned clockwise, still showing the same part of the paper. */
export function turned({ corners, rotation, crop }: PageGeometry, turn: Rotation): PageGeometry {
  return { corners, rotation: toRotation(rotation + turn), crop: rotateRect(crop, turn) };
}

/** The page straightened by other corners. A crop still takes in the paper that it showed. */
export function straightened(geometry: PageGeometry, corners: Quad | null): PageGeometry {
  const uncropped = { corners, rotation: geometry.rotation, crop: WHOLE_RECT };
  if (!isCropped(geometry)) return uncropped;

  const shown = WHOLE_QUAD.map((corner) => sourceToPage(pageToSource(corner, geometry), uncropped));
  const xs = shown.map(({ x }) => clamp(x, 0, 1));
  const ys = shown.map(({ y }) => clamp(y, 0, 1));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  const crop = { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
  return Math.min(crop.w, crop.h) < MIN_CROP_SIDE ? uncropped : { ...uncropped, crop };
}

export function isCropped({ crop }: PageGeometry): boolean {
  return crop.w < 1 || crop.h < 1;
}

/**
 * The edits with another geometry. Each overlay stays upright and centred on the same spot of the paper. A
 * signature keeps its size on the paper, and text keeps its point size.
 */
export function withGeometry(edits: PageEdits, geometry: PageGeometry, measures: Measures): PageEdits {
  const before = pageSize(measures.sourceSize, edits);
  const after = pageSize(measures.sourceSize, geometry);

  function carry(overlay: Overlay): Overlay {
    const size =
      overlay.type === 'text'
        ? measureText(measures.typesetter, overlay, after)
        : { w: (overlay.w * before.width) / after.width, h: (overlay.h * before.height) / after.height };
    return {
      ...overlay,
      ...rectAround(sourceToPage(pageToSource(centreOf(overlay), edits), geometry), size),
    };
  }
  const { corners, rotation, crop } = geometry;
  return { ...edits, corners, rotation, crop, overlays: edits.overlays.map(carry) };
}

/** From fractions of the finished page to fractions of its source. */
export function pageToSource({ x, y }: Point, { corners, rotation, crop }: PageGeometry): Point {
  const flat = rotatePoint({ x: crop.x + x * crop.w, y: crop.y + y * crop.h }, toRotation(-rotation));
  return corners ? project(flat, perspectiveMatrix(WHOLE_QUAD, corners)) : flat;
}

export function sourceToPage(point: Point, { corners, rotation, crop }: PageGeometry): Point {
  const flat = corners ? project(point, perspectiveMatrix(corners, WHOLE_QUAD)) : point;
  const { x, y } = rotatePoint(flat, rotation);
  return { x: (x - crop.x) / crop.w, y: (y - crop.y) / crop.h };
}

export function centreOf({ x, y, w, h }: Rect): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

function rectAround({ x, y }: Point, { w, h }: Pick<Rect, 'w' | 'h'>): Rect {
  return { x: x - w / 2, y: y - h / 2, w, h };
}

function rotatePoint(point: Point, rotation: Rotation): Point {
  return centreOf(rotateRect({ ...point, w: 0, h: 0 }, rotation));
}

function project({ x, y }: Point, [a, b, c, d, e, f, g, h, i]: number[]): Point {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}
