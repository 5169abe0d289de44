import type { Pixels } from '../images';

/** Neighbouring pixels between which the colour only drifts, as light does. */
export type Area = { pixels: number[]; color: number[]; reachesMargin: boolean };

/** A change across two pixels of more than this share is the edge of something printed. */
const EDGE_CONTRAST = 0.15;
/** Levels of 255 that count as a sensor's noise, which would otherwise cut up a deep shadow. */
const NOISE = 3;
/** A share of the short side. Wider than the sliver of desk that straightening can leave. */
const MARGIN = 0.03;

export function findSmoothAreas(image: Pixels): Area[] {
  const isFree = markSmoothPixels(image);
  const areas: Area[] = [];
  for (let pixel = 0; pixel < isFree.length; pixel++) {
    if (isFree[pixel]) areas.push(describe(image, takeConnected(isFree, image.width, pixel)));
  }
  return areas;
}

/** The outermost pixels stay unmarked, so every marked pixel has four neighbours. */
function markSmoothPixels({ width, height, data }: Pixels): Uint8Array {
  const isSmooth = new Uint8Array(width * height);
  const row = width * 4;
  for (let y = 1; y < height - 1; y++) {
    for (let pixel = y * width + 1; pixel < (y + 1) * width - 1; pixel++) {
      const red = pixel * 4;
      if (areAlike(data, red - 4, red + 4) && areAlike(data, red - row, red + row)) isSmooth[pixel] = 1;
    }
  }
  return isSmooth;
}

function areAlike(data: Uint8Array, firstRed: number, secondRed: number): boolean {
  for (let channel = 0; channel < 3; channel++) {
    const one = data[firstRed + channel];
    const other = data[secondRed + channel];
    const allowed = NOISE + (EDGE_CONTRAST * (one + other)) / 2;
    if (one - other > allowed || other - one > allowed) return false;
  }
  return true;
}

/** Flood-fills from `start`, and clears the pixels that it takes. */
function takeConnected(isFree: Uint8Array, width: number, start: number): number[] {
  const taken: number[] = [];
  const take = (pixel: number): void => {
    isFree[pixel] = 0;
    taken.push(pixel);
  };
  take(start);
  for (let next = 0; next < taken.length; next++) {
    const pixel = taken[next];
    if (isFree[pixel - 1]) take(pixel - 1);
    if (isFree[pixel + 1]) take(pixel + 1);
    if (isFree[pixel - width]) take(pixel - width);
    if (isFree[pixel + width]) take(pixel + width);
  }
  return taken;
}

function describe({ width, height, data }: Pixels, pixels: number[]): Area {
  const margin = 1 + MARGIN * Math.min(width, height);
  const reachesMargin = pixels.some((pixel) => {
    const x = pixel % width;
    const y = (pixel - x) / width;
    return Math.min(x, y, width - 1 - x, height - 1 - y) <= margin;
  });
  const color = [0, 1, 2].map((channel) => meanLevel(data, pixels, channel));
  return { pixels, color, reachesMargin };
}

function meanLevel(data: Uint8Array, pixels: number[], channel: number): number {
  let sum = 0;
  for (let index = 0; index < pixels.length; index++) sum += data[pixels[index] * 4 + channel];
  return sum / pixels.length;
}
