import { UNREADABLE_MARK, type OcrLanguage } from '@dogear/contract';

import { heightOf, overlapX, overlapY, widthOf, type Box } from '../box';
import { areOnSameRow } from '../layout/rows';
import { sum } from '../numbers';
import { countSureCharacters, isSurelyText, type ReadRun } from '../recognition/noise';
import { turnRunOver, type FlatPage, type Run } from '../run';
import { findFaintBlobs, findFaintRuns, readFaintRuns } from './faint';
import { findGiantRuns, readGiantRuns } from './giant';
import { findSidewaysRuns, readSidewaysRuns } from './sideways';
import { markSmears } from './smears';

interface FirstLook {
  page: FlatPage;
  language: OcrLanguage;
  isUpsideDown: boolean;
}

/** In pixels. */
const TALLEST_ORDINARY_LINE = 100;

const isMarked = (run: ReadRun): boolean => run.text === UNREADABLE_MARK;

/** A fainter or taller run may be only the part of its line that was easiest to find. */
function isSettled(run: ReadRun): boolean {
  return isSurelyText(run) && run.darkness > 0.5 && heightOf(run) < TALLEST_ORDINARY_LINE;
}

function isCoveredBy(others: Box[], line: Box): boolean {
  const onItsRow = others.filter((other) => areOnSameRow(line, other));
  const covered = sum(onItsRow.map((other) => Math.max(0, overlapX(line, other))));
  return widthOf(line) - covered < heightOf(line) / 2;
}

function isPieceOf(whole: Box, piece: Box): boolean {
  return overlapX(whole, piece) > widthOf(piece) / 4 && overlapY(whole, piece) > heightOf(piece) / 2;
}

/** A find takes the place of what was read of the same marks before, unless that says more. */
function withFind(writing: ReadRun[], find: ReadRun): ReadRun[] {
  const rivals = writing.filter((run) => isPieceOf(find, run) || isPieceOf(run, find));
  const isAlreadyMarked = isMarked(find) && rivals.some(isMarked);
  if (isAlreadyMarked || countSureCharacters(rivals) > countSureCharacters([find])) return writing;
  return [...writing.filter((run) => !rivals.includes(run)), find];
}

/** Adds the lines that are unlike the page's ordinary print: smeared, faint, at right angles or giant. */
export async function addOverlooked(
  writing: ReadRun[],
  { page, language, isUpsideDown }: FirstLook,
): Promise<ReadRun[]> {
  const upright = (runs: Run[]): Run[] => (isUpsideDown ? runs.map(turnRunOver) : runs);
  const outside = (known: Box[], runs: Run[]): Run[] =>
    upright(runs).filter((run) => !isCoveredBy(known, run));

  const settled = writing.filter(isSettled).map((run) => run.onSheet);
  const blobs = findFaintBlobs(page, settled);
  const { lines, streaks } = findFaintRuns(page, blobs);
  const giants = findGiantRuns(page, settled);
  return [
    ...(await readSidewaysRuns(upright(findSidewaysRuns(page, blobs)), language)),
    ...markSmears(outside(writing, streaks), writing),
    ...(await readFaintRuns(outside(writing, lines), language)),
    ...(await readGiantRuns(outside(writing.filter(isSurelyText), giants), language)),
  ].reduce(withFind, writing);
}
