import type { Point } from '../../../lib/geometry';

const BRACKET_INSET = 6;
const BRACKET_LENGTH = 18;

function linePath(points: Point[]): string {
  'worklet';
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

function direction(from: Point, to: Point): Point {
  'worklet';
  const distance = Math.hypot(to.x - from.x, to.y - from.y);
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

export function outlinePath(corners: Point[]): string {
  'worklet';
  return `${linePath(corners)}Z`;
}

/** A bracket just inside each corner, with its arms along the two sides. */
export function bracketsPath(corners: Point[]): string {
  'worklet';
  const brackets = corners.map((corner, index) => {
    const back = direction(corner, corners[(index + 3) % 4]);
    const ahead = direction(corner, corners[(index + 1) % 4]);
    const x = corner.x + (back.x + ahead.x) * BRACKET_INSET;
    const y = corner.y + (back.y + ahead.y) * BRACKET_INSET;
    return linePath([
      { x: x + back.x * BRACKET_LENGTH, y: y + back.y * BRACKET_LENGTH },
      { x, y },
      { x: x + ahead.x * BRACKET_LENGTH, y: y + ahead.y * BRACKET_LENGTH },
    ]);
  });
  return brackets.join('');
}
