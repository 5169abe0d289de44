import type { OcrLanguage } from '@dogear/contract';

import { contains, lengthInHeights, type Box } from '../box';
import { isSolidDot } from '../picture/blobs';
import { averageCells, CELL, estimatePaper, findInk } from '../picture/ink';
import { countCharacters, markUnreadable, SURE, type ReadRun } from '../recognition/noise';
import { readRun } from '../recognition/readRuns';
import { cutRun, locateInPicture, type FlatPage, type Run } from '../run';
import { chainIntoLines, findLeftoverBlobs, type Lettering } from './leftovers';

/** In cells: half of the thickest stroke that a title can have. */
const STROKE_RADIUS = 24;
const INSIDE_EDGE: Box = { left: 0.003, top: 0.003, right: 0.997, bottom: 0.997 };
/** A row of outlined boxes or drawings fills less of its box than this. */
const THINNEST_FILL = 0.2;
const GIANT: Lettering = { smallestLetter: 48, deepestShade: 0.07 };

/** From this far away, the desk between the paper and the photo's edge looks like a bold stroke. */
function touchesEdge(box: Box, { survey, sheet }: FlatPage): boolean {
  return !contains(INSIDE_EDGE, locateInPicture(survey, sheet, box));
}

/** Titles whose letters are so large or so bold that they were taken for pictures or shadows. */
export function findGiantRuns(page: FlatPage, read: Box[]): Run[] {
  const { survey, sheet } = page;
  return [survey.main, survey.reversed].flatMap(({ photo, isLight }) => {
    const cells = averageCells(photo);
    const paper = estimatePaper(cells, STROKE_RADIUS);
    const blobs = findLeftoverBlobs(findInk(cells, { paper, isLight }), CELL, sheet, read).filter(
      (blob) => !touchesEdge(blob, page),
    );
    return chainIntoLines(blobs, GIANT, { photo, paper, isLight }, page)
      .filter((line) => lengthInHeights(line) > 1 && !line.blobs.every(isSolidDot))
      .map((line) => cutRun(page, line));
  });
}

/** Gives the runs that are writing, each read or marked. */
export async function readGiantRuns(runs: Run[], language: OcrLanguage): Promise<ReadRun[]> {
  const read = await Promise.all(runs.map((run) => readRun(run, language)));
  return read.flatMap((run) => {
    if (run.confidence >= SURE && countCharacters(run) > 1) return [run];
    const looksLikeTitle = run.letters >= 4 && lengthInHeights(run) > 3 && run.fill > THINNEST_FILL;
    return looksLikeTitle ? [markUnreadable(run)] : [];
  });
}
