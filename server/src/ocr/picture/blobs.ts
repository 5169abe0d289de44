import type { Box } from '../box';
import type { GreyImage } from './greyImage';

/** Ink that hangs together: a letter, a dot, a joined-up word or a speck. */
export interface Blob extends Box {
  area: number;
  /** Of its darkest pixel, out of 255. */
  darkness: number;
}

const SMALLEST_AREA = 3;

/** Wipes the blob that holds `start` from the image, and measures it. */
function takeBlob({ width, height, pixels }: GreyImage, start: number): Blob {
  const blob = { left: width, top: height, right: 0, bottom: 0, area: 0, darkness: pixels[start] };
  const waiting = [start];
  pixels[start] = 0;
  for (let index = waiting.pop(); index !== undefined; index = waiting.pop()) {
    const x = index % width;
    const y = (index - x) / width;
    blob.left = Math.min(blob.left, x);
    blob.top = Math.min(blob.top, y);
    blob.right = Math.max(blob.right, x + 1);
    blob.bottom = Math.max(blob.bottom, y + 1);
    blob.area++;
    for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
      for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
        const neighbour = row * width + column;
        if (pixels[neighbour] === 0) continue;
        blob.darkness = Math.max(blob.darkness, pixels[neighbour]);
        pixels[neighbour] = 0;
        waiting.push(neighbour);
      }
    }
  }
  return blob;
}

export function findBlobs(ink: GreyImage): Blob[] {
  const remaining = { ...ink, pixels: ink.pixels.slice() };
  const blobs: Blob[] = [];
  for (let index = 0; index < remaining.pixels.length; index++) {
    if (remaining.pixels[index] > 0) blobs.push(takeBlob(remaining, index));
  }
  return blobs.filter((blob) => blob.area >= SMALLEST_AREA);
}
