import type { Point, Size } from '../../lib/geometry';
import { range } from '../../lib/numbers';
import type { Border } from './borders';
import { crossing, sineBetween } from './lines';
import { measureStretch, type Stretch } from './stretches';

/** Perspective leaves a page's corners between 37° and 143°. */
const MIN_CORNER_SINE = 0.6;
/** How far a corner may lie outside the photo, as a share of the photo's width or height. */
const MAX_OVERHANG = 0.25;

export function isWithinReach({ width, height }: Size, { x, y }: Point): boolean {
  return Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) <= 0.5 + MAX_OVERHANG;
}

/** Every way round four borders with a clockwise turn at each corner. */
export function listOutlines(frame: Size, unsorted: Border[]): Stretch[][] {
  // In order of direction, each outline comes up once: with its borders' indices rising.
  const borders = [...unsorted].sort((a, b) => Math.atan2(a.dy, a.dx) - Math.atan2(b.dy, b.dx));
  const meets = borders.map((first) => borders.map((second) => formsCorner(frame, first, second)));
  const next = meets.map((row, first) => range(row.length).filter((second) => second > first && row[second]));
  const stretchOf = rememberStretches(borders);

  const outlines: Stretch[][] = [];
  for (let a = 0; a < borders.length; a++) {
    for (const b of next[a]) {
      for (const c of next[b]) {
        const first = stretchOf(a, b, c);
        if (!first) continue;
        for (const d of next[c]) {
          const second = meets[d][a] && stretchOf(b, c, d);
          const third = second && stretchOf(c, d, a);
          const fourth = third && stretchOf(d, a, b);
          if (fourth) outlines.push([first, second, third, fourth]);
        }
      }
    }
  }
  return outlines;
}

function formsCorner(frame: Size, first: Border, second: Border): boolean {
  return sineBetween(first, second) > MIN_CORNER_SINE && isWithinReach(frame, crossing(first, second));
}

/** Many outlines share each stretch, so it is measured once. */
function rememberStretches(
  borders: Border[],
): (before: number, index: number, after: number) => Stretch | null {
  const known = new Map<number, Stretch | null>();
  return (before, index, after) => {
    const key = (before * borders.length + index) * borders.length + after;
    let stretch = known.get(key);
    if (stretch === undefined) {
      stretch = measureStretch(borders[before], borders[index], borders[after]);
      known.set(key, stretch);
    }
    return stretch;
  };
}
