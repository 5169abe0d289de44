import type { Point, Quad } from '../../lib/geometry';
import { distance } from '../perspective';

/** A point and a direction of length 1. Sides run clockwise, so the page lies on a side's right. */
export type Line = Point & { dx: number; dy: number };

/**
 * A page ends at its own rim, at a book's binding, at the frame where it runs out of the photo, or at a guess
 * where it has the desk's colour.
 */
export type Side = Line & { kind: 'rim' | 'binding' | 'frame' | 'guess' };

/** The same sides or corners in the same order, from another start. */
export function startingAt<Item>(ring: Item[], index: number): Item[] {
  return [...ring.slice(index), ...ring.slice(0, index)];
}

export function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
}

export function lineThrough(from: Point, to: Point): Line {
  const length = distance(from, to);
  return { x: from.x, y: from.y, dx: (to.x - from.x) / length, dy: (to.y - from.y) / length };
}

export function reversed({ x, y, dx, dy }: Line): Line {
  return { x, y, dx: -dx, dy: -dy };
}

export function distanceAlong(line: Line, point: Point): number {
  return (point.x - line.x) * line.dx + (point.y - line.y) * line.dy;
}

/** How far a point lies on the page's side of a line; negative on the other side. */
export function depthInside(line: Line, point: Point): number {
  return (point.y - line.y) * line.dx - (point.x - line.x) * line.dy;
}

export function pointAt(line: Line, along: number, depth: number): Point {
  return { x: line.x + along * line.dx - depth * line.dy, y: line.y + along * line.dy + depth * line.dx };
}

export function cosineBetween(first: Line, second: Line): number {
  return first.dx * second.dx + first.dy * second.dy;
}

/** Positive where `second` turns clockwise from `first`. */
export function sineBetween(first: Line, second: Line): number {
  return first.dx * second.dy - first.dy * second.dx;
}

export function crossing(first: Line, second: Line): Point {
  return pointAt(first, depthInside(second, first) / sineBetween(first, second), 0);
}

/** The corner at which each of four sides starts. */
export function cornersOf([a, b, c, d]: Line[]): Quad {
  return [crossing(d, a), crossing(a, b), crossing(b, c), crossing(c, d)];
}

/** The ends of the first side after sliding outwards along its neighbours, which keeps it in perspective. */
export function firstSideMovedOut([start, end, farEnd, farStart]: Quad, length: number): [Point, Point] {
  const share = (2 * length) / (distance(start, farStart) + distance(end, farEnd));
  return [between(start, farStart, -share), between(end, farEnd, -share)];
}

/** The line nearest to the points, by least squares. */
export function fitLine(points: Point[]): Line {
  const sum = { x: 0, y: 0, xx: 0, xy: 0, yy: 0 };
  points.forEach(({ x, y }) => {
    sum.x += x;
    sum.y += y;
    sum.xx += x * x;
    sum.xy += x * y;
    sum.yy += y * y;
  });
  const x = sum.x / points.length;
  const y = sum.y / points.length;
  const angle = Math.atan2(2 * (sum.xy - x * sum.y), sum.xx - x * sum.x - (sum.yy - y * sum.y)) / 2;
  return { x, y, dx: Math.cos(angle), dy: Math.sin(angle) };
}
