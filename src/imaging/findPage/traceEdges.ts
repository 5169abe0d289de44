import type { Point, Size } from '../../lib/geometry';

/** How many pixels a plane has in one direction, and how far apart they are stored. */
type Axis = { count: number; stride: number };

/** Where an edge crosses a scan line: the direction in which the plane rises there, and the edge so far. */
type Crossing = { riseX: number; riseY: number; chain: Point[] };

const SCAN_SPACING = 3;
/** An edge that leans further than this is left to the scan in the other direction. */
const MAX_LEAN = 1.2;
/** The cosine of the sharpest bend between two scan lines. */
const MIN_AGREEMENT = 0.95;
const MIN_CHAIN_POINTS = 3;

/** The smooth edges at which a plane steps by at least `minStep`, each as a chain of points. */
export function traceEdges(plane: Float32Array, { width, height }: Size, minStep: number): Point[][] {
  const across = { count: width, stride: 1 };
  const down = { count: height, stride: width };
  const upright = traceUpright(plane, across, down, minStep);
  const level = traceUpright(plane, down, across, minStep).map((chain) =>
    chain.map(({ x, y }) => ({ x: y, y: x })),
  );
  return [...upright, ...level];
}

/** Scans every third row, and links each step in it to the one that it points at in the row before. */
function traceUpright(plane: Float32Array, across: Axis, down: Axis, minStep: number): Point[][] {
  const chains: Point[][] = [];
  const right = across.stride;
  const below = down.stride;
  let above: (Crossing | undefined)[] = [];
  for (let y = 1; y < down.count - 1; y += SCAN_SPACING) {
    const row = new Array<Crossing | undefined>(across.count);
    const steps = findSteps(plane, y * below, across, minStep);
    for (let index = 0; index < steps.length; index++) {
      const x = steps[index];
      const pixel = y * below + x * right;
      // Sobel's operator.
      const falling = plane[pixel + below + right] - plane[pixel - below - right];
      const rising = plane[pixel - below + right] - plane[pixel + below - right];
      const slopeX = falling + rising + 2 * (plane[pixel + right] - plane[pixel - right]);
      const slopeY = falling - rising + 2 * (plane[pixel + below] - plane[pixel - below]);
      const lean = slopeY / slopeX;
      if (!(lean > -MAX_LEAN && lean < MAX_LEAN)) continue;

      const slope = Math.sqrt(slopeX * slopeX + slopeY * slopeY);
      const riseX = slopeX / slope;
      const riseY = slopeY / slope;
      const chain = chainNear(above, Math.round(x + SCAN_SPACING * lean), riseX, riseY);
      chain.push({ x: x + 0.5, y: y + 0.5 });
      if (chain.length === MIN_CHAIN_POINTS) chains.push(chain);
      row[x] = { riseX, riseY, chain };
    }
    above = row;
  }
  return chains;
}

/** The places in one row where the plane changes faster than on either side. */
function findSteps(plane: Float32Array, start: number, { count, stride }: Axis, minStep: number): number[] {
  const places = [];
  let before = 0;
  let here = 0;
  for (let x = 0, pixel = start; x < count - 2; x++, pixel += stride) {
    const change = plane[pixel + 2 * stride] - plane[pixel];
    const after = change < 0 ? -change : change;
    if (here > minStep && here > before && here >= after) places.push(x);
    before = here;
    here = after;
  }
  return places;
}

/** Takes over the chain that rises the same way within a pixel of `x`, or starts a new one. */
function chainNear(row: (Crossing | undefined)[], x: number, riseX: number, riseY: number): Point[] {
  for (let near = x - 1; near <= x + 1; near++) {
    const crossing = row[near];
    if (crossing && crossing.riseX * riseX + crossing.riseY * riseY > MIN_AGREEMENT) {
      row[near] = undefined;
      return crossing.chain;
    }
  }
  return [];
}
