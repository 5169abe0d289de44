import { heightOf, typicalHeight, widthOf, type Box } from './box';
import { findGutters } from './layout/gutters';
import { measureLean } from './layout/lean';
import { groupWithMarks } from './layout/marks';
import { findPhrases, joinPhrases } from './layout/phrases';
import { groupIntoRows, WIDEST_SPACE } from './layout/rows';
import { findRuling } from './layout/ruledRows';
import type { Direction } from './picture/direction';
import { traceSheet } from './picture/sheet';
import type { Survey } from './picture/survey';
import { cutRun, type FlatPage, type Run } from './run';

export interface Writing {
  page: FlatPage;
  /** The likeliest to be whole lines come first. */
  runs: Run[];
  gutters: Box[];
  /** Between the rows of a table. */
  rules: Box[];
}

function lineLikeness({ letters, darkness, shade }: Run): number {
  return letters * (darkness * (1 - 2 * shade)) ** 2;
}

/** Presses the page flat and cuts out its lines, without knowing their script or which way is up. */
export function findWriting(survey: Survey, direction: Direction): Writing {
  const sheet = traceSheet(survey.main.ink, direction);
  const found = findPhrases(survey, sheet);
  const page = { survey, sheet, removeLean: measureLean(found) };
  const phrases = found.map((onSheet) => ({ ...page.removeLean(onSheet), onSheet }));
  const rulings = findGutters(phrases).map((gutter) => ({
    gutter,
    ...findRuling(gutter, phrases, survey.main, sheet),
  }));
  const gutters = rulings.filter((ruling) => !ruling.partsEveryLine).map((ruling) => ruling.gutter);
  const rules = rulings.flatMap((ruling) => ruling.rules);
  const speckSize = Math.min(typicalHeight(phrases) / 2, survey.main.print.size);
  const runs = [survey.main, survey.reversed]
    .map((layer) => phrases.filter(({ onSheet }) => onSheet.layer === layer))
    .map((ofOneTone) => groupIntoRows(ofOneTone, WIDEST_SPACE, gutters))
    .flatMap((rows) => groupWithMarks(rows.map((row) => joinPhrases(row.map(({ onSheet }) => onSheet)))))
    .map(joinPhrases)
    .filter((run) => Math.max(widthOf(run) / 3, heightOf(run)) > speckSize)
    .map((run) => cutRun(page, run));
  return { page, runs: runs.sort((a, b) => lineLikeness(b) - lineLikeness(a)), gutters, rules };
}
