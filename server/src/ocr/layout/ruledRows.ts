import { centreX, heightOf, isBeside, overlapX, type Box, type Point } from '../box';
import { steps } from '../numbers';
import { valueAt } from '../picture/greyImage';
import type { PhotoAndPaper } from '../picture/ground';
import { paperAt } from '../picture/ink';
import { toPhoto, type Sheet } from '../picture/sheet';

/** Against the brightness of the paper. */
const PALEST_RULE = 0.8;
/** Cells of several lines have fewer rules. They read better as columns than with their lines interleaved. */
const RULED_SHARE = 0.7;

function isInked({ photo, paper }: PhotoAndPaper, point: Point): boolean {
  return valueAt(photo, point.x, point.y) < PALEST_RULE * paperAt(paper, point);
}

function hasRuleAbove(line: Box, x: number, page: PhotoAndPaper, sheet: Sheet): boolean {
  const inked = steps(line.top - heightOf(line), line.top, 1).filter((y) =>
    isInked(page, toPhoto(sheet, x, y)),
  );
  return inked.length > 0 && inked.length < heightOf(line) / 3;
}

/** Whether rules cross a gutter above most of its lines, which makes those lines the rows of a table. */
export function crossesRuledRows(
  gutter: Box,
  phrases: (Box & { onSheet: Box })[],
  page: PhotoAndPaper,
  sheet: Sheet,
): boolean {
  const beside = phrases
    .filter((phrase) => isBeside(phrase, gutter))
    .filter((phrase) => overlapX(phrase, gutter) > -heightOf(phrase));
  const ruled = beside.filter((phrase) => {
    const nearSide = centreX(phrase) > centreX(gutter) ? 'left' : 'right';
    const shift = phrase.onSheet[nearSide] - phrase[nearSide];
    // Both edges are tried, since the table's upright rule may run along one of them.
    return [gutter.left, gutter.right].some((edge) => hasRuleAbove(phrase, edge + shift, page, sheet));
  });
  return ruled.length > RULED_SHARE * beside.length;
}
