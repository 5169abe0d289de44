import { UNREADABLE_MARK } from '@dogear/contract';

import {
  enclose,
  heightOf,
  lengthInHeights,
  levelness,
  overlapX,
  overlapY,
  typicalHeight,
  widthOf,
} from '../box';
import { areOnSameRow } from '../layout/rows';
import { sum } from '../numbers';
import type { Run } from '../run';

export interface ReadRun extends Run {
  text: string;
  confidence: number;
}

// Confidences.
const CERTAIN = 0.9;
export const SURE = 0.75;
const LIKELY = 0.6;
export const READABLE = 0.45;

export const countCharacters = ({ text }: ReadRun): number => text.match(/[\p{L}\p{M}\p{N}]/gu)?.length ?? 0;
const isDarkOnBarePaper = (run: Run): boolean => run.darkness > 0.5 && run.shade < 0.12;
const isCrisp = (run: Run): boolean => run.darkness > 0.85 && run.shade < 0.04;
const hasLineShape = (run: Run): boolean => run.letters >= 6 && lengthInHeights(run) > 6;

function looksLikeWriting(run: Run): boolean {
  if (isCrisp(run) && run.letters >= 2) return lengthInHeights(run) > 1;
  return isDarkOnBarePaper(run) && run.letters >= 2 && lengthInHeights(run) > 2.5;
}

/** Arabic and Hindi join their letters, so a short word can be one blob, hardly longer than it is high. */
export function mayBeWord(run: Run): boolean {
  return looksLikeWriting(run) || (isCrisp(run) && lengthInHeights(run) > 1);
}

/** Any speck can pass for a letter or two, but not for a word. */
export function isSurelyText(run: ReadRun): boolean {
  if (hasLineShape(run)) return run.confidence >= LIKELY && countCharacters(run) >= 3;
  return run.confidence >= SURE && countCharacters(run) >= (isDarkOnBarePaper(run) ? 3 : 5);
}

/** For choosing between two readings of the same marks. */
export function countSureCharacters(runs: ReadRun[]): number {
  const sure = runs.filter((run) => isSurelyText(run) || run.confidence >= CERTAIN);
  return sum(sure.map((run) => countCharacters(run) * run.confidence));
}

/** A page number, or an exam's "[2]". A thin upright mark is read as a 1, but is more often the paper's edge. */
function isClearNumber(run: ReadRun): boolean {
  return (
    /^\p{P}*\d+\p{P}*$/u.test(run.text) &&
    run.confidence >= SURE &&
    isDarkOnBarePaper(run) &&
    lengthInHeights(run) > 0.3
  );
}

/** A piece of a longer run, which has been read with it. */
function isScrapOf(line: Run, run: Run): boolean {
  return (
    line.letters > run.letters &&
    areOnSameRow(line, run) &&
    overlapX(line, run) > Math.min(widthOf(line), widthOf(run)) / 2
  );
}

function hasSizeOf(lines: Run[], run: Run): boolean {
  const lineHeight = typicalHeight(lines);
  return heightOf(run) > (isCrisp(run) ? 0.35 : 0.45) * lineHeight && heightOf(run) < 4 * lineHeight;
}

/** Whether a run lies where the page has lines. */
function isAmong(lines: Run[], run: Run): boolean {
  const area = enclose(lines);
  const lineHeight = typicalHeight(lines);
  return overlapX(area, run) > -lineHeight && overlapY(area, run) > -5 * lineHeight;
}

/** The models are never sure of a lone C or S, since it could as well be a small one. */
function isLoneLetter(run: ReadRun): boolean {
  return isCrisp(run) && run.letters === 1 && /^[cosuvwxz]$/i.test(run.text);
}

/** Such as a grade in the last column of a table, which can be far from any longer writing. */
function isClearCellBeside(line: Run, run: ReadRun): boolean {
  const isClear = run.confidence >= SURE && countCharacters(run) > 0 && isDarkOnBarePaper(run);
  return (isClear || isLoneLetter(run)) && lengthInHeights(run) > 0.5 && levelness(line, run) > 0.5;
}

/** Decides on a run that was not read surely, by the plain `lines` of its page. */
function isWriting(run: ReadRun, lines: Run[]): boolean {
  if (lines.some((line) => isScrapOf(line, run))) return false;
  if (lines.includes(run) || isClearNumber(run)) return true;
  if (lines.some((line) => isClearCellBeside(line, run))) return true;
  if (lines.length === 0) return looksLikeWriting(run);

  const isSmearedLine = lengthInHeights(run) > 4;
  const isShortWord = run.confidence >= LIKELY && countCharacters(run) > 0;
  if (!isDarkOnBarePaper(run) || !hasSizeOf(lines, run)) return false;
  if (isAmong(lines, run)) return looksLikeWriting(run) || isSmearedLine || isShortWord;
  return isCrisp(run) && (looksLikeWriting(run) || (isShortWord && countCharacters(run) > 1));
}

export function markUnreadable(run: Omit<ReadRun, 'text'>): ReadRun {
  return { ...run, text: UNREADABLE_MARK };
}

/** Leaves out what is not writing, and marks writing that could not be read. */
export function dropNoise(runs: ReadRun[]): ReadRun[] {
  const lines = runs.filter((run) => isSurelyText(run) || (hasLineShape(run) && isDarkOnBarePaper(run)));
  // Where nothing at all was read surely, a middling confidence is luck.
  const readable = runs.some(isSurelyText) ? READABLE : SURE;
  return runs
    .filter((run) => isSurelyText(run) || isWriting(run, lines))
    .map((run) => (run.confidence >= readable || isLoneLetter(run) ? run : markUnreadable(run)));
}
