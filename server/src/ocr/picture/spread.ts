import { createImage, type GreyImage } from './greyImage';

/** The result is transposed, so that a second call does the columns and turns it back. */
function spreadAlongRows({ width, height, pixels }: GreyImage, radius: number, isLowest: boolean): GreyImage {
  const result = createImage(height, width);
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width, (y + 1) * width);
    let extreme = 0;
    let next = 0;
    for (let x = 0; x < width; x++) {
      // The window is searched afresh only when its extreme has slid out of it.
      if (extreme < x - radius) extreme = next = x - radius;
      for (; next <= x + radius && next < width; next++) {
        if (isLowest ? row[next] <= row[extreme] : row[next] >= row[extreme]) extreme = next;
      }
      result.pixels[x * height + y] = row[extreme];
    }
  }
  return result;
}

/** Gives each pixel the highest or the lowest value within `radius` of it. */
export function spread(image: GreyImage, radius: number, value: 'highest' | 'lowest'): GreyImage {
  const isLowest = value === 'lowest';
  return spreadAlongRows(spreadAlongRows(image, radius, isLowest), radius, isLowest);
}
