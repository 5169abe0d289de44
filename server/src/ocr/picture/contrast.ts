import { createImage, levelAt, type GreyImage } from './greyImage';
import { spread } from './spread';

const DARKEST_SHARE = 0.02;
/** From this far between ink and paper, a pixel is white. That hides grain, and print from the other side. */
const WHITE_POINT = 0.85;
// In the strip's pixels.
const STROKE_RADIUS = 12;
const WORD_RADIUS = 24;
// Against the contrast of the line's darkest ink.
const FAINTEST_WORD = 0.22;
const PALE_WORD = 0.6;
const FAINTEST_HIGHLIGHT = 0.15;

/** The darkest and the brightest value of each column, in the middle half of a strip, where all letters have ink. */
function measureColumns({ width, height, pixels }: GreyImage): { darkest: GreyImage; brightest: GreyImage } {
  const darkest = createImage(width, 1);
  const brightest = createImage(width, 1);
  darkest.pixels.fill(255);
  for (let y = height / 4; y < (3 * height) / 4; y++) {
    for (let x = 0; x < width; x++) {
      darkest.pixels[x] = Math.min(darkest.pixels[x], pixels[y * width + x]);
      brightest.pixels[x] = Math.max(brightest.pixels[x], pixels[y * width + x]);
    }
  }
  return { darkest, brightest };
}

/** Makes a strip black on white, also where some of its words are pale or highlighted. */
export function stretchContrast(strip: GreyImage): GreyImage {
  const { width, height, pixels } = strip;
  const { darkest, brightest } = measureColumns(strip);
  const inks = spread(spread(darkest, WORD_RADIUS, 'lowest'), WORD_RADIUS, 'highest').pixels;
  const grounds = spread(spread(brightest, STROKE_RADIUS, 'highest'), STROKE_RADIUS + 1, 'lowest').pixels;
  const darkestInk = levelAt(strip, DARKEST_SHARE);
  const fullContrast = 255 - darkestInk;

  const stretched = new Uint8ClampedArray(pixels.length);
  for (let x = 0; x < width; x++) {
    const contrast = (grounds[x] - inks[x]) / fullContrast;
    const black = contrast > FAINTEST_WORD && contrast < PALE_WORD ? inks[x] : darkestInk;
    const white = 255 - grounds[x] > FAINTEST_HIGHLIGHT * fullContrast ? grounds[x] : 255;
    const gain = 255 / Math.max(1, WHITE_POINT * (white - black));
    for (let index = x; index < pixels.length; index += width) {
      stretched[index] = (pixels[index] - black) * gain;
    }
  }
  return { width, height, pixels: new Uint8Array(stretched.buffer) };
}
