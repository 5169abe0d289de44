import { UNREADABLE_MARK } from '@dogear/contract';

import { enclose, heightOf, overlapX, overlapY, typicalHeight, widthOf } from '../box';
import type { Run } from '../findWriting';

export interface ReadRun extends Run {
  text: string;
  confidence: number;
}

const SURE = 0.75;
const READABLE = 0.45;

function countCharacters({ text }: ReadRun): number {
  return text.match(/[\p{L}\p{M}\p{N}]/gu)?.length ?? 0;
}

function standsClear(run: Run): boolean {
  return run.darkness > 0.5 && run.shade < 0.12;
}

/** By its looks alone: dark, clear of other ink, and shaped like a word or a line. */
export function looksLikeWriting(run: Run): boolean {
  return standsClear(run) && run.letters >= 2 && widthOf(run) > 2.5 * heightOf(run);
}

/** Any speck can pass for a letter or two, but not for a word. */
function isSurelyText(run: ReadRun): boolean {
  return run.confidence >= SURE && countCharacters(run) >= (standsClear(run) ? 3 : 5);
}

/** Whether a run lies where the page has text, and is of a size to belong to it. */
function isAmong(text: ReadRun[], run: Run): boolean {
  if (text.length === 0) return true;
  const area = enclose(text);
  const lineHeight = typicalHeight(text);
  const hasTextSize = heightOf(run) > 0.45 * lineHeight && heightOf(run) < 4 * lineHeight;
  return hasTextSize && overlapX(area, run) > -lineHeight && overlapY(area, run) > -5 * lineHeight;
}

/** Leaves out what is not writing, and marks writing that could not be read. */
export function dropNoise(runs: ReadRun[]): ReadRun[] {
  const text = runs.filter(isSurelyText);
  return runs.flatMap((run) => {
    if (isSurelyText(run)) return [run];

    if (text.some((line) => overlapX(line, run) > 0 && overlapY(line, run) > heightOf(line) / 2)) return [];

    const isLongLine = run.letters >= 6 && widthOf(run) > 6 * heightOf(run);
    if (looksLikeWriting(run) && (isLongLine || isAmong(text, run))) {
      return [run.confidence >= READABLE ? run : { ...run, text: UNREADABLE_MARK }];
    }
    if (isLongLine && run.confidence >= 0.6) return [run];

    // A page number or a table's cell: too short to be judged by its shape.
    const isNumber =
      /^[\d.,%]+$/.test(run.text) && run.confidence >= 0.85 && widthOf(run) > 0.3 * heightOf(run);
    const isShortWord =
      run.confidence >= 0.6 && countCharacters(run) > 0 && text.length > 0 && isAmong(text, run);
    return standsClear(run) && (isNumber || isShortWord) ? [run] : [];
  });
}
