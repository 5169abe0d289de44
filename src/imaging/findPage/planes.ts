import { clamp } from '../../lib/clamp';
import type { Point, Size } from '../../lib/geometry';
import type { Pixels } from '../images';

/**
 * A photo as one number for each pixel, three times over. The numbers are logarithms, so a difference of 0.1
 * is a step of about 10%, in shadow as in light.
 */
export type Planes = Size & {
  brightness: Float32Array;
  /** The brightness with writing and other thin dark marks wiped off. */
  surface: Float32Array;
  /** Red against blue. It tells paper from a desk that is just as bright. */
  warmth: Float32Array;
};

/** Added to each level, or the noise in a black area would count as strong edges. */
const BLACK_LEVEL = 16;

/** The darkest of some levels is the lightest of their negatives. */
const LIGHTEST = 1;
const DARKEST = -1;

export const LOG_OF_LEVEL = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + BLACK_LEVEL));

export function toPlanes({ width, height, data }: Pixels): Planes {
  const count = width * height;
  const brightness = new Float32Array(count);
  const warmth = new Float32Array(count);
  for (let pixel = 0; pixel < count; pixel++) {
    const red = LOG_OF_LEVEL[data[4 * pixel]];
    const green = LOG_OF_LEVEL[data[4 * pixel + 1]];
    const blue = LOG_OF_LEVEL[data[4 * pixel + 2]];
    brightness[pixel] = (red + green + blue) / 3;
    warmth[pixel] = red - blue;
  }
  return { width, height, brightness, warmth, surface: wipeOffMarks(brightness, { width, height }) };
}

/** Light and shade change the brightness far more than the warmth, so a change of warmth says more. */
export function colorDistance(brightnessChange: number, warmthChange: number): number {
  return Math.abs(brightnessChange) + 2 * Math.abs(warmthChange);
}

/** The index of the pixel under a point, or of the nearest one for a point beyond the frame. */
export function pixelAt({ width, height }: Size, { x, y }: Point): number {
  const column = x >= 0 && x < width ? x : clamp(x, 0, width - 1);
  const row = y >= 0 && y < height ? y : clamp(y, 0, height - 1);
  // This runs for every sample, and on Hermes `| 0` rounds down several times faster than Math.floor.
  return (row | 0) * width + (column | 0);
}

export function isInFrame({ width, height }: Size, { x, y }: Point, margin: number): boolean {
  return x > margin && y > margin && x < width - margin && y < height - margin;
}

/** A morphological closing: it fills in dark marks under five pixels wide, and leaves edges where they are. */
function wipeOffMarks(brightness: Float32Array, { width, height }: Size): Float32Array {
  const lightest = filterRows(filterRows(brightness, width, LIGHTEST), height, LIGHTEST);
  return filterRows(filterRows(lightest, width, DARKEST), height, DARKEST);
}

/** Picks from each five neighbours in a row. Rows come out as columns, so a second call filters the other way. */
function filterRows(plane: Float32Array, width: number, sign: number): Float32Array {
  const height = plane.length / width;
  const filtered = new Float32Array(plane.length);
  for (let y = 0; y < height; y++) {
    const start = y * width;
    let farLeft = sign * plane[start];
    let left = farLeft;
    let middle = farLeft;
    let right = sign * plane[start + 1];
    for (let x = 0; x < width; x++) {
      const farRight = x + 2 < width ? sign * plane[start + x + 2] : right;
      // On Hermes, four comparisons take less time than one call of Math.max.
      let most = farLeft > left ? farLeft : left;
      if (middle > most) most = middle;
      if (right > most) most = right;
      if (farRight > most) most = farRight;
      filtered[x * height + y] = sign * most;
      farLeft = left;
      left = middle;
      middle = right;
      right = farRight;
    }
  }
  return filtered;
}
