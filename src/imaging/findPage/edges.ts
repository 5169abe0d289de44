import type { Point } from '../../lib/geometry';
import { depthInside, fitLine, lineThrough, type Line } from './lines';
import { ramp, sumOf } from './numbers';
import { pixelAt } from './planes';
import { likenessToPaper, type Scene } from './scene';
import { traceEdges } from './traceEdges';
import { maskWriting } from './writing';

/** From 0 to 1: how much a spot looks like a page's rim, and how clearly the colour changes there. */
type Verdict = { support: number; contrast: number };

/** A spot on an edge, judged for a page on its right and for one on its left. */
export type EdgeSpot = Line & { right: Verdict; left: Verdict };

export type Edge = { line: Line; spots: EdgeSpot[]; support: number; isCurled: boolean };

/** Text hides a page's rim in the brightness, a thin shadow shows only there, and a pale desk only in warmth. */
const MIN_STEPS = [
  { plane: 'surface', minStep: 0.015 },
  { plane: 'warmth', minStep: 0.02 },
  { plane: 'brightness', minStep: 0.02 },
] as const;

const MIN_EDGE_POINTS = 3;
const MAX_STRAIGHT_BEND = 1.5;
const MIN_CURL_POINTS = 25;
const MAX_CURL = 0.4;
const NEAR = 2;
const FAR = 5;
const WARMTH_GAIN = 2;
const CLEAR_CHANGE = 0.2;

/** How much of its support a spot loses for each thing that speaks against it. */
const DOUBT = { faint: 0.5, unevenMargin: 0.6, darkerThanDesk: 0.7, notPaper: 0.7 };

/** The edges outside the writing, with the likeliest parts of a page's rim first. */
export function findEdges(scene: Scene): Edge[] {
  const isWritten = maskWriting(scene, scene.writing);
  return MIN_STEPS.flatMap(({ plane, minStep }) => traceEdges(scene[plane], scene, minStep))
    .map((chain) => chain.filter((point) => !isWritten[pixelAt(scene, point)]))
    .filter((chain) => chain.length >= MIN_EDGE_POINTS)
    .flatMap((chain) => edgesOfChain(scene, chain))
    .sort((a, b) => b.support - a.support);
}

/** Its straight pieces, and for a long and gentle curve also the whole, which may be the side of a curled page. */
function edgesOfChain(scene: Scene, chain: Point[]): Edge[] {
  const pieces = straightPieces(chain).map((piece) => {
    const line = fitLine(piece);
    return toEdge(
      line,
      piece.map((point) => judgeSpot(scene, point, line)),
      false,
    );
  });
  if (
    pieces.length === 1 ||
    chain.length < MIN_CURL_POINTS ||
    deepestBend(chain).depth > MAX_CURL * chain.length
  )
    return pieces;
  return [
    ...pieces,
    toEdge(
      fitLine(chain),
      pieces.flatMap(({ spots }) => spots),
      true,
    ),
  ];
}

function toEdge(line: Line, spots: EdgeSpot[], isCurled: boolean): Edge {
  return {
    line,
    spots,
    isCurled,
    support: sumOf(spots, ({ right, left }) => Math.max(right.support, left.support)),
  };
}

function straightPieces(chain: Point[]): Point[][] {
  if (chain.length < 2 * MIN_EDGE_POINTS) return [chain];
  const { index, depth } = deepestBend(chain);
  if (depth < MAX_STRAIGHT_BEND) return [chain];
  return [...straightPieces(chain.slice(0, index + 1)), ...straightPieces(chain.slice(index))];
}

function deepestBend(chain: Point[]): { index: number; depth: number } {
  const chord = lineThrough(chain[0], chain[chain.length - 1]);
  const depths = chain.map((point) => Math.abs(depthInside(chord, point)));
  const depth = Math.max(...depths);
  return { index: depths.indexOf(depth), depth };
}

function judgeSpot(scene: Scene, { x, y }: Point, { dx, dy }: Line): EdgeSpot {
  const pixelBeside = (depth: number): number => pixelAt(scene, { x: x - depth * dy, y: y + depth * dx });
  const farLeft = pixelBeside(-FAR);
  const left = pixelBeside(-NEAR);
  const right = pixelBeside(NEAR);
  const farRight = pixelBeside(FAR);
  return {
    x,
    y,
    dx,
    dy,
    right: judgeRim(scene, farLeft, left, right, farRight),
    left: judgeRim(scene, farRight, right, left, farLeft),
  };
}

/** Judges four pixels in a row: two on what would be the desk, and two on what would be the page. */
function judgeRim(scene: Scene, farDesk: number, desk: number, page: number, margin: number): Verdict {
  const { surface, warmth } = scene;
  const step = surface[page] - surface[desk];
  const change = Math.abs(step) + WARMTH_GAIN * Math.abs(warmth[page] - warmth[desk]);
  // Beyond a printed rule or a cable, the paper's colour comes back.
  const lastingChange =
    Math.abs(surface[page] - surface[farDesk]) + WARMTH_GAIN * Math.abs(warmth[page] - warmth[farDesk]);
  const contrast = ramp(Math.min(change, lastingChange), 0, CLEAR_CHANGE);
  // A shadow goes on fading where a margin is even.
  const fading = (Math.abs(surface[margin] - surface[page]) - 0.01) / (change + 0.02);
  const support =
    (1 - DOUBT.faint * (1 - contrast)) *
    (1 - DOUBT.unevenMargin * ramp(fading, 0, 0.4)) *
    (1 - DOUBT.darkerThanDesk * ramp(-step, 0, 0.25)) *
    (1 - DOUBT.notPaper * (1 - likenessToPaper(scene, page)));
  return { support, contrast };
}
