import type { Point } from '../box';
import { Histogram } from '../histogram';
import { best, median, steps, sum, weightedMedian } from '../numbers';
import type { GreyImage } from './greyImage';
import type { Print } from './print';
import type { InkLayer } from './survey';

/** How the lines slope at one spot of the photo, against the page's main direction. */
export interface Tilt extends Point {
  slope: number;
  weight: number;
}

export interface Direction {
  /** Of the lines, clockwise from level, in radians. The writing may still be upside down. */
  angle: number;
  tilts: Tilt[];
  /** The distance between tilts, in pixels. */
  spacing: number;
}

/** A round area of the photo, with its ink measured from the centre. */
export interface Patch extends Point {
  inkX: number[];
  inkY: number[];
}

const DEGREE = Math.PI / 180;
const MAIN_ANGLES = steps(-45, 132, 3).map((degrees) => degrees * DEGREE);
const TILT_ANGLES = steps(-21, 21, 0.75).map((degrees) => degrees * DEGREE);
/** In letters: a patch holds a few words of a few lines. */
const PATCH_RADIUS = 10;
const SAMPLES_PER_LETTER_SIDE = 5;
const BINS_PER_LETTER = 4;
const FEWEST_SAMPLES = 60;
const MOST_VOTERS = 100;
/** How far the best angle stands out in plain text. A lone streak stands out more, and must not count for more. */
const FULL_CLARITY = 0.6;
/** One short word weighs less. Its tall and low letters would pass for a slope, and bend a table's rows. */
const LEAST_WEIGHT = 1000;
/** A tilt whose slope is further than this from its neighbours' has measured a picture or a stain. */
const WILDEST_SLOPE = 0.1;

function sampleInk({ width, pixels }: GreyImage, print: Print): Point[] {
  const share = Math.min(1, (SAMPLES_PER_LETTER_SIDE / print.size) ** 2);
  const samples: Point[] = [];
  let owed = 0;
  for (const letter of print.letters) {
    for (let y = letter.top; y < letter.bottom; y++) {
      for (let x = letter.left; x < letter.right; x++) {
        if (pixels[y * width + x] > 0) owed += share;
        if (owed < 1) continue;
        samples.push({ x, y });
        owed--;
      }
    }
  }
  return samples;
}

/** Overlapping patches, one radius apart. Their ink is in radii. */
export function cutIntoPatches({ ink, print }: InkLayer): Patch[] {
  const radius = PATCH_RADIUS * print.size;
  const patches = new Map<number, Patch>();
  for (const sample of sampleInk(ink, print)) {
    const x = sample.x / radius;
    const y = sample.y / radius;
    for (let row = Math.floor(y); row <= y + 1; row++) {
      for (let column = Math.floor(x); column <= x + 1; column++) {
        if ((x - column) ** 2 + (y - row) ** 2 >= 1) continue;
        const key = row * 0x10000 + column;
        const patch = patches.get(key) ?? { x: column * radius, y: row * radius, inkX: [], inkY: [] };
        patch.inkX.push(x - column);
        patch.inkY.push(y - row);
        patches.set(key, patch);
      }
    }
  }
  return [...patches.values()];
}

const histogram = new Histogram(2 * PATCH_RADIUS * BINS_PER_LETTER);

/** Seen along its lines, ink piles up in a few bins. Seen from any other angle, it spreads evenly. */
function piling({ inkX, inkY }: Patch, angle: number): number {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  histogram.clear();
  for (let index = 0; index < inkX.length; index++) histogram.add(inkY[index] * cos - inkX[index] * sin, 1);
  return histogram.sharpness() / inkX.length;
}

function measureTilt(patch: Patch, mainAngle: number, radius: number): Tilt {
  const scores = TILT_ANGLES.map((angle) => piling(patch, mainAngle + angle));
  const peak = Math.max(...scores);
  const clarity = Math.min(FULL_CLARITY, peak / median(scores) - 1);
  return {
    x: patch.x + (radius * sum(patch.inkX)) / patch.inkX.length,
    y: patch.y + (radius * sum(patch.inkY)) / patch.inkY.length,
    slope: Math.tan(TILT_ANGLES[scores.indexOf(peak)]),
    weight: (clarity * patch.inkX.length) ** 2,
  };
}

function agreesWithNeighbours(tilt: Tilt, tilts: Tilt[], reach: number): boolean {
  const near = tilts.filter(({ x, y }) => Math.abs(x - tilt.x) < reach && Math.abs(y - tilt.y) < reach);
  return (
    Math.abs(tilt.slope - weightedMedian(near.map(({ slope, weight }) => [slope, weight]))) < WILDEST_SLOPE
  );
}

/** The angle of most of the page's lines, in any script. */
export function findMainAngle(patches: Patch[]): number {
  const voters = patches.filter((_, index) => index % Math.ceil(patches.length / MOST_VOTERS) === 0);
  return best(MAIN_ANGLES, (angle) => sum(voters.map((patch) => piling(patch, angle))));
}

/** How the lines stray from `angle` from spot to spot, as they do in perspective and on a curved page. */
export function findDirection(patches: Patch[], print: Print, angle: number): Direction {
  const spacing = PATCH_RADIUS * print.size;
  const tilts = patches
    .filter((patch) => patch.inkX.length >= FEWEST_SAMPLES)
    .map((patch) => measureTilt(patch, angle, spacing))
    .filter((tilt) => tilt.weight >= LEAST_WEIGHT);
  return { angle, spacing, tilts: tilts.filter((tilt) => agreesWithNeighbours(tilt, tilts, 1.5 * spacing)) };
}
