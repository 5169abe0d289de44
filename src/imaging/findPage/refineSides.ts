import type { Point } from '../../lib/geometry';
import { evenShares, meanOf, medianOf, range, sumOf } from '../../lib/numbers';
import type { Pixels } from '../images';
import {
  cornersOf,
  cosineBetween,
  depthInside,
  distanceAlong,
  fitLine,
  pointAt,
  reversed,
  type Line,
  type Side,
} from './lines';
import { isInFrame, LOG_OF_LEVEL } from './planes';
import type { Color, Scene } from './scene';
import { DETAIL_SCALE, detailByteAt } from './smallCopies';

/** The sharpest step across a side, at one station along it. */
type Step = { along: number; depth: number; height: number };

const STATIONS = 32;
/** A step below this share of a side's usual one is not its rim. */
const MIN_HEIGHT_SHARE = 0.25;
/** The rim is blurred, and its outer half would show as a line of desk. */
const INSET = 0.3;
/** These two are in pixels of the detail. */
const SEARCH_RADIUS = 8;
const DISCOUNT_PER_PIXEL = 0.07;

/** Moves each side onto the paper's rim as the detail shows it. Where the rim curls, the side goes outside it. */
export function refineSides(scene: Scene, sides: Side[]): Side[] {
  const corners = cornersOf(sides);
  return sides.map((side, index) => {
    if (side.kind !== 'rim') return side;
    const from = distanceAlong(side, corners[index]);
    const to = distanceAlong(side, corners[(index + 1) % 4]);
    const stations = evenShares(STATIONS)
      .map((share) => from + share * (to - from))
      .filter((along) => isInFrame(scene, pointAt(side, along, 0), 0));
    const rim = followRim(scene.detail, side, stations);
    return rim.length < STATIONS / 3 ? side : { ...side, ...lineOutside(side, rim) };
  });
}

/** Looks for the rim on the line first, then follows it from there into the places where it bends away. */
function followRim(detail: Pixels, side: Line, stations: number[]): Point[] {
  const steps = stations.map((along) => sharpestStep(detail, side, along, 0));
  const minHeight = MIN_HEIGHT_SHARE * medianOf(steps, ({ height }) => height);
  const isRim = (step: Step): boolean => step.height > minHeight;
  const follow = (known: Step, next: Step): Step => {
    const isInLine = Math.abs(known.depth - next.depth) < 0.5;
    if (isInLine || !isRim(known)) return next;
    const step = sharpestStep(detail, side, next.along, known.depth);
    return step.height > next.height ? step : next;
  };
  for (let index = 1; index < steps.length; index++) steps[index] = follow(steps[index - 1], steps[index]);
  for (let index = steps.length - 2; index >= 0; index--)
    steps[index] = follow(steps[index + 1], steps[index]);
  return steps.filter(isRim).map(({ along, depth }) => pointAt(side, along, depth));
}

function sharpestStep(detail: Pixels, side: Line, along: number, expectedDepth: number): Step {
  const middle = SEARCH_RADIUS + 2;
  const depthOf = (index: number): number => expectedDepth + (index - middle) / DETAIL_SCALE;
  const colors = range(2 * middle + 1).map((index) => colorAt(detail, pointAt(side, along, depthOf(index))));

  let sharpest = { along, depth: expectedDepth, height: 0 };
  for (let index = middle - SEARCH_RADIUS; index <= middle + SEARCH_RADIUS; index++) {
    const step =
      stepBetween(colors[index - 1], colors[index + 1]) + stepBetween(colors[index - 2], colors[index + 2]);
    const height = step * (1 - DISCOUNT_PER_PIXEL * Math.abs(index - middle));
    if (height > sharpest.height) sharpest = { along, depth: depthOf(index), height };
  }
  return sharpest;
}

/** A step down counts half: it is more often the start of the page's own shadow than of the page. */
function stepBetween(desk: Color, page: Color): number {
  const rise = page.brightness - desk.brightness;
  return (rise > 0 ? rise : -rise / 2) + Math.abs(page.warmth - desk.warmth);
}

function colorAt(detail: Pixels, point: Point): Color {
  const { data } = detail;
  const red = detailByteAt(detail, point);
  return {
    brightness: LOG_OF_LEVEL[data[red + 1]],
    warmth: LOG_OF_LEVEL[data[red]] - LOG_OF_LEVEL[data[red + 2]],
  };
}

/** Fits a line and then a parabola to the rim, and moves the line out to the parabola's furthest point. */
function lineOutside(side: Line, rim: Point[]): Line {
  const fitted = fitLine(rim);
  const line = cosineBetween(side, fitted) > 0 ? fitted : reversed(fitted);
  const meanSquare = meanOf(rim, (point) => distanceAlong(line, point) ** 2);
  const parabola = (point: Point): number => distanceAlong(line, point) ** 2 - meanSquare;
  const bow =
    sumOf(rim, (point) => parabola(point) * depthInside(line, point)) /
    sumOf(rim, (point) => parabola(point) ** 2);
  const outermost = Math.min(...rim.map((point) => bow * parabola(point)));
  return { ...line, ...pointAt(line, 0, outermost + INSET) };
}
