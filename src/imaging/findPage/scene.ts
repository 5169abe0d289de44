import type { Point, Size } from '../../lib/geometry';
import { evenShares, meanOf, medianOf, ramp, sumOf } from '../../lib/numbers';
import type { Pixels } from '../images';
import { colorDistance, pixelAt, toPlanes, type Planes } from './planes';
import type { SmallCopies } from './smallCopies';
import { findWriting, type Mark } from './writing';

export type Color = { brightness: number; warmth: number };

type PlanesAndPaper = Planes & { paper: Color };
type Circle = Point & { radius: number };

/** What the later steps know about a photo. */
export type Scene = PlanesAndPaper & {
  detail: Pixels;
  writing: Mark[];
  /** Like every amount of writing, a sum of marks' weights. */
  amountOfWriting: number;
  /** Roughly where the page is. */
  focus: Circle;
  /** How much of the photo's outer edge shows something other than paper. */
  deskShare: number;
};

/** A few words. Less than this may be specks on the desk. */
export const SOME_WRITING = 20;

const MIN_MARKS_ON_PAGE = 5;
const MIN_WEIGHT_ON_PAPER = 0.2;
const WARMTH_TOLERANCE = 0.25;
/** Shade is lit by other light than the rest, so paper changes its colour as it darkens. */
const WARMTH_DRIFT_IN_SHADE = 0.2;

export function readScene({ overview, detail }: SmallCopies): Scene {
  const planes = toPlanes(overview);
  const marks = findWriting(planes, detail);
  // Paper is what lies under the writing. A blank sheet is taken to lie where the camera points.
  const onPage = marks.length >= MIN_MARKS_ON_PAGE ? marks : middleThird(planes);
  const photo = { ...planes, paper: lightColorAt(planes, onPage) };
  const writing = marksOnPaper(photo, marks);
  const amountOfWriting = sumOf(writing, ({ weight }) => weight);
  return {
    ...photo,
    detail,
    writing,
    amountOfWriting,
    focus: circleAround(onPage),
    deskShare: measureDesk(photo),
  };
}

/** From 0 to 1: could this pixel show the page's paper, in light or in shade? */
export function likenessToPaper({ surface, warmth, paper }: PlanesAndPaper, pixel: number): number {
  const shade = paper.brightness - surface[pixel];
  const tolerance = WARMTH_TOLERANCE + WARMTH_DRIFT_IN_SHADE * Math.abs(shade);
  return ramp(Math.abs(warmth[pixel] - paper.warmth) / tolerance, 1.5, 0.5) * ramp(shade, 1.6, 0.7);
}

/** Stays small where the photo has only specks. */
export function shareOfWriting({ amountOfWriting }: Scene, amount: number): number {
  return amount / (amountOfWriting + SOME_WRITING);
}

function middleThird({ width, height }: Size): Point[] {
  const shares = evenShares(10).map((share) => (1 + share) / 3);
  return shares.flatMap((down) => shares.map((across) => ({ x: across * width, y: down * height })));
}

function lightColorAt(planes: Planes, points: Point[]): Color {
  const { surface, warmth } = planes;
  const pixels = points.map((point) => pixelAt(planes, point));
  const middle = medianOf(pixels, (pixel) => surface[pixel]);
  const lighter = pixels.filter((pixel) => surface[pixel] >= middle);
  return {
    brightness: medianOf(lighter, (pixel) => surface[pixel]),
    warmth: medianOf(lighter, (pixel) => warmth[pixel]),
  };
}

function marksOnPaper(photo: PlanesAndPaper, marks: Mark[]): Mark[] {
  return marks
    .map(({ x, y, weight }) => ({ x, y, weight: weight * likenessToPaper(photo, pixelAt(photo, { x, y })) }))
    .filter(({ weight }) => weight > MIN_WEIGHT_ON_PAPER);
}

function circleAround(points: Point[]): Circle {
  const x = medianOf(points, (point) => point.x);
  const y = medianOf(points, (point) => point.y);
  return { x, y, radius: 2 * medianOf(points, (point) => Math.hypot(point.x - x, point.y - y)) };
}

function measureDesk(photo: PlanesAndPaper): number {
  const { width, height, surface, warmth, paper } = photo;
  const aroundFrame = evenShares(20).flatMap((share) => [
    { x: share * width, y: 0 },
    { x: share * width, y: height },
    { x: 0, y: share * height },
    { x: width, y: share * height },
  ]);
  return meanOf(aroundFrame, (point) => {
    const pixel = pixelAt(photo, point);
    return ramp(colorDistance(surface[pixel] - paper.brightness, warmth[pixel] - paper.warmth), 0.15, 0.5);
  });
}
