import type { Rotation } from '../../lib/geometry';
import type { Pixels } from '../images';
import { findRuns, joinRuns, turnBlob } from './blobs';
import { addUp, gatherClues, NO_CLUES, upsideDown, type Clues } from './clues';
import { looksUpright } from './scripts';

/** About 700 letters, from several parts of the page. */
const ENOUGH = { ems: 400, tiles: 4 };
/** This bounds the time that pictures and noise can take. */
const MAX_RUNS = 30_000;
/** A chart's labels or a table's headings may run up the page, so even a caption across it outweighs them. */
const MIN_SIDEWAYS_LEAD = 40;
const MIN_UPSIDE_DOWN_LEAD = 10;

/** Reads tiles of black ink on white until it has seen enough. The answer is 0 unless the clues are clear. */
export function chooseTurn(tiles: Iterable<Pixels>): Rotation {
  let asItLies = NO_CLUES;
  let turned = NO_CLUES;
  let tileCount = 0;
  let runCount = 0;
  for (const tile of tiles) {
    const runs = findRuns(tile);
    const blobs = joinRuns(runs, tile);
    asItLies = addUp([asItLies, gatherClues(blobs)]);
    if (looksUpright(asItLies)) return 0;

    turned = addUp([turned, gatherClues(blobs.map(turnBlob))]);
    tileCount++;
    runCount += runs.length;
    const hasSeenEnough = tileCount >= ENOUGH.tiles && Math.max(asItLies.ems, turned.ems) >= ENOUGH.ems;
    if (hasSeenEnough || runCount > MAX_RUNS) break;
  }
  return judge(asItLies, turned);
}

function judge(asItLies: Clues, turned: Clues): Rotation {
  if (asItLies.longLineEms > MIN_UPSIDE_DOWN_LEAD * turned.longLineEms) {
    return looksUpright(upsideDown(asItLies)) ? 180 : 0;
  }
  if (turned.longLineEms <= MIN_SIDEWAYS_LEAD * asItLies.longLineEms) return 0;
  if (looksUpright(turned)) return 90;
  return looksUpright(upsideDown(turned)) ? 270 : 0;
}
