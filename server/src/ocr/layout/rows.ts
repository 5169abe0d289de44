import { centreX, centreY, heightOf, levelness, overlapY, widthOf, type Box } from '../box';
import { best } from '../numbers';

/** Phrases this many line heights apart, or less, are one run of writing. */
export const WIDEST_SPACE = 2;

export function areOnSameRow(a: Box, b: Box): boolean {
  const shorter = Math.min(heightOf(a), heightOf(b));
  return overlapY(a, b) > 0.6 * shorter;
}

/** A drop capital or a picture beside a line is not part of it, but a dash is. */
function areSameSize(a: Box, b: Box): boolean {
  const [shorter, taller] = heightOf(a) < heightOf(b) ? [a, b] : [b, a];
  return heightOf(taller) < 2 * heightOf(shorter) || widthOf(shorter) < 2.5 * heightOf(taller);
}

function standsBetween(barrier: Box, left: Box, right: Box): boolean {
  return (
    centreX(left) < centreX(barrier) &&
    centreX(barrier) < centreX(right) &&
    barrier.top < centreY(right) &&
    centreY(right) < barrier.bottom
  );
}

/** Groups boxes that stand side by side, from left to right. `widestGap` is in line heights. */
export function groupIntoRows<Item extends Box>(boxes: Item[], widestGap: number, barriers: Box[]): Item[][] {
  const rows: { items: Item[]; end: Box }[] = [];
  for (const box of boxes.toSorted((a, b) => a.left - b.left)) {
    const fitting = rows.filter(
      ({ end }) =>
        areOnSameRow(end, box) &&
        areSameSize(end, box) &&
        box.left - end.right < widestGap * Math.max(heightOf(end), heightOf(box)) &&
        !barriers.some((barrier) => standsBetween(barrier, end, box)),
    );
    if (fitting.length === 0) {
      rows.push({ items: [box], end: box });
      continue;
    }
    const row = best(fitting, ({ end }) => levelness(end, box));
    row.items.push(box);
    const { top, bottom } = best(row.items.slice(-3), widthOf);
    row.end = { top, bottom, left: row.end.left, right: Math.max(row.end.right, box.right) };
  }
  return rows.map((row) => row.items);
}
