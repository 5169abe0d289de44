import { UNREADABLE_MARK } from '@dogear/contract';

import { enclose, type Box } from '../box';
import type { TextLine } from './paragraphs';
import { inReadingOrder } from './readingOrder';
import { groupIntoRows } from './rows';
import { partsCellsOfTable } from './tables';

export interface Line extends TextLine {
  /** In fractions of the picture. */
  inPicture: Box;
}

function joinRow(row: Line[]): Line {
  const texts = row.map((run) => run.text);
  const withoutRepeatedMarks = texts.filter(
    (text, index) => text !== UNREADABLE_MARK || texts[index - 1] !== text,
  );
  return {
    ...enclose(row),
    text: withoutRepeatedMarks.join(' '),
    inPicture: enclose(row.map((run) => run.inPicture)),
  };
}

/** Joins the runs of each row, and orders the rows for a page that is read from left to right. */
export function arrangeIntoLines(runs: Line[], gutters: Box[], rules: Box[]): Line[] {
  const betweenColumns = gutters.filter((gutter) => !partsCellsOfTable(gutter, runs));
  return inReadingOrder(groupIntoRows(runs, Infinity, betweenColumns).map(joinRow), rules);
}
