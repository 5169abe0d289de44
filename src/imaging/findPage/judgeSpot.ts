import type { Point } from '../../lib/geometry';
import { ramp } from '../../lib/numbers';
import type { Pixels } from '../images';
import { pointAt, type Line } from './lines';
import { colorDistance, LOG_OF_LEVEL, pixelAt } from './planes';
import { likenessToPaper, type Scene } from './scene';
import { detailByteAt } from './smallCopies';

/** A place on an edge, and how much it looks like the rim of a page on its right or its left, from 0 to 1. */
export type Spot = Line & { supportOnRight: number; supportOnLeft: number };

/** Two pixels on one side of an edge. */
type Flank = { near: number; far: number };

const NEAR = 2;
const FAR = 5;
/** A difference that a camera's noise makes on its own. */
const NOISE = 0.01;

/** The share of its support that a spot loses to each thing that speaks against it. */
const DOUBTS = { blurred: 0.5, faint: 0.55, unevenMargin: 0.4, darkerThanPaperOutside: 0.8, notPaper: 0.5 };

export function judgeSpot(scene: Scene, { x, y }: Point, { dx, dy }: Line): Spot {
  const line = { x, y, dx, dy };
  const pixelBeside = (depth: number): number => pixelAt(scene, pointAt(line, 0, depth));
  const right = { near: pixelBeside(NEAR), far: pixelBeside(FAR) };
  const left = { near: pixelBeside(-NEAR), far: pixelBeside(-FAR) };
  const crispness = 1 - DOUBTS.blurred * blurAcross(scene.detail, line);
  const supportOnRight = crispness * likenessToRim(scene, right, left);
  const supportOnLeft = crispness * likenessToRim(scene, left, right);
  return { x, y, dx, dy, supportOnRight, supportOnLeft };
}

/** A paper's rim makes most of its step within a pixel, and the edge of a shadow does not. */
function blurAcross(detail: Pixels, line: Line): number {
  const greenAt = (depth: number): number =>
    LOG_OF_LEVEL[detail.data[detailByteAt(detail, pointAt(line, 0, depth)) + 1]];
  const before = greenAt(-1 / 3);
  const after = greenAt(1 / 3);
  const steepest = Math.max(
    Math.abs(before - greenAt(-1)),
    Math.abs(after - before),
    Math.abs(greenAt(1) - after),
  );
  const wholeStep = Math.abs(greenAt(7 / 3) - greenAt(-7 / 3));
  return ramp((steepest + NOISE) / wholeStep, 0.55, 0.3);
}

function likenessToRim(scene: Scene, page: Flank, desk: Flank): number {
  const { surface, warmth } = scene;
  const brightness = surface[page.near];
  const step = brightness - surface[desk.near];
  const change = colorDistance(step, warmth[page.near] - warmth[desk.near]);
  // Beyond a printed rule or a cable, the paper's colour comes back.
  const lastingChange = colorDistance(brightness - surface[desk.far], warmth[page.near] - warmth[desk.far]);
  const faint = ramp(Math.min(change, lastingChange), 0.2, 0);
  const unevenMargin = ramp(
    (Math.abs(surface[page.far] - brightness) - NOISE) / (change + 2 * NOISE),
    0,
    0.4,
  );
  const darkerThanPaperOutside = step < 0 ? ramp(-step, 0, 0.25) * likenessToPaper(scene, desk.near) : 0;
  const notPaper = 1 - likenessToPaper(scene, page.near);
  return (
    (1 - DOUBTS.faint * faint) *
    (1 - DOUBTS.unevenMargin * unevenMargin) *
    (1 - DOUBTS.darkerThanPaperOutside * darkerThanPaperOutside) *
    (1 - DOUBTS.notPaper * notPaper)
  );
}
