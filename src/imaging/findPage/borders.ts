import { scaleQuad, WHOLE_QUAD } from '../perspective';
import type { Edge, EdgeSpot } from './edges';
import {
  cosineBetween,
  depthInside,
  distanceAlong,
  fitLine,
  lineThrough,
  pointAt,
  reversed,
  type Line,
} from './lines';
import { ramp, sumOf } from './numbers';
import { isInFrame } from './planes';
import { SOME_WRITING, type Scene } from './scene';

/** A side of a page, or of the frame where the page runs out of the photo. */
export type Side = Line & { isFrame: boolean };

/** A line that may bound the page. Its tallies are running totals from its start; `tallyBetween` reads them. */
export type Border = Side & {
  support: Float32Array;
  /** The support that comes with a clear change of colour, which a printed rule or a crease lacks. */
  clearSupport: Float32Array;
  /** The length that is far enough inside the frame for an edge to show. */
  visible: Float32Array;
  writingOutside: number;
  /** How far its edge strays from the line, on average. */
  wobble: number;
};

const TALLY_STEP = 4;
const MAX_LINES = 50;
const MAX_BORDERS = 30;
const MAX_EDGE_DISTANCE = 5;
const MAX_SPOT_DISTANCE = 2;
/** The cosine of 13°. */
const MIN_ALIGNMENT = 0.974;
const MIN_NEW_SHARE = 0.4;
const BLIND_MARGIN = 2;

/** The likeliest lines for the page's sides, and the four sides of the frame. */
export function findBorders(scene: Scene, edges: Edge[]): Border[] {
  const promise = ({ support, writingOutside }: Border): number =>
    support[support.length - 1] * ramp(writingOutside / (scene.amountOfWriting + SOME_WRITING), 0.67, 0);
  const likeliest = joinEdges(edges)
    .flatMap(({ line, spots }) => [toBorder(scene, line, spots), toBorder(scene, reversed(line), spots)])
    .filter((border) => promise(border) > 0)
    .sort((a, b) => promise(b) - promise(a))
    .slice(0, MAX_BORDERS);
  return [...likeliest, ...frameBorders(scene)];
}

export function tallyBetween(tally: Float32Array, from: number, to: number): number {
  return tallyAt(tally, to) - tallyAt(tally, from);
}

function tallyAt(tally: Float32Array, along: number): number {
  const position = along / TALLY_STEP;
  const last = tally.length - 1;
  if (position <= 0) return 0;
  if (position >= last) return tally[last];
  const step = Math.floor(position);
  return tally[step] + (position - step) * (tally[step + 1] - tally[step]);
}

/** Extends each strong edge to a line through every spot that lines up with it, across any gaps. */
function joinEdges(edges: Edge[]): { line: Line; spots: EdgeSpot[] }[] {
  const joined = [];
  const used = new Set<EdgeSpot>();
  for (const edge of edges) {
    if (joined.length === MAX_LINES) break;
    if (edge.isCurled) {
      joined.push(edge);
      continue;
    }
    if (edge.spots.filter((spot) => !used.has(spot)).length < MIN_NEW_SHARE * edge.spots.length) continue;
    const parallel = edges
      .filter((other) => !other.isCurled && linesUp(edge.line, other.line))
      .flatMap((other) => other.spots);
    const line = refit(refit(edge.line, parallel), parallel);
    const spots = spotsOn(line, parallel);
    spots.forEach((spot) => used.add(spot));
    joined.push({ line, spots });
  }
  return joined;
}

function linesUp(line: Line, other: Line): boolean {
  return (
    Math.abs(depthInside(line, other)) < MAX_EDGE_DISTANCE &&
    Math.abs(cosineBetween(line, other)) > MIN_ALIGNMENT
  );
}

function refit(line: Line, spots: EdgeSpot[]): Line {
  const near = spotsOn(line, spots);
  return near.length > 2 ? fitLine(near) : line;
}

function spotsOn(line: Line, spots: EdgeSpot[]): EdgeSpot[] {
  return spots.filter((spot) => Math.abs(depthInside(line, spot)) < MAX_SPOT_DISTANCE);
}

function frameBorders(scene: Scene): Border[] {
  return scaleQuad(WHOLE_QUAD, scene).map((corner, index, corners) => ({
    ...toBorder(scene, lineThrough(corner, corners[(index + 1) % 4]), []),
    isFrame: true,
  }));
}

function toBorder(scene: Scene, through: Line, spots: EdgeSpot[]): Border {
  const { dx, dy } = through;
  const diagonal = Math.hypot(scene.width, scene.height);
  const middle = distanceAlong(through, { x: scene.width / 2, y: scene.height / 2 });
  const { x, y } = pointAt(through, middle - diagonal / 2, 0);
  const line = { x, y, dx, dy };

  const support = new Float32Array(Math.ceil(diagonal / TALLY_STEP));
  const clearSupport = new Float32Array(support.length);
  spots.forEach((spot) => {
    const step = Math.floor(distanceAlong(line, spot) / TALLY_STEP);
    const verdict = cosineBetween(line, spot) > 0 ? spot.right : spot.left;
    support[step] = Math.max(support[step], verdict.support);
    clearSupport[step] = Math.max(clearSupport[step], verdict.support * verdict.contrast);
  });
  const visible = support.map((amount, step) =>
    amount > 0 || isInFrame(scene, pointAt(line, (step + 0.5) * TALLY_STEP, 0), BLIND_MARGIN) ? 1 : 0,
  );
  return {
    x,
    y,
    dx,
    dy,
    isFrame: false,
    wobble: sumOf(spots, (spot) => Math.abs(depthInside(line, spot))) / (spots.length + 1),
    support: toTally(support),
    clearSupport: toTally(clearSupport),
    visible: toTally(visible),
    writingOutside: sumOf(scene.writing, (mark) => (depthInside(line, mark) < 0 ? mark.weight : 0)),
  };
}

function toTally(amounts: Float32Array): Float32Array {
  const count = amounts.length;
  const tally = new Float32Array(count + 1);
  for (let step = 0; step < count; step++) tally[step + 1] = tally[step] + amounts[step] * TALLY_STEP;
  return tally;
}
