import type { Pixels } from '../images';
import type { Side } from './borders';
import {
  cornersOf,
  cosineBetween,
  depthInside,
  distanceAlong,
  fitLine,
  pointAt,
  reversed,
  type Line,
} from './lines';
import { quantile, range } from './numbers';
import { isInFrame, LOG_OF_LEVEL, pixelAt } from './planes';
import type { Scene } from './scene';
import { DETAIL_SCALE } from './smallCopies';

/** The sharpest step across a side at one place along it. */
type Step = { along: number; depth: number; height: number };

const STATIONS = 32;
/** In pixels of the detail. */
const SEARCH_RADIUS = 6;
const STEP_RADIUS = 2;
const FOLLOW_SHARE = 0.4;
const STRAY_SHARE = 0.12;

/** Moves each side onto the paper's rim as the detail shows it. Where the rim curls, the side goes outside it. */
export function refineSides(scene: Scene, sides: Side[]): Side[] {
  const corners = cornersOf(sides);
  return sides.map((side, index) => {
    if (side.isFrame) return side;
    const from = distanceAlong(side, corners[index]);
    const to = distanceAlong(side, corners[(index + 1) % 4]);
    const stations = range(STATIONS)
      .map((station) => from + ((station + 0.5) / STATIONS) * (to - from))
      .filter((along) => isInFrame(scene, pointAt(side, along, 0), 0));
    const rim = followRim(scene.detail, side, stations);
    return rim.length < STATIONS / 3 ? side : { ...lineOutside(side, rim), isFrame: false };
  });
}

/** Looks for the rim on the line first, then follows it from there into the places where it bends away. */
function followRim(detail: Pixels, side: Line, stations: number[]): Step[] {
  const steps = stations.map((along) => sharpestStep(detail, side, along, 0));
  const heights = steps.map(({ height }) => height);
  const minHeight = FOLLOW_SHARE * quantile(heights, 0.6);
  const isRim = (step: Step): boolean => step.height > minHeight;
  const follow = (known: number, next: number): void => {
    if (!isRim(steps[known])) return;
    const step = sharpestStep(detail, side, stations[next], steps[known].depth);
    if (step.height > steps[next].height) steps[next] = step;
  };
  for (let index = 1; index < steps.length; index++) follow(index - 1, index);
  for (let index = steps.length - 1; index > 0; index--) follow(index, index - 1);
  return steps.filter(isRim);
}

function sharpestStep(detail: Pixels, side: Line, along: number, around: number): Step {
  const reach = SEARCH_RADIUS + STEP_RADIUS;
  const colors = [];
  for (let offset = -reach; offset <= reach; offset++)
    colors.push(colorAt(detail, side, along, around + offset / DETAIL_SCALE));
  const best = { along, depth: around, height: 0 };
  for (let offset = -SEARCH_RADIUS; offset <= SEARCH_RADIUS; offset++) {
    const at = reach + offset;
    const height =
      (stepBetween(colors[at - STEP_RADIUS], colors[at + STEP_RADIUS]) +
        stepBetween(colors[at - 1], colors[at + 1])) *
      (1 - 0.04 * Math.abs(offset));
    if (height > best.height) {
      best.depth = around + offset / DETAIL_SCALE;
      best.height = height;
    }
  }
  return best;
}

type Color = { brightness: number; warmth: number };

function stepBetween(desk: Color, page: Color): number {
  const rise = page.brightness - desk.brightness;
  return Math.max(rise, -0.5 * rise) + 1.0 * Math.abs(page.warmth - desk.warmth);
}

function colorAt(detail: Pixels, side: Line, along: number, depth: number): Color {
  const { x, y } = pointAt(side, along, depth);
  const byte = 4 * pixelAt(detail, { x: x * DETAIL_SCALE, y: y * DETAIL_SCALE });
  const red = LOG_OF_LEVEL[detail.data[byte]];
  const blue = LOG_OF_LEVEL[detail.data[byte + 2]];
  return { brightness: LOG_OF_LEVEL[detail.data[byte + 1]], warmth: red - blue };
}

function lineOutside(side: Line, rim: Step[]): Line {
  const points = rim.map(({ along, depth }) => pointAt(side, along, depth));
  const fitted = fitLine(points);
  const line = cosineBetween(side, fitted) > 0 ? fitted : reversed(fitted);
  const depths = points.map((point) => depthInside(line, point));
  return { ...line, ...pointAt(line, 0, quantile(depths, STRAY_SHARE)) };
}
