import type { Line } from './lines';
import { boxAround, heightOf, widthOf, type Box } from './boxes';

/** Where the ink of one column of pixels starts and ends, and how many pixels it has. */
export type Column = { top: number; bottom: number; ink: number };

/** A piece of a line with its slope taken out, in pixels from its own top left. */
export type Profile = {
  columns: Column[];
  inkOfRows: number[];
  /** The band that most columns keep to. In Latin script it is that of an x. */
  body: { top: number; bottom: number };
  /** Where a box of the tile lies in this profile. */
  place: (box: Box) => Box;
};

/** The share of the columns that may reach beyond the body on each side. */
const BEYOND_BODY = 0.3;

export function profileOf({ letters }: Line, slope: number): Profile {
  const bounds = boxAround(letters);
  const margin = Math.ceil(Math.abs(slope) * widthOf(bounds));
  const inkOfRows = new Array<number>(heightOf(bounds) + 2 * margin).fill(0);
  const shiftAt = (x: number): number => margin - bounds.top - Math.round(slope * (x - bounds.left));

  const columns: Column[] = [];
  const shifts: number[] = [];
  for (let x = bounds.left; x < bounds.right; x++) {
    columns.push({ top: Infinity, bottom: -Infinity, ink: 0 });
    shifts.push(shiftAt(x));
  }

  function addRun({ left, top, right, bottom }: Box): void {
    for (let x = left - bounds.left; x < right - bounds.left; x++) {
      const column = columns[x];
      const from = top + shifts[x];
      const to = bottom + shifts[x];
      if (from < column.top) column.top = from;
      if (to > column.bottom) column.bottom = to;
      column.ink += to - from;
      for (let row = from; row < to; row++) inkOfRows[row]++;
    }
  }
  letters.forEach(({ runs }) => runs.forEach(addRun));

  function place({ left, top, right, bottom }: Box): Box {
    const shift = shiftAt((left + right) / 2);
    return { left: left - bounds.left, top: top + shift, right: right - bounds.left, bottom: bottom + shift };
  }
  return { columns, inkOfRows, body: bodyOf(columns.filter(({ ink }) => ink > 0)), place };
}

function bodyOf(columns: Column[]): Profile['body'] {
  const beyond = Math.floor(columns.length * BEYOND_BODY);
  const tops = new Int32Array(columns.map(({ top }) => top)).sort();
  const bottoms = new Int32Array(columns.map(({ bottom }) => bottom)).sort();
  return { top: tops[beyond], bottom: bottoms[columns.length - 1 - beyond] };
}
