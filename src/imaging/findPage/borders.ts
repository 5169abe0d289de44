import type { Size } from '../../lib/geometry';
import { ramp, sumOf } from '../../lib/numbers';
import { scaleQuad, WHOLE_QUAD } from '../perspective';
import type { JoinedEdge } from './joinEdges';
import type { Spot } from './judgeSpot';
import {
  cosineBetween,
  depthInside,
  distanceAlong,
  lineThrough,
  pointAt,
  reversed,
  type Line,
  type Side,
} from './lines';
import { isInFrame } from './planes';
import { shareOfWriting, type Scene } from './scene';
import { TALLY_STEP, tallyBetween, toTally, type Tally } from './tally';
import { CELL_SIZE, type Mark } from './writing';

/** A line that may bound the page, and what lies along it. */
export type Border = Side & {
  support: Tally;
  /** The length that is far enough inside the frame for an edge to show. */
  visible: Tally;
  /** The writing that it runs through. */
  writingTouched: Tally;
  writingOutside: number;
};

/** A line with more of the writing beyond it runs through the page, or between two pages. */
const MAX_SHARE_OUTSIDE = 0.4;
const MUCH_WRITING = 100;
const BLIND_MARGIN = 2;

/** The lines that may be the page's sides, with the likeliest first. */
export function findBorders(scene: Scene, edges: JoinedEdge[]): Border[] {
  return edges
    .flatMap((edge) => [edge, { ...edge, line: reversed(edge.line) }])
    .filter(({ line }) => !facesAwayFromWriting(scene, line))
    .map(({ line, spots }) => toBorder(scene, line, spots))
    .filter(({ writingOutside }) => shareOfWriting(scene, writingOutside) < MAX_SHARE_OUTSIDE)
    .map((border) => ({ border, rating: rateBorder(scene, border) }))
    .sort((a, b) => b.rating - a.rating)
    .map(({ border }) => border);
}

/** Saves measuring half of the lines on a page that is full of writing. */
function facesAwayFromWriting({ amountOfWriting, focus }: Scene, line: Line): boolean {
  return amountOfWriting > MUCH_WRITING && depthInside(line, focus) < 0;
}

/** Support beside the writing counts threefold, or a small page would lose to the long edges of clutter. */
function rateBorder(scene: Scene, border: Border): number {
  const { focus } = scene;
  const along = distanceAlong(border, focus);
  const nearness = ramp(depthInside(border, focus), 2.5 * focus.radius, focus.radius);
  const beside = nearness * tallyBetween(border.support, along - focus.radius, along + focus.radius);
  const keptShare = 1 - shareOfWriting(scene, border.writingOutside);
  return (tallyBetween(border.support, 0, Infinity) + 2 * beside) * keptShare ** 2;
}

export function frameBorders(scene: Scene): Border[] {
  return scaleQuad(WHOLE_QUAD, scene).map((corner, index, corners) => ({
    ...toBorder(scene, lineThrough(corner, corners[(index + 1) % 4]), []),
    kind: 'frame',
  }));
}

function toBorder(scene: Scene, through: Line, spots: Spot[]): Border {
  // Tallies have no negative places, so the line starts before anything in the frame.
  const diagonal = Math.hypot(scene.width, scene.height);
  const middle = distanceAlong(through, { x: scene.width / 2, y: scene.height / 2 });
  const line = { ...through, ...pointAt(through, middle - diagonal / 2, 0) };
  const steps = Math.ceil(diagonal / TALLY_STEP);

  const support = supportAlong(line, spots, steps);
  const atRisk = scene.writing.filter((mark) => depthInside(line, mark) < CELL_SIZE / 2);
  const touched = atRisk.filter((mark) => depthInside(line, mark) > -CELL_SIZE / 2);
  return {
    ...line,
    kind: 'rim',
    support: toTally(support),
    visible: toTally(support.map((amount, step) => (amount > 0 || isVisible(scene, line, step) ? 1 : 0))),
    writingTouched: toTally(writingAlong(line, touched, steps)),
    writingOutside: sumOf(atRisk, (mark) => (depthInside(line, mark) < 0 ? mark.weight : 0)),
  };
}

function isVisible(frame: Size, line: Line, step: number): boolean {
  return isInFrame(frame, pointAt(line, (step + 0.5) * TALLY_STEP, 0), BLIND_MARGIN);
}

function supportAlong(line: Line, spots: Spot[], steps: number): Float32Array {
  const amounts = new Float32Array(steps);
  spots.forEach((spot) => {
    const step = Math.floor(distanceAlong(line, spot) / TALLY_STEP);
    const support = cosineBetween(line, spot) > 0 ? spot.supportOnRight : spot.supportOnLeft;
    amounts[step] = Math.max(amounts[step], support);
  });
  return amounts;
}

function writingAlong(line: Line, marks: Mark[], steps: number): Float32Array {
  const amounts = new Float32Array(steps);
  marks.forEach((mark) => {
    amounts[Math.floor(distanceAlong(line, mark) / TALLY_STEP)] += mark.weight / TALLY_STEP;
  });
  return amounts;
}
