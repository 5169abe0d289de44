import { heightOf, lengthInHeights, type Box } from '../box';
import { valueAt, type GreyImage } from './greyImage';
import { toPhoto, type Sheet } from './sheet';

const ROWS = 10;
/** Writing in any script changes about as much along its line as across it. */
const LEAST_CHANGE_ALONG = 0.55;
/** In heights. Anything shorter may be a letter such as E. */
const SHORTEST_STREAK = 1.5;

/** Whether the marks in a box of the sheet only run along it, as wood grain, a rule or the paper's edge does. */
export function isStreak(photo: GreyImage, sheet: Sheet, box: Box): boolean {
  if (lengthInHeights(box) < SHORTEST_STREAK) return false;
  const step = heightOf(box) / ROWS;
  let along = 0;
  let across = 0;
  let previous: number[] | undefined;
  for (let x = box.left; x < box.right; x += step) {
    const top = toPhoto(sheet, x, box.top);
    const bottom = toPhoto(sheet, x, box.bottom);
    const column: number[] = [];
    for (let row = 0; row <= ROWS; row++) {
      const down = row / ROWS;
      column.push(valueAt(photo, top.x + (bottom.x - top.x) * down, top.y + (bottom.y - top.y) * down));
      if (previous) along += (column[row] - previous[row]) ** 2;
      if (row > 0) across += (column[row] - column[row - 1]) ** 2;
    }
    previous = column;
  }
  return along < LEAST_CHANGE_ALONG * across;
}
