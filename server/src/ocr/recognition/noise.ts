import { UNREADABLE_MARK } from '@dogear/contract';

import { enclose, heightOf, levelness, overlapX, overlapY, typicalHeight, widthOf } from '../box';
import type { Run } from '../findWriting';
import { areOnSameRow } from '../layout/rows';

export interface ReadRun extends Run {
  text: string;
  confidence: number;
}

// Confidences.
const SURE = 0.75;
const LIKELY = 0.6;
const READABLE = 0.45;

const lengthInHeights = (run: Run): number => widthOf(run) / heightOf(run);
const countCharacters = ({ text }: ReadRun): number => text.match(/[\p{L}\p{M}\p{N}]/gu)?.length ?? 0;
const isDarkOnBarePaper = (run: Run): boolean => run.darkness > 0.5 && run.shade < 0.12;
const isCrisp = (run: Run): boolean => run.darkness > 0.85 && run.shade < 0.04;
const hasLineShape = (run: Run): boolean => run.letters >= 6 && lengthInHeights(run) > 6;

function looksLikeWriting(run: Run): boolean {
  if (isCrisp(run) && run.letters >= 3) return lengthInHeights(run) > 1;
  return isDarkOnBarePaper(run) && run.letters >= 2 && lengthInHeights(run) > 2.5;
}

/** Arabic and Hindi join their letters, so a short word can be one blob, hardly longer than it is high. */
export function mayBeWord(run: Run): boolean {
  return looksLikeWriting(run) || (isCrisp(run) && lengthInHeights(run) > 1);
}

/** Any speck can pass for a letter or two, but not for a word. */
function isSurelyText(run: ReadRun): boolean {
  if (hasLineShape(run)) return run.confidence >= LIKELY && countCharacters(run) >= 3;
  return run.confidence >= SURE && countCharacters(run) >= (isDarkOnBarePaper(run) ? 3 : 5);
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

/** Whether a run lies where the page has lines, and is of a size to belong with them. */
function isAmong(lines: Run[], run: Run): boolean {
  const area = enclose(lines);
  const lineHeight = typicalHeight(lines);
  const hasTheirSize =
    heightOf(run) > (isCrisp(run) ? 0.35 : 0.45) * lineHeight && heightOf(run) < 4 * lineHeight;
  return hasTheirSize && overlapX(area, run) > -lineHeight && overlapY(area, run) > -5 * lineHeight;
}

/** Such as a grade in the last column of a table, which can be far from any longer writing. */
function isClearCellBeside(line: Run, run: ReadRun): boolean {
  const isClear = run.confidence >= SURE && countCharacters(run) > 0 && isDarkOnBarePaper(run);
  return isClear && lengthInHeights(run) > 0.5 && levelness(line, run) > 0.5;
}

/** Decides on a run that was not read surely, by the plain `lines` of its page. */
function isWriting(run: ReadRun, lines: Run[]): boolean {
  if (lines.some((line) => isScrapOf(line, run))) return false;
  if (lines.includes(run) || isClearNumber(run)) return true;
  if (lines.some((line) => isClearCellBeside(line, run))) return true;
  if (lines.length === 0) return looksLikeWriting(run);

  const isSmearedLine = lengthInHeights(run) > 4;
  const isShortWord = run.confidence >= LIKELY && countCharacters(run) > 0;
  return (
    isDarkOnBarePaper(run) && isAmong(lines, run) && (looksLikeWriting(run) || isSmearedLine || isShortWord)
  );
}

/** Leaves out what is not writing, and marks writing that could not be read. */
export function dropNoise(runs: ReadRun[]): ReadRun[] {
  const lines = runs.filter((run) => isSurelyText(run) || (hasLineShape(run) && isDarkOnBarePaper(run)));
  // Where nothing at all was read surely, a middling confidence is luck.
  const readable = runs.some(isSurelyText) ? READABLE : SURE;
  return runs
    .filter((run) => isSurelyText(run) || isWriting(run, lines))
    .map((run) => (run.confidence >= readable ? run : { ...run, text: UNREADABLE_MARK }));
}
