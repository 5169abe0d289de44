import type { Point } from '../../lib/geometry';
import { sumOf } from '../../lib/numbers';
import { judgeSpot, type Spot } from './judgeSpot';
import { depthInside, distanceAlong, fitLine, lineThrough, type Line } from './lines';
import { pixelAt } from './planes';
import type { Scene } from './scene';
import { MIN_CHAIN_POINTS, traceEdges } from './traceEdges';
import { maskWriting } from './writing';

export type Edge = { line: Line; spots: Spot[]; support: number; isCurled: boolean };

type Bend = { index: number; depth: number; span: number };

/** Each plane shows rims that the others miss: beside dense text, on an equally bright desk, and on other paper. */
const MIN_STEPS = [
  { plane: 'surface', minStep: 0.015 },
  { plane: 'warmth', minStep: 0.02 },
  { plane: 'brightness', minStep: 0.02 },
] as const;

/** Bounds the time spent on a carpet or a gravel path. */
const MAX_CHAINS = 300;
const MAX_STRAIGHT_BEND = 1.5;
const MIN_CURL_SPAN = 72;
/** As a share of the span. */
const MAX_CURL_DEPTH = 0.15;

/** The edges outside the writing, with the likeliest parts of a page's rim first. */
export function findEdges(scene: Scene): Edge[] {
  const isWritten = maskWriting(scene, scene.writing);
  return MIN_STEPS.flatMap(({ plane, minStep }) => traceEdges(scene[plane], scene, minStep))
    .map((chain) => chain.filter((point) => !isWritten[pixelAt(scene, point)]))
    .filter((chain) => chain.length >= MIN_CHAIN_POINTS)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_CHAINS)
    .flatMap((chain) => edgesOfChain(scene, chain))
    .sort((a, b) => b.support - a.support);
}

/** Its straight pieces, and for a long and gentle curve also the whole, which may be the side of a curled page. */
function edgesOfChain(scene: Scene, chain: Point[]): Edge[] {
  const bend = findBend(chain);
  const pieces = straightPieces(chain, bend).map((piece) => straightEdge(scene, piece));
  if (!bend || !isGentle(bend)) return pieces;
  const spots = pieces.flatMap((piece) => piece.spots);
  const support = sumOf(pieces, (piece) => piece.support);
  return [...pieces, { line: fitLine(chain), spots, support, isCurled: true }];
}

function straightEdge(scene: Scene, points: Point[]): Edge {
  const line = fitLine(points);
  const spots = points.map((point) => judgeSpot(scene, point, line));
  const support = sumOf(spots, (spot) => Math.max(spot.supportOnRight, spot.supportOnLeft));
  return { line, spots, support, isCurled: false };
}

/** Douglas and Peucker's algorithm. */
function straightPieces(chain: Point[], bend: Bend | null): Point[][] {
  if (!bend) return [chain];
  const halves = [chain.slice(0, bend.index + 1), chain.slice(bend.index)];
  return halves.flatMap((half) => straightPieces(half, findBend(half)));
}

/** The point that is furthest from the chord. Null for a chain that is straight, or too short to split. */
function findBend(chain: Point[]): Bend | null {
  if (chain.length < 2 * MIN_CHAIN_POINTS) return null;
  const end = chain[chain.length - 1];
  const chord = lineThrough(chain[0], end);
  const depths = chain.map((point) => Math.abs(depthInside(chord, point)));
  const depth = Math.max(...depths);
  if (depth < MAX_STRAIGHT_BEND) return null;
  return { index: depths.indexOf(depth), depth, span: distanceAlong(chord, end) };
}

function isGentle({ depth, span }: Bend): boolean {
  return span >= MIN_CURL_SPAN && depth <= MAX_CURL_DEPTH * span;
}
