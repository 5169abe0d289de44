import type { Size } from '../../lib/geometry';
import type { Pixels } from '../images';
import { boxAround, turnBox, type Box } from './boxes';

/** Ink that hangs together: a dot, a letter or joined letters. Its runs are one pixel thick. */
export type InkBlob = Box & { runs: Box[] };

const [BLACK] = new Int32Array(Uint8Array.of(0, 0, 0, 255).buffer);

/** The stretches of black, row by row. On Hermes, `indexOf` crosses paper three times as fast as a loop. */
export function findRuns({ width, data }: Pixels): Box[] {
  const pixels = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
  const runs: Box[] = [];
  let start = pixels.indexOf(BLACK);
  while (start !== -1) {
    const top = Math.floor(start / width);
    const rowStart = top * width;
    let end = start + 1;
    while (end < rowStart + width && pixels[end] === BLACK) end++;
    runs.push({ left: start - rowStart, top, right: end - rowStart, bottom: top + 1 });
    start = pixels.indexOf(BLACK, end);
  }
  return runs;
}

/** Joins the runs that touch. Blobs that the tile's edge has cut are left out. */
export function joinRuns(runs: Box[], { width, height }: Size): InkBlob[] {
  return groupTouching(runs)
    .map((group) => withRuns(boxAround(group), group))
    .filter(({ left, top, right, bottom }) => left > 0 && top > 0 && right < width && bottom < height);
}

export function turnBlob(blob: InkBlob): InkBlob {
  return withRuns(turnBox(blob), blob.runs.map(turnBox));
}

function withRuns({ left, top, right, bottom }: Box, runs: Box[]): InkBlob {
  return { left, top, right, bottom, runs };
}

/** A union-find, in which each run meets those of the row above it. */
function groupTouching(runs: Box[]): Box[][] {
  const parents = runs.map((_, index) => index);
  function rootOf(index: number): number {
    let root = index;
    while (parents[root] !== root) root = parents[root];
    parents[index] = root;
    return root;
  }

  let first = 0;
  runs.forEach(({ left, top, right }, index) => {
    while (runs[first].bottom < top || (runs[first].bottom === top && runs[first].right < left)) first++;
    for (let above = first; runs[above].bottom === top && runs[above].left <= right; above++) {
      parents[rootOf(index)] = rootOf(above);
    }
  });

  const groups = new Array<Box[] | null>(runs.length).fill(null);
  runs.forEach((run, index) => (groups[rootOf(index)] ??= []).push(run));
  return groups.filter((group) => group !== null);
}
