import { centreY, heightOf, overlapX, overlapY, widthOf, type Box } from '../box';
import { best } from '../numbers';
import type { Blob } from '../picture/blobs';

export interface Inked extends Box {
  blobs: Blob[];
}

function isMarkOf(mark: Inked, host: Inked): boolean {
  const height = host.bottom - host.top;
  if (mark.bottom < host.top - height || mark.top > host.bottom + height) return false;
  const isSmallerLine =
    widthOf(mark) > 5 * heightOf(mark) && heightOf(mark) < 0.4 * height && mark.blobs.length > 4;
  if (isSmallerLine || mark.blobs.length > host.blobs.length) return false;

  const isInside = overlapX(mark, host) > 0.7 * widthOf(mark) && overlapY(mark, host) > 0.6 * heightOf(mark);
  const isSmall = heightOf(mark) < 0.5 * height && widthOf(mark) < 2 * height;
  const isNear =
    overlapX(mark, host) > -0.6 * height && Math.abs(centreY(mark) - centreY(host)) < 0.72 * height;
  // A short word may have no tall letter to reach up to its dots.
  const isDotOfShortWord =
    widthOf(host) < 6 * height && overlapX(mark, host) > 0 && overlapY(mark, host) > -0.35 * height;
  return isInside || (isSmall && (isNear || isDotOfShortWord));
}

/**
 * Gives dots, accents and punctuation to the writing that they belong to, which heads each group.
 * A speck that belongs to none is dirt.
 */
export function groupWithMarks<Item extends Inked>(items: Item[], specks: Item[] = []): Item[][] {
  const groups: Item[][] = [];
  function groupOf(mark: Item): Item[] | undefined {
    const near = groups.filter((group) => isMarkOf(mark, group[0]));
    return best(near, ([host]) => overlapY(host, mark) + Math.min(0, overlapX(host, mark)));
  }

  for (const item of items.toSorted((a, b) => widthOf(b) * heightOf(b) - widthOf(a) * heightOf(a))) {
    const group = groupOf(item);
    if (group) group.push(item);
    else groups.push([item]);
  }
  for (const speck of specks) groupOf(speck)?.push(speck);
  return groups;
}
