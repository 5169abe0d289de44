import type { Point, Size } from '../../lib/geometry';

/** A plane, and how far on in it a pixel's neighbours are stored. */
type Grid = Size & { plane: Float32Array; right: number; below: number };

/** For each place where an edge crosses a row: the direction in which it rises, and its points so far. */
type ScanLine = ({ uphill: Point; chain: Point[] } | undefined)[];

const SCAN_SPACING = 3;
/** An edge that leans further than this is left to the scan in the other direction. */
const MAX_LEAN = 1.2;
/** The cosine of 26°, the sharpest bend between two scan lines. */
const MIN_AGREEMENT = 0.9;
export const MIN_CHAIN_POINTS = 3;

/** The smooth edges at which a plane steps by at least `minStep`, each as a chain of points. */
export function traceEdges(plane: Float32Array, { width, height }: Size, minStep: number): Point[][] {
  const upright = traceUpright({ plane, width, height, right: 1, below: width }, minStep);
  // Level edges are the upright ones of the plane with its rows and columns swapped.
  const level = traceUpright({ plane, width: height, height: width, right: width, below: 1 }, minStep);
  return [...upright, ...level.map((chain) => chain.map(({ x, y }) => ({ x: y, y: x })))];
}

/** Scans every third row, and links each step in it to the one that it points at in the row before. */
function traceUpright(grid: Grid, minStep: number): Point[][] {
  const chains: Point[][] = [];
  let above: ScanLine = [];
  for (let y = 1; y < grid.height - 1; y += SCAN_SPACING) {
    const row: ScanLine = new Array(grid.width);
    findSteps(grid, y, minStep).forEach((x) => {
      const uphill = uphillAt(grid, x, y);
      const lean = uphill.y / uphill.x;
      const isUpright = Math.abs(lean) < MAX_LEAN;
      if (!isUpright) return;
      const chain = takeChain(above, Math.round(x + SCAN_SPACING * lean), uphill) ?? [];
      chain.push({ x: x + 0.5, y: y + 0.5 });
      if (chain.length === MIN_CHAIN_POINTS) chains.push(chain);
      row[x] = { uphill, chain };
    });
    above = row;
  }
  return chains;
}

/** The places in one row where the plane changes faster than on either side. */
function findSteps({ plane, width, right, below }: Grid, y: number, minStep: number): number[] {
  const places = [];
  let before = 0;
  let here = 0;
  for (let x = 0, pixel = y * below; x < width - 2; x++, pixel += right) {
    const change = plane[pixel + 2 * right] - plane[pixel];
    const after = change < 0 ? -change : change;
    if (here > minStep && here > before && here >= after) places.push(x);
    before = here;
    here = after;
  }
  return places;
}

/** The direction in which the plane rises, by Sobel's operator. */
function uphillAt({ plane, right, below }: Grid, x: number, y: number): Point {
  const pixel = y * below + x * right;
  const falling = plane[pixel + below + right] - plane[pixel - below - right];
  const rising = plane[pixel - below + right] - plane[pixel + below - right];
  const slopeX = falling + rising + 2 * (plane[pixel + right] - plane[pixel - right]);
  const slopeY = falling - rising + 2 * (plane[pixel + below] - plane[pixel - below]);
  const slope = Math.sqrt(slopeX * slopeX + slopeY * slopeY);
  return { x: slopeX / slope, y: slopeY / slope };
}

/** Removes and returns the chain that rises the same way within a pixel of `x`. */
function takeChain(row: ScanLine, x: number, uphill: Point): Point[] | null {
  for (let near = x - 1; near <= x + 1; near++) {
    const crossing = row[near];
    if (crossing && crossing.uphill.x * uphill.x + crossing.uphill.y * uphill.y > MIN_AGREEMENT) {
      row[near] = undefined;
      return crossing.chain;
    }
  }
  return null;
}
