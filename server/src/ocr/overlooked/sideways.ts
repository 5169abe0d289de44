import type { OcrLanguage } from '@dogear/contract';

import { heightOf, lengthInHeights, widthOf } from '../box';
import { best, quantile } from '../numbers';
import type { Blob } from '../picture/blobs';
import { turnSheet } from '../picture/sheet';
import { isStreak } from '../picture/streaks';
import { turnOver } from '../picture/strip';
import { markUnreadable, SURE, type ReadRun } from '../recognition/noise';
import { readRun } from '../recognition/readRuns';
import { cutRun, type FlatPage, type Run } from '../run';
import { chainIntoLines, type Lettering } from './leftovers';

const SIDEWAYS: Lettering = { smallestLetter: 6, deepestShade: 0.12 };
/** Against the darkness of the page's print. */
const FAINTEST_LETTER = 0.3;
/** Width against height. Anything thinner is an upright rule. */
const THINNEST_WORD = 0.1;
/** Each is read twice, and the digits of a large table line up by the hundred. */
const MOST_LINES = 30;
const WORD = /[\p{L}\p{M}]{3}/u;

/** Such as a column of tick boxes, or the holes of a spiral binding. */
function repeatsOneShape(blobs: Blob[]): boolean {
  const widths = blobs.map(widthOf);
  return blobs.length >= 4 && quantile(widths, 0.85) < 1.15 * quantile(widths, 0.15);
}

/** Lines that run up or down the page, such as the label of a chart's axis. Their boxes are tall. */
export function findSidewaysRuns(page: FlatPage, blobs: Blob[]): Run[] {
  const { main } = page.survey;
  const sheet = turnSheet(page.sheet);
  const turnedPage = { ...page, sheet };
  const turned = blobs
    .filter((blob) => blob.darkness > FAINTEST_LETTER * main.print.darkness)
    .filter((blob) => lengthInHeights(blob) > THINNEST_WORD)
    .map((blob) => ({ ...blob, ...sheet.turn(blob) }));
  return chainIntoLines(turned, SIDEWAYS, main, turnedPage)
    .filter((line) => lengthInHeights(line) > 2 && !repeatsOneShape(line.blobs))
    .filter((line) => !isStreak(main.photo, sheet, line))
    .sort((a, b) => widthOf(b) - widthOf(a))
    .slice(0, MOST_LINES)
    .map((line) => {
      const onSheet = sheet.turnBack(line);
      return { ...cutRun(turnedPage, line), ...page.removeLean(onSheet), onSheet };
    });
}

function looksLikeNote(run: Run): boolean {
  return run.letters >= 5 && heightOf(run) > 5 * widthOf(run) && run.shade < 0.05 && run.fill < 0.3;
}

/** Gives the runs that are writing, each read upwards or downwards, or marked. */
export async function readSidewaysRuns(runs: Run[], language: OcrLanguage): Promise<ReadRun[]> {
  const writing: ReadRun[] = [];
  for (const run of runs) {
    const ways = [run.strip, turnOver(run.strip)].map((strip) => readRun({ ...run, strip }, language));
    const read = best(await Promise.all(ways), (way) => way.confidence);
    if (read.confidence >= SURE && WORD.test(read.text)) writing.push(read);
    else if (looksLikeNote(read)) writing.push(markUnreadable(read));
  }
  return writing;
}
