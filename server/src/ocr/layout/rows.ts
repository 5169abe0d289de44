import {
  centreX,
  enclose,
  heightOf,
  isBeside,
  levelness,
  overlapX,
  overlapY,
  widthOf,
  type Box,
} from '../box';
import { weightedMean } from '../numbers';

/** Its top and bottom are those of its widest items. */
interface Row<Item> extends Box {
  items: Item[];
}

/** Phrases this many line heights apart, or less, are one run of writing. */
export const WIDEST_SPACE = 2;

export function areOnSameRow(a: Box, b: Box): boolean {
  return a.top < b.bottom && b.top < a.bottom && overlapY(a, b) > 0.55 * Math.min(heightOf(a), heightOf(b));
}

/** A picture beside a line is not part of it, but a bullet is. */
function areSameSize(a: Box, b: Box): boolean {
  const [shorter, taller] = heightOf(a) < heightOf(b) ? [a, b] : [b, a];
  const isSignInLine = widthOf(shorter) < 4 * heightOf(shorter) && widthOf(taller) > 2 * heightOf(taller);
  return heightOf(taller) < (isSignInLine ? 5 : 2.3) * heightOf(shorter);
}

function standsBetween(barrier: Box, a: Box, b: Box): boolean {
  const areOnEitherSide = centreX(a) < centreX(barrier) !== centreX(b) < centreX(barrier);
  return areOnEitherSide && (isBeside(a, barrier) || isBeside(b, barrier));
}

function toRow<Item extends Box>(items: Item[]): Row<Item> {
  return {
    ...enclose(items),
    top: weightedMean(items.map((item) => [item.top, widthOf(item)])),
    bottom: weightedMean(items.map((item) => [item.bottom, widthOf(item)])),
    items,
  };
}

/** Groups boxes that stand side by side, each group from left to right. `widestGap` is in line heights. */
export function groupIntoRows<Item extends Box>(boxes: Item[], widestGap: number, barriers: Box[]): Item[][] {
  const canJoin = (a: Box, b: Box): boolean =>
    areOnSameRow(a, b) &&
    areSameSize(a, b) &&
    -overlapX(a, b) < widestGap * Math.max(heightOf(a), heightOf(b)) &&
    !barriers.some((barrier) => standsBetween(barrier, a, b));

  const rows = new Set<Row<Item>>();
  // The widest first, since they say best where a row lies.
  for (const box of boxes.toSorted((a, b) => widthOf(b) - widthOf(a))) {
    let row = toRow([box]);
    const neighbours = [...rows].filter((other) => canJoin(box, other));
    for (const neighbour of neighbours.sort((a, b) => levelness(b, box) - levelness(a, box))) {
      if (!canJoin(row, neighbour)) continue;
      rows.delete(neighbour);
      row = toRow([...row.items, ...neighbour.items]);
    }
    rows.add(row);
  }
  return [...rows].map(({ items }) => items.sort((a, b) => a.left - b.left));
}
