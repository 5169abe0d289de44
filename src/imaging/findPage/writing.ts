import type { Point, Size } from '../../lib/geometry';
import { ramp, sumOf } from '../../lib/numbers';
import type { Pixels } from '../images';
import { LOG_OF_LEVEL, type Planes } from './planes';
import { DETAIL_SCALE } from './smallCopies';

/** The middle of a small square that holds writing, and how sure that is, from 0 to 1. */
export type Mark = Point & { weight: number };

type Strokes = { darkest: number; lightest: number; mean: number; straightness: number };

export const CELL_SIZE = 5;
const MIN_INK = 0.04;
/** Ruled lines, cables and wood grain run one way; letters run every way. */
const MAX_STRAIGHTNESS = 0.8;
const MIN_MARK_WEIGHT = 0.3;

/** Where the photo shows dark writing on an even, lighter ground. */
export function findWriting(planes: Planes, detail: Pixels): Mark[] {
  const columns = Math.floor((planes.width - 1) / CELL_SIZE);
  const rows = Math.floor((planes.height - 1) / CELL_SIZE);
  const cells: Mark[] = [];
  for (let top = 0; top < rows * CELL_SIZE; top += CELL_SIZE) {
    for (let left = 0; left < columns * CELL_SIZE; left += CELL_SIZE) {
      const weight = likenessToWriting(planes, detail, left, top);
      cells.push({ x: left + CELL_SIZE / 2, y: top + CELL_SIZE / 2, weight });
    }
  }
  return withoutSpecks(cells, columns);
}

/** 1 for each pixel in the cell of a mark. */
export function maskWriting({ width, height }: Size, writing: Mark[]): Uint8Array {
  const isWritten = new Uint8Array(width * height);
  writing.forEach(({ x, y }) => {
    const corner = (y - CELL_SIZE / 2) * width + (x - CELL_SIZE / 2);
    for (let start = corner; start < corner + CELL_SIZE * width; start += width)
      isWritten.fill(1, start, start + CELL_SIZE);
  });
  return isWritten;
}

/** Writing covers several cells in a row, and a speck on the desk only one. */
function withoutSpecks(cells: Mark[], columns: number): Mark[] {
  const around = [-columns - 1, -columns, -columns + 1, -1, 1, columns - 1, columns, columns + 1];
  return cells
    .map((cell, index) => {
      if (cell.weight === 0) return cell;
      const company = sumOf(around, (offset) => cells[index + offset]?.weight ?? 0);
      return { x: cell.x, y: cell.y, weight: cell.weight * ramp(company, 0, 2) };
    })
    .filter(({ weight }) => weight > MIN_MARK_WEIGHT);
}

function likenessToWriting(planes: Planes, detail: Pixels, left: number, top: number): number {
  const { ink, unevenness } = measureGround(planes, left, top);
  if (ink < MIN_INK || unevenness > ink) return 0;
  const { darkest, lightest, mean, straightness } = measureStrokes(detail, left, top);
  if (straightness > MAX_STRAIGHTNESS) return 0;

  const contrast = ramp(lightest - darkest, 12, 40);
  // Most of a written cell is bare paper, whereas a texture is as often dark as light.
  const bareness = ramp((mean - darkest) / (lightest - mean), 1.4, 2.8);
  const evenness = ramp(unevenness / (LOG_OF_LEVEL[lightest] - LOG_OF_LEVEL[darkest]), 0.17, 0.04);
  return contrast * bareness * evenness;
}

function measureGround(planes: Planes, left: number, top: number): { ink: number; unevenness: number } {
  const { width, surface, brightness } = planes;
  let lowest = Infinity;
  let highest = 0;
  let ink = 0;
  for (let y = top; y < top + CELL_SIZE; y++) {
    const end = y * width + left + CELL_SIZE;
    for (let pixel = end - CELL_SIZE; pixel < end; pixel++) {
      const ground = surface[pixel];
      const depth = ground - brightness[pixel];
      if (ground < lowest) lowest = ground;
      if (ground > highest) highest = ground;
      if (depth > ink) ink = depth;
    }
  }
  return { ink, unevenness: highest - lowest };
}

/** Reads the green of every other pixel. Straightness is the coherence of the structure tensor. */
function measureStrokes({ width, data }: Pixels, left: number, top: number): Strokes {
  const size = CELL_SIZE * DETAIL_SCALE;
  const below = 4 * width;
  let darkest = 255;
  let lightest = 0;
  let sum = 0;
  let falling = 0;
  let rising = 0;
  let mixed = 0;
  for (let y = 0; y < size; y += 2) {
    const start = (top * DETAIL_SCALE + y) * below + 4 * left * DETAIL_SCALE + 1;
    for (let x = 0; x < size; x += 2) {
      const byte = start + 4 * x;
      const level = data[byte];
      if (level < darkest) darkest = level;
      if (level > lightest) lightest = level;
      sum += level;
      const fall = data[byte + below + 4] - level;
      const rise = data[byte + 4] - data[byte + below];
      falling += fall * fall;
      rising += rise * rise;
      mixed += fall * rise;
    }
  }
  const straightness = Math.hypot(falling - rising, 2 * mixed) / (falling + rising);
  return { darkest, lightest, mean: sum / Math.ceil(size / 2) ** 2, straightness };
}
