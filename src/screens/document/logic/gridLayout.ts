import type { Page } from '../../../app/documents/records';
import { clamp } from '../../../lib/clamp';
import type { Size } from '../../../lib/geometry';
import { sizes, spacing } from '../../../styles/theme';

export const COLUMNS = 2;
export const GRID_GAP = spacing.md;
export const CELL_PADDING = spacing.sm;

/** A picture's height over its width: from a widescreen slide to a sheet of A4. */
const FLATTEST = 9 / 16;
const TALLEST = Math.SQRT2;

/** Rows above and below the screen that are drawn too, so that scrolling shows no blanks. */
const SPARE_ROWS = 2;

export type GridLayout = { picture: Size; cellHeight: number; rowPitch: number; height: number };

/** The pages from index `start` up to, but not including, `end`. */
export type PageRange = { start: number; end: number };

/** Cells take the shape of the document's typical page, so that slides do not sit in tall, empty cards. */
export function layOutGrid(pages: Pick<Page, 'width' | 'height'>[], screenWidth: number): GridLayout {
  const shapes = pages.map(({ width, height }) => height / width).sort((first, second) => first - second);
  const typicalShape = clamp(shapes[Math.floor(shapes.length / 2)], FLATTEST, TALLEST);

  const cellWidth = (screenWidth - 2 * spacing.gutter - (COLUMNS - 1) * GRID_GAP) / COLUMNS;
  const width = Math.floor(cellWidth - 2 * CELL_PADDING);
  const picture = { width, height: Math.round(width * typicalShape) };
  const cellHeight = CELL_PADDING + picture.height + sizes.target;
  const rowPitch = cellHeight + GRID_GAP;
  return { picture, cellHeight, rowPitch, height: Math.ceil(pages.length / COLUMNS) * rowPitch };
}

export function pagesNearScreen(topRow: number, rowPitch: number, screenHeight: number): PageRange {
  const rowsOnScreen = Math.ceil(screenHeight / rowPitch);
  return {
    start: Math.max(0, topRow - SPARE_ROWS) * COLUMNS,
    end: (topRow + rowsOnScreen + SPARE_ROWS) * COLUMNS,
  };
}
