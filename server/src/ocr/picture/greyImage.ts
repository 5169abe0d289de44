import sharp, { type Sharp } from 'sharp';

/** One byte a pixel, row by row. */
export interface GreyImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export function createImage(width: number, height: number): GreyImage {
  return { width, height, pixels: new Uint8Array(width * height) };
}

export function toSharp({ width, height, pixels }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function fromSharp(image: Sharp): Promise<GreyImage> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: new Uint8Array(data) };
}

export function resize(image: GreyImage, scale: number): Promise<GreyImage> {
  const width = Math.ceil(image.width * scale);
  // From the rounded width, so that one scale holds all the way down a long picture.
  const height = Math.ceil((image.height * width) / image.width);
  return fromSharp(toSharp(image).resize(width, height, { fit: 'fill', kernel: 'cubic' }));
}

export function invert({ width, height, pixels }: GreyImage): GreyImage {
  const inverted = createImage(width, height);
  for (let index = 0; index < pixels.length; index++) inverted.pixels[index] = 255 - pixels[index];
  return inverted;
}

/** Each pixel is the mean of four, which also halves the grain. */
export function halve({ width, height, pixels }: GreyImage): GreyImage {
  const half = createImage(Math.ceil(width / 2), Math.ceil(height / 2));
  let index = 0;
  for (let y = 0; y < height; y += 2) {
    const upper = y * width;
    const lower = Math.min(y + 1, height - 1) * width;
    for (let x = 0; x < width; x += 2) {
      const next = Math.min(x + 1, width - 1);
      half.pixels[index++] =
        (pixels[upper + x] + pixels[upper + next] + pixels[lower + x] + pixels[lower + next] + 1) >> 2;
    }
  }
  return half;
}

/** The value between pixels, where (0, 0) is the image's corner. Beyond an edge, the edge continues. */
export function valueAt({ width, height, pixels }: GreyImage, x: number, y: number): number {
  const column = Math.min(width - 1, Math.max(0, x - 0.5));
  const row = Math.min(height - 1, Math.max(0, y - 0.5));
  const across = column - Math.floor(column);
  const down = row - Math.floor(row);
  const above = Math.floor(row) * width + Math.floor(column);
  const below = down > 0 ? above + width : above;
  const next = across > 0 ? 1 : 0;
  const upper = pixels[above] + (pixels[above + next] - pixels[above]) * across;
  const lower = pixels[below] + (pixels[below + next] - pixels[below]) * across;
  return upper + (lower - upper) * down;
}

/** The grey level that `share` of the pixels do not exceed. */
export function levelAt({ pixels }: GreyImage, share: number): number {
  const counts = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index++) counts[pixels[index]]++;
  let remaining = share * pixels.length;
  return counts.findIndex((count) => (remaining -= count) <= 0);
}
