import { centreX, enclose, isBeside, levelness, overlapX, widthOf, type Box } from '../box';
import { quantile, shareOf } from '../numbers';
import { SENTENCE_END, type TextLine } from './paragraphs';
import { areOnSameRow } from './rows';

const FEWEST_ROWS = 3;
const MOST_WORDS_IN_TERM = 7;
/** After a whole word, so that abbreviations and numbers do not count. */
const SENTENCE_BREAK = /[\p{L}\p{M}]{4}[.!?؟] \p{L}|। \p{L}/u;
const BROKEN_WORD = /\p{L}-$/u;
const LIST_ITEM = /^([•☐*–-]|\(?(\d+|\p{L})[.)]) /u;
/** Against the widest lines of a column. Running text is wrapped only when a line is about full. */
const FULL_LINE = 0.85;

function nearestInEachRow(runs: TextLine[], gutter: Box): TextLine[] {
  return runs.filter(
    (run) =>
      !runs.some((other) => areOnSameRow(run, other) && overlapX(other, gutter) > overlapX(run, gutter)),
  );
}

/** Whether sentences run on from one line to the next. */
function isRunningText(lines: TextLine[]): boolean {
  if (lines.some(({ text }) => SENTENCE_BREAK.test(text) || BROKEN_WORD.test(text))) return true;
  const ended = shareOf(lines, ({ text }) => SENTENCE_END.test(text));
  return ended > 0 && ended < 0.7;
}

function areFull(lines: Box[]): boolean {
  const fullWidth = FULL_LINE * quantile(lines.map(widthOf), 0.9);
  return shareOf(lines, (line) => widthOf(line) > fullWidth) > 0.7;
}

/**
 * Whether an empty band lies between terms and their meanings, as in a vocabulary list without rules.
 * It looks just like the gutter between two columns, so only the text can tell.
 */
export function partsCellsOfTable(gutter: Box, runs: TextLine[]): boolean {
  const beside = runs.filter((run) => isBeside(run, gutter));
  const before = nearestInEachRow(
    beside.filter((run) => centreX(run) < centreX(gutter)),
    gutter,
  );
  const meanings = nearestInEachRow(
    beside.filter((run) => centreX(run) > centreX(gutter)),
    gutter,
  );
  const table = enclose(meanings);
  const terms = before.filter((run) => isBeside(run, table));
  const pairs = terms.filter((term) => meanings.some((meaning) => levelness(term, meaning) > 0.5));
  return (
    pairs.length >= Math.max(FEWEST_ROWS, 0.85 * terms.length, 0.85 * meanings.length) &&
    shareOf(terms, ({ text }) => text.split(' ').length <= MOST_WORDS_IN_TERM) > 0.7 &&
    shareOf(meanings, ({ text }) => LIST_ITEM.test(text)) < 0.3 &&
    ![terms, meanings].some(isRunningText) &&
    ![terms, meanings].every(areFull)
  );
}
