import type { Point, Quad } from '../../lib/geometry';
import type { Pixels } from '../images';
import { distance } from '../perspective';
import { between, firstSideMovedOut } from './lines';
import { isInFrame } from './planes';
import type { Scene } from './scene';
import { DETAIL_SCALE } from './smallCopies';

/** A patch that is lighter or darker than its ground. `near` and `far` are its distances from the side. */
export type Blot = { along: number; width: number; near: number; far: number };

/** Where one row crosses something other than the ground, in samples. */
type Run = { from: number; to: number; contrast: number; blot?: Blot };

const ROW_SAMPLES = 320;
/** The side's own edge blurs the rows before this one. */
const FIRST_ROW = 2;
/** Print leaves a clear row this near to a band's edge, and gravel or a patterned cloth does not. */
const MAX_WAY_TO_CLEAR_ROW = 7;
/** Room for a shadow, and for the margin at each end of a band. */
const MAX_RUNS_IN_CLEAR_ROW = 3;
const MAX_WAY_TO_NEXT_BLOT = 40;

/** These two are in levels of green. */
const MAX_GRAIN = 12;
const MIN_CONTRAST = 38;

/** The ground is measured in pieces and follows each row by this share, because the light is uneven. */
const GROUND_DRIFT = 0.2;
const GROUND_PIECE = ROW_SAMPLES / 8;
/** A wider run is the start of another ground. */
const MAX_LETTER_WIDTH = 0.3 * ROW_SAMPLES;

/** Reads row after row outwards from the first side, for as long as the plain ground beyond it lasts. */
export function findBlotsBeyond(scene: Scene, corners: Quad): Blot[] {
  const sampleWidth = distance(corners[0], corners[1]) / ROW_SAMPLES;
  const ground = groundOf(readRow(scene.detail, firstSideMovedOut(corners, FIRST_ROW)));
  const blots: Blot[] = [];
  let runsBefore: Run[] = [];
  let hasClearRow = false;
  let row = FIRST_ROW;
  for (; row < (blots[blots.length - 1]?.near ?? 0) + MAX_WAY_TO_NEXT_BLOT; row++) {
    const ends = firstSideMovedOut(corners, row);
    if (!isInFrame(scene, between(...ends, 0.5), 0)) break;
    const runs = findRuns(readRow(scene.detail, ends), ground);
    if (runs.some((run) => widthOf(run) > MAX_LETTER_WIDTH)) break;
    hasClearRow ||= runs.length <= MAX_RUNS_IN_CLEAR_ROW;
    if (!hasClearRow && row >= MAX_WAY_TO_CLEAR_ROW) break;

    for (const run of runs) {
      run.blot = blotTouching(run, runsBefore);
      if (run.blot) {
        run.blot.far = row;
      } else if (run.contrast >= MIN_CONTRAST) {
        run.blot = { along: run.from * sampleWidth, width: widthOf(run) * sampleWidth, near: row, far: row };
        blots.push(run.blot);
      }
    }
    runsBefore = runs.filter(({ blot }) => blot);
  }
  // What runs into the ground's end is a part of whatever lies beyond it.
  return hasClearRow ? blots.filter(({ far }) => far < row - 1) : [];
}

function blotTouching({ from, to }: Run, others: Run[]): Blot | undefined {
  return others.find((other) => other.from <= to && other.to >= from)?.blot;
}

function widthOf({ from, to }: Run): number {
  return to - from;
}

/** The median of each piece of the row. */
function groundOf(levels: Uint8Array): Float32Array {
  const ground = new Float32Array(ROW_SAMPLES);
  for (let from = 0; from < ROW_SAMPLES; from += GROUND_PIECE) {
    const to = from + GROUND_PIECE;
    ground.fill(levels.slice(from, to).sort()[GROUND_PIECE / 2], from, to);
  }
  return ground;
}

/** Also lets the ground drift towards the row between the runs. */
function findRuns(levels: Uint8Array, ground: Float32Array): Run[] {
  const runs: Run[] = [];
  let run: Run | null = null;
  for (let index = 0; index < ROW_SAMPLES; index++) {
    const change = levels[index] - ground[index];
    const contrast = change < 0 ? -change : change;
    if (contrast <= MAX_GRAIN) {
      ground[index] += GROUND_DRIFT * change;
      run = null;
    } else if (run) {
      run.to++;
      if (contrast > run.contrast) run.contrast = contrast;
    } else {
      run = { from: index, to: index + 1, contrast };
      runs.push(run);
    }
  }
  return runs;
}

/** The green between two points. It does without `detailByteAt`, because calls are slow on Hermes. */
function readRow({ width, height, data }: Pixels, [from, to]: Point[]): Uint8Array {
  const levels = new Uint8Array(ROW_SAMPLES);
  const dx = ((to.x - from.x) * DETAIL_SCALE) / ROW_SAMPLES;
  const dy = ((to.y - from.y) * DETAIL_SCALE) / ROW_SAMPLES;
  let x = from.x * DETAIL_SCALE;
  let y = from.y * DETAIL_SCALE;
  for (let index = 0; index < ROW_SAMPLES; index++, x += dx, y += dy) {
    const column = x < 0 ? 0 : x < width ? x | 0 : width - 1;
    const line = y < 0 ? 0 : y < height ? y | 0 : height - 1;
    levels[index] = data[4 * (line * width + column) + 1];
  }
  return levels;
}
