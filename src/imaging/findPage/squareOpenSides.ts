import type { Size } from '../../lib/geometry';
import { sumOf } from '../../lib/numbers';
import { cornersOf, depthInside, lineThrough, reversed, startingAt, type Line, type Side } from './lines';
import { isWithinReach } from './listOutlines';

/**
 * The frame cuts a tilted page at a slant, and straightening to that cut would shear the writing. So each such
 * side is turned square to the page, outwards, which keeps all that the photo shows of it.
 */
export function squareOpenSides(frame: Size, sides: Side[]): Line[] {
  const corners = cornersOf(sides);
  const squared = sides.map((side, index) => {
    if (side.kind !== 'frame') return side;
    const { dx, dy } = squareDirection(sides, index);
    const fromStart = { ...corners[index], dx, dy };
    const fromEnd = { ...corners[(index + 1) % 4], dx, dy };
    return depthInside(fromStart, fromEnd) >= 0 ? fromStart : fromEnd;
  });
  return cornersOf(squared).every((corner) => isWithinReach(frame, corner)) ? squared : sides;
}

/** Parallel to the opposite side where that is in the photo, and otherwise across the neighbours that are. */
function squareDirection(sides: Side[], index: number): Line {
  const [, after, opposite, before] = startingAt(sides, index);
  if (opposite.kind !== 'frame') return reversed(opposite);
  const inwards = [after, { ...before, ...reversed(before) }].filter(({ kind }) => kind !== 'frame');
  return lineThrough(
    { x: 0, y: 0 },
    { x: sumOf(inwards, ({ dy }) => dy), y: -sumOf(inwards, ({ dx }) => dx) },
  );
}
