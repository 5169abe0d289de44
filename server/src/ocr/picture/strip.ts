import { heightOf, widthOf, type Box } from '../box';
import { createImage, levelAt, valueAt, type GreyImage } from './greyImage';
import { CELL } from './ink';
import { toPhoto, type Sheet } from './sheet';

export interface FlatPage {
  /** At full size, with dark writing on a light ground. */
  picture: GreyImage;
  /** How many times larger `picture` is than the copy that `paper` and `sheet` were measured on. */
  scale: number;
  paper: GreyImage;
  sheet: Sheet;
}

/** In pixels: the height that Tesseract's networks read a line at. */
const STRIP_HEIGHT = Number(process.env.SH ?? 48);
const MARGIN_ABOVE = Number(process.env.MA ?? 4);
const MARGIN_BESIDE = 12;
/** Pixels that are cut from around the writing's box, for the soft edges of its strokes. */
const BLEED = 2;
const SQ = Number(process.env.SQ ?? 1);

/** One line of the page: straight, evenly lit, and alone on white. */
export function cutStrip({ picture, scale, paper, sheet }: FlatPage, box: Box): GreyImage {
  const step = heightOf(box) / (STRIP_HEIGHT - 2 * MARGIN_ABOVE);
  const strip = createImage(Math.ceil(widthOf(box) / step / SQ) + 2 * MARGIN_BESIDE, STRIP_HEIGHT);
  strip.pixels.fill(255);
  for (let column = MARGIN_BESIDE - BLEED; column < strip.width - MARGIN_BESIDE + BLEED; column++) {
    const across = box.left + (column + 0.5 - MARGIN_BESIDE) * step * SQ;
    const top = toPhoto(sheet, across, box.top);
    const bottom = toPhoto(sheet, across, box.bottom);
    const white = 1 + valueAt(paper, (top.x + bottom.x) / 2 / CELL, (top.y + bottom.y) / 2 / CELL);
    for (let row = MARGIN_ABOVE - BLEED; row < STRIP_HEIGHT - MARGIN_ABOVE + BLEED; row++) {
      const down = (row + 0.5 - MARGIN_ABOVE) / (STRIP_HEIGHT - 2 * MARGIN_ABOVE);
      const x = top.x + (bottom.x - top.x) * down;
      const y = top.y + (bottom.y - top.y) * down;
      strip.pixels[row * strip.width + column] =
        255 * Math.min(1, valueAt(picture, x * scale, y * scale) / white);
    }
  }
  return stretchContrast(strip);
}

const WP = Number(process.env.WP ?? 0.9);
function stretchContrast(strip: GreyImage): GreyImage {
  const { pixels } = strip;
  const black = levelAt(strip, 0.02);
  const gain = 255 / Math.max(1, WP * (255 - black));
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.max(0, Math.min(255, (pixels[index] - black) * gain));
  }
  return strip;
}

export function turnOver(strip: GreyImage): GreyImage {
  return { ...strip, pixels: strip.pixels.toReversed() };
}

export function cropMiddle(strip: GreyImage, width: number): GreyImage {
  if (strip.width <= width) return strip;
  const part = createImage(width, strip.height);
  for (let row = 0; row < strip.height; row++) {
    part.pixels.set(strip.pixels.subarray(row * strip.width, row * strip.width + width), row * width);
  }
  return part;
}
