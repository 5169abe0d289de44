import { heightOf, widthOf, type Box } from '../box';
import { weightedMedian } from '../numbers';
import type { GreyImage } from './greyImage';

/** Ink that hangs together: a letter, a dot, a joined-up word or a speck. */
export interface Blob extends Box {
  area: number;
  /** Of its darkest pixel, out of 255. */
  darkness: number;
}

const SMALLEST_AREA = 3;

/** Wipes the blob that holds `start` from the image, a stretch of a row at a time, and measures it. */
function takeBlob({ width, height, pixels }: GreyImage, start: number): Blob {
  const blob = { left: width, top: height, right: 0, bottom: 0, area: 0, darkness: 0 };
  const waiting = [start];
  for (let seed = waiting.pop(); seed !== undefined; seed = waiting.pop()) {
    if (pixels[seed] === 0) continue;
    const y = Math.floor(seed / width);
    let left = seed - y * width;
    while (left > 0 && pixels[y * width + left - 1] > 0) left--;
    let right = left;
    for (; right < width && pixels[y * width + right] > 0; right++) {
      blob.darkness = Math.max(blob.darkness, pixels[y * width + right]);
      pixels[y * width + right] = 0;
    }

    blob.left = Math.min(blob.left, left);
    blob.top = Math.min(blob.top, y);
    blob.right = Math.max(blob.right, right);
    blob.bottom = Math.max(blob.bottom, y + 1);
    blob.area += right - left;

    const from = y * width + Math.max(0, left - 1);
    const to = y * width + Math.min(width, right + 1);
    if (y > 0) queueStretches(pixels, from - width, to - width, waiting);
    if (y < height - 1) queueStretches(pixels, from + width, to + width, waiting);
  }
  return blob;
}

function queueStretches(pixels: Uint8Array, from: number, to: number, waiting: number[]): void {
  for (let index = from; index < to; index++) {
    if (pixels[index] > 0 && (index === from || pixels[index - 1] === 0)) waiting.push(index);
  }
}

export function findBlobs({ width, height, pixels }: GreyImage): Blob[] {
  // Most of a page is empty, and is passed over four pixels at a time.
  const fours = new Int32Array(Math.ceil(pixels.length / 4));
  const remaining = { width, height, pixels: new Uint8Array(fours.buffer) };
  remaining.pixels.set(pixels);
  const blobs: Blob[] = [];
  for (let four = 0; four < fours.length; four++) {
    for (let index = 4 * four; fours[four] !== 0; index++) {
      if (remaining.pixels[index] > 0) blobs.push(takeBlob(remaining, index));
    }
  }
  return blobs.filter((blob) => blob.area >= SMALLEST_AREA);
}

export function isSolidDot(blob: Blob): boolean {
  const longer = Math.max(widthOf(blob), heightOf(blob));
  // The pixel grid can make a round dot one pixel longer than it is wide.
  return blob.area > 0.66 * Math.max(widthOf(blob) * heightOf(blob), longer * (longer - 1));
}

export function darknessOf(blobs: Blob[]): number {
  return weightedMedian(blobs.map((blob) => [blob.darkness, blob.area]));
}
