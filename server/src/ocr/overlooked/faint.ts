import type { OcrLanguage } from '@dogear/contract';

import { heightOf, lengthInHeights, widthOf, type Box } from '../box';
import type { Blob } from '../picture/blobs';
import { halve } from '../picture/greyImage';
import { findInk } from '../picture/ink';
import { eraseRules } from '../picture/rules';
import { isStreak } from '../picture/streaks';
import { mirrorStrip } from '../picture/strip';
import { isSurelyText, markUnreadable, READABLE, SURE, type ReadRun } from '../recognition/noise';
import { readRun } from '../recognition/readRuns';
import { confidenceOf, recognise } from '../recognition/tesseract';
import { CLEAR_LEAD, firstWords } from '../recognition/trial';
import { cutRun, type FlatPage, type Run } from '../run';
import { chainIntoLines, findLeftoverBlobs, type Lettering } from './leftovers';

/** Out of 255. Halving the photo evens out its grain, so this can be half of the usual limit. */
const FAINTEST_INK = 14;
/** Beside faint writing, even the paper's grain is a deep shade. */
const FAINT: Lettering = { smallestLetter: 6, deepestShade: 0.2 };
/** In pixels. */
const SHORTEST_RULE = 160;
/** Frames and the paper's outline fill less of their box than this. */
const THINNEST_FILL = 0.08;
/** A pencil's strokes fill less of their line than this. What has soaked through the paper fills more. */
const PENCIL_FILL = 0.26;
/** Against the darkness of the page's print. */
const DARKEST_SHOW_THROUGH = 0.4;
/** After this many faint runs that are not writing, those on a grainier ground are not worth reading. */
const MOST_FAILURES = 4;

/** What lies outside the boxes that were `read`, down to the faintest marks. */
export function findFaintBlobs({ survey: { main }, sheet }: FlatPage, read: Box[]): Blob[] {
  const ink = findInk(halve(main.photo), main, FAINTEST_INK);
  eraseRules(ink, SHORTEST_RULE / 2);
  return findLeftoverBlobs(ink, 2, sheet, read).filter(
    (blob) => blob.area > THINNEST_FILL * widthOf(blob) * heightOf(blob),
  );
}

/** Lines with strokes that may be read, and streaks without any. */
export function findFaintRuns(page: FlatPage, blobs: Blob[]): { lines: Run[]; streaks: Run[] } {
  const { main } = page.survey;
  const found = chainIntoLines(blobs, FAINT, main, page).filter((line) => lengthInHeights(line) > 2);
  const streaks = found.filter((line) => isStreak(main.photo, page.sheet, line));
  return {
    lines: found
      .filter((line) => !streaks.includes(line))
      .map((line) => cutRun(page, line))
      .filter((run) => run.letters >= 3 || run.fill < PENCIL_FILL),
    streaks: streaks.map((line) => cutRun(page, line)),
  };
}

/** Print that shows through from the back is as faint as pencil, but it is blurred and in mirror writing. */
async function isOnThisSide(run: ReadRun, language: OcrLanguage): Promise<boolean> {
  const isSharpOrDark = run.fill < PENCIL_FILL || run.darkness > DARKEST_SHOW_THROUGH;
  if (!isSharpOrDark && run.confidence < READABLE) return false;
  const fromBehind = confidenceOf(await recognise(firstWords(mirrorStrip(run.strip)), language));
  return run.confidence > fromBehind + CLEAR_LEAD || (isSharpOrDark && fromBehind < READABLE);
}

async function readIfWriting(run: Run, language: OcrLanguage): Promise<ReadRun | null> {
  const read = await readRun(run, language);
  if (isSurelyText(read) && read.confidence >= SURE) return read;

  const looksLikeLine = run.letters >= 4 && lengthInHeights(run) > 4 && run.shade < 0.13;
  if (!looksLikeLine || !(await isOnThisSide(read, language))) return null;
  return isSurelyText(read) ? read : markUnreadable(read);
}

/** Gives the runs that are writing, each read or marked. */
export async function readFaintRuns(runs: Run[], language: OcrLanguage): Promise<ReadRun[]> {
  const writing: ReadRun[] = [];
  let failures = 0;
  for (const run of runs.toSorted((a, b) => a.shade - b.shade)) {
    const read = await readIfWriting(run, language);
    if (read) writing.push(read);
    else if (run.darkness < DARKEST_SHOW_THROUGH) failures++;
    if (failures === MOST_FAILURES) break;
  }
  return writing;
}
