import { pageToSource, sourceToPage } from '../../../imaging/changeGeometry';
import type { PageGeometry } from '../../../imaging/edits';
import { mapQuad, WHOLE_QUAD } from '../../../imaging/perspective';
import { clamp } from '../../../lib/clamp';
import { WHOLE_RECT, type Point, type Quad, type Rect, type Rotation } from '../../../lib/geometry';

/** How far each corner must stand out from the line between its neighbours, in fractions of the photo. */
const MIN_BULGE = 0.04;
const SEARCH_STEPS = 50;

/** What the Straighten tool shows: all of the photo, the same way up as the page. */
export function wholePhoto(rotation: Rotation): PageGeometry {
  return { corners: null, rotation, crop: WHOLE_RECT };
}

/** The paper's corners on the photo as the tool shows it. They keep the order that they have on the source. */
export function shownCorners({ corners, rotation }: Omit<PageGeometry, 'crop'>): Quad {
  return mapQuad(corners ?? WHOLE_QUAD, (corner) => sourceToPage(corner, wholePhoto(rotation)));
}

export function sourceCorners(shown: Quad, rotation: Rotation): Quad {
  return mapQuad(shown, (corner) => pageToSource(corner, wholePhoto(rotation)));
}

/** The photo, and any corner of the paper that was out of shot. */
export function extentOf(corners: Quad): Rect {
  'worklet';
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const [x, y] = [Math.min(0, ...xs), Math.min(0, ...ys)];
  return { x, y, w: Math.max(1, ...xs) - x, h: Math.max(1, ...ys) - y };
}

/** Negative for a shape that is dented or crossed, which no photo of a sheet can be. */
function leastBulge(corners: Quad): number {
  'worklet';
  const bulges = corners.map((corner, index) => {
    const before = corners[(index + 3) % 4];
    const after = corners[(index + 1) % 4];
    const base = { x: after.x - before.x, y: after.y - before.y };
    return ((corner.x - before.x) * base.y - (corner.y - before.y) * base.x) / Math.hypot(base.x, base.y);
  });
  return Math.min(...bulges);
}

/** Drags one corner as far along `shift` as leaves the shape of a sheet. */
export function movePaperCorner(corners: Quad, corner: number, shift: Point): Quad {
  'worklet';
  const { x, y, w, h } = extentOf(corners);
  const allowed = Math.min(MIN_BULGE, leastBulge(corners));
  for (let step = SEARCH_STEPS; step > 0; step--) {
    const moved: Quad = [...corners];
    moved[corner] = {
      x: clamp(corners[corner].x + (shift.x * step) / SEARCH_STEPS, x, x + w),
      y: clamp(corners[corner].y + (shift.y * step) / SEARCH_STEPS, y, y + h),
    };
    if (leastBulge(moved) >= allowed) return moved;
  }
  return corners;
}
