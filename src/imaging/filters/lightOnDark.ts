import type { Pixels } from '../images';
import type { Area } from './smoothAreas';

// Light writing on a dark ground would be wiped out if that ground were whitened.

/** The photo, and the same with its dark writing wiped out. */
export type Views = { photo: Pixels; background: Pixels };

/** Writing is this many times as light as what it is written on, judged by its green. */
const DARK_MARK = 0.9;
const CHALK = 1.3;
const SMALL_WHITE_PRINT = 1.1;
const GREEN = 1;
/** The thickest stroke of chalk, and the widest blur at a hard shadow's edge, in pixels. */
const REACH = 4;
/** Fewer pixels than this are glints. */
const MIN_LIGHT_MARKS = 50;

/** A blackboard or a dark slide has light marks and hardly any dark ones. */
export function isBlackboard(sheet: Area, views: Views): boolean {
  const { photo } = views;
  const rows = REACH * photo.width;
  const end = photo.width * photo.height - rows;
  const faintestChalk = CHALK * sheet.color[GREEN];
  let lightMarks = 0;
  for (let pixel = rows; pixel < end; pixel++) {
    const lightness = lightnessAt(photo, pixel);
    if (lightness <= faintestChalk) continue;
    const ground = Math.max(lightnessAt(photo, pixel - rows), lightnessAt(photo, pixel + rows));
    if (lightness > CHALK * ground) lightMarks++;
  }
  return outnumbersDarkMarks(lightMarks, sheet, views);
}

/** A grey band with white letters on it, which but for them would pass for a shadow. */
export function isBanner(area: Area, isPaper: Uint8Array, views: Views): boolean {
  const { photo, background } = views;
  const band = new Set(area.pixels);
  let lightMarks = 0;
  for (const top of area.pixels) {
    // Below a letter the band goes on, whereas the light between a shadow's fingers leads to paper.
    let marks = 0;
    let pixel = top + photo.width;
    for (; !band.has(pixel) && isAwayFromPaper(isPaper, pixel); pixel += photo.width) {
      if (lightnessAt(photo, pixel) > SMALL_WHITE_PRINT * lightnessAt(background, top)) marks++;
    }
    if (band.has(pixel)) lightMarks += marks;
  }
  return outnumbersDarkMarks(lightMarks, area, views);
}

/** False beyond the image too. */
function isAwayFromPaper(isPaper: Uint8Array, pixel: number): boolean {
  return isPaper[pixel - REACH] === 0 && isPaper[pixel] === 0 && isPaper[pixel + REACH] === 0;
}

function outnumbersDarkMarks(lightMarks: number, { pixels }: Area, { photo, background }: Views): boolean {
  const isDarkMark = (pixel: number): boolean =>
    lightnessAt(photo, pixel) < DARK_MARK * lightnessAt(background, pixel);
  return lightMarks > MIN_LIGHT_MARKS && lightMarks > 2 * pixels.filter(isDarkMark).length;
}

function lightnessAt({ data }: Pixels, pixel: number): number {
  return data[pixel * 4 + GREEN];
}
