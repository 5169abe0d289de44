import type { Pixels } from '../images';
import { isBanner, isBlackboard, type Views } from './lightOnDark';
import { findSmoothAreas, type Area } from './smoothAreas';

/** A shadow leaves at least this share of the light. */
const DEEPEST_SHADOW = 0.22;
/** A shadow dims red, green and blue alike, to within this factor. Coloured print does not. */
const MAX_SHADOW_TINT = 1.6;

/**
 * The sheet as it would look with nothing on it. The background still has shadows, which are kept, and
 * highlighter, coloured boxes and pictures, which are painted over with the paper around them.
 */
export function barePaper(views: Views): Pixels {
  const { background } = views;
  const [sheet, ...others] = findSmoothAreas(background).sort(
    (one, other) => paperScore(other) - paperScore(one),
  );
  if (!sheet || isBlackboard(sheet, views)) {
    return { ...background, data: new Uint8Array(background.data.length).fill(255) };
  }

  const isPaper = new Uint8Array(background.width * background.height);
  const markAsPaper = ({ pixels }: Area): void => pixels.forEach((pixel) => (isPaper[pixel] = 1));
  markAsPaper(sheet);
  for (const area of others) {
    if (isMoreOfSheet(area, sheet) && !isBanner(area, isPaper, views)) markAsPaper(area);
  }
  return paintOver(background, isPaper);
}

/** The sheet is large and light. */
function paperScore({ pixels, color }: Area): number {
  return pixels.length * Math.min(...color) ** 2;
}

/** Ruled lines can fence off a part of the sheet, and so can a hard shadow, which always comes from outside. */
function isMoreOfSheet(area: Area, sheet: Area): boolean {
  const shares = area.color.map((level, channel) => level / sheet.color[channel]);
  const least = Math.min(...shares);
  const isNeutral = Math.max(...shares) <= least * MAX_SHADOW_TINT;
  return isNeutral && least >= (area.reachesMargin ? DEEPEST_SHADOW : 1);
}

/** Gives every other pixel the colour of the nearest paper in four directions, the nearer the more. */
function paintOver(image: Pixels, isPaper: Uint8Array): Pixels {
  const { width, height } = image;
  const sums = new Float32Array(image.data.length);

  const sweep = (start: number, step: number, count: number): void => {
    // The outermost pixels belong to no area, and go with their neighbours.
    isPaper[start] ||= isPaper[start + step];
    let paper = -1;
    for (let pixel = start; pixel !== start + step * count; pixel += step) {
      if (isPaper[pixel]) paper = pixel;
      else if (paper >= 0) addColor(sums, pixel, image.data, paper, step / (pixel - paper));
    }
  };
  for (let y = 0; y < height; y++) {
    sweep(y * width, 1, width);
    sweep(y * width + width - 1, -1, width);
  }
  for (let x = 0; x < width; x++) {
    sweep(x, width, height);
    sweep(x + (height - 1) * width, -width, height);
  }

  const data = image.data.slice();
  for (let red = 0; red < data.length; red += 4) {
    const weight = sums[red + 3];
    if (weight === 0) continue;
    // Nothing on the paper is lighter than the paper.
    for (let at = red; at < red + 3; at++) data[at] = Math.max(data[at], sums[at] / weight);
  }
  return { ...image, data };
}

/** A pixel's sum of weights is kept in the place of its alpha. */
function addColor(sums: Float32Array, to: number, colors: Uint8Array, from: number, weight: number): void {
  for (let channel = 0; channel < 3; channel++) sums[to * 4 + channel] += weight * colors[from * 4 + channel];
  sums[to * 4 + 3] += weight;
}
