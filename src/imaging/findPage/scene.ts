import type { Point } from '../../lib/geometry';
import type { Pixels } from '../images';
import { quantile, ramp, range, sumOf } from './numbers';
import { pixelAt, toPlanes, type Planes } from './planes';
import type { SmallCopies } from './smallCopies';
import { findWriting, type Mark } from './writing';

type PaperColor = { brightness: number; warmth: number };

/** What the later steps know about a photo. */
export type Scene = Planes & { detail: Pixels; paper: PaperColor; writing: Mark[]; amountOfWriting: number };

type LitScene = Planes & { paper: PaperColor };

/** A few words, as a sum of marks' weights. Less than this may be specks on the desk. */
export const SOME_WRITING = 20;

const MIN_MARKS_FOR_COLOR = 5;
const WARMTH_TOLERANCE = 0.15;
/** Shade is lit by other light than the rest, so paper changes its colour as it darkens. */
const WARMTH_DRIFT_IN_SHADE = 0.2;
const MIN_WEIGHT_ON_PAPER = 0.2;

export function readScene({ overview, detail }: SmallCopies): Scene {
  const planes = toPlanes(overview);
  const marks = findWriting(planes, detail);
  // Paper is what lies under the writing. A blank sheet is taken to lie where the camera points.
  const paper = lightColorAt(planes, marks.length >= MIN_MARKS_FOR_COLOR ? marks : middleOf(planes));
  const writing = marksOnPaper({ ...planes, paper }, marks);
  return { ...planes, detail, paper, writing, amountOfWriting: sumOf(writing, ({ weight }) => weight) };
}

/** From 0 to 1: could this pixel show the page's paper, in light or in shade? */
export function likenessToPaper({ surface, warmth, paper }: LitScene, pixel: number): number {
  const shade = paper.brightness - surface[pixel];
  const tolerance = WARMTH_TOLERANCE + WARMTH_DRIFT_IN_SHADE * Math.abs(shade);
  return ramp(Math.abs(warmth[pixel] - paper.warmth) / tolerance, 1.5, 0.5) * ramp(shade, 1.3, 0.5);
}

function marksOnPaper(scene: LitScene, marks: Mark[]): Mark[] {
  return marks
    .map(({ x, y, weight }) => ({ x, y, weight: weight * likenessToPaper(scene, pixelAt(scene, { x, y })) }))
    .filter(({ weight }) => weight > MIN_WEIGHT_ON_PAPER);
}

function lightColorAt(planes: Planes, points: Point[]): PaperColor {
  const { surface, warmth } = planes;
  const pixels = points.map((point) => pixelAt(planes, point)).sort((a, b) => surface[a] - surface[b]);
  const lighterHalf = pixels.slice(Math.floor(pixels.length / 2));
  const warmths = lighterHalf.map((pixel) => warmth[pixel]);
  return {
    brightness: surface[lighterHalf[Math.floor(lighterHalf.length / 2)]],
    warmth: quantile(warmths, 0.5),
  };
}

/** A grid of points over the middle third of the frame. */
function middleOf({ width, height }: Planes): Point[] {
  const shares = range(11).map((step) => (10 + step) / 30);
  return shares.flatMap((down) => shares.map((across) => ({ x: across * width, y: down * height })));
}
