import { centreX, enclose, heightOf, isBeside, overlapX, type Box, type Point } from '../box';
import { median, steps } from '../numbers';
import { valueAt } from '../picture/greyImage';
import type { PhotoAndPaper } from '../picture/ground';
import { paperAt } from '../picture/ink';
import { toPhoto, type Sheet } from '../picture/sheet';
import { areOnSameRow } from './rows';

/** Against the brightness of the paper. */
const PALEST_RULE = 0.8;
/** Cells of several lines have fewer rules, and their lines must not be interleaved. */
const RULED_SHARE = 0.7;
/** A single rule is more likely to underline the page's header. */
const FEWEST_RULES = 2;
/** In pixels. How far from level a rule may stray on the flat page. */
const WAVER = 2;

interface MovedPhrase extends Box {
  /** Before the page's lean was removed. */
  onSheet: Box;
}

export interface Ruling {
  /** Whether rules cross the gutter above most of its lines, which makes those lines the rows of a table. */
  partsEveryLine: boolean;
  /** Between the rows of a table whose cells have several lines. */
  rules: Box[];
}

function isInked({ photo, paper }: PhotoAndPaper, point: Point): boolean {
  return valueAt(photo, point.x, point.y) < PALEST_RULE * paperAt(paper, point);
}

/** A speck, or a piece of a worn upright rule, does not go on to both sides. */
function goesOnLevel({ x, y }: Point, reach: number, page: PhotoAndPaper, sheet: Sheet): boolean {
  return steps(x - reach, x + reach, reach / 8).every((across) =>
    steps(y - WAVER, y + WAVER, 1).some((down) => isInked(page, toPhoto(sheet, across, down))),
  );
}

function hasRuleAbove(line: Box, x: number, page: PhotoAndPaper, sheet: Sheet): boolean {
  const inked = steps(line.top - heightOf(line), line.top, 1).filter((y) =>
    isInked(page, toPhoto(sheet, x, y)),
  );
  const isThin = inked.length > 0 && inked.length < heightOf(line) / 3;
  return isThin && goesOnLevel({ x, y: median(inked) }, 1.5 * heightOf(line), page, sheet);
}

export function findRuling(gutter: Box, phrases: MovedPhrase[], page: PhotoAndPaper, sheet: Sheet): Ruling {
  const beside = phrases
    .filter((phrase) => isBeside(phrase, gutter))
    .filter((phrase) => overlapX(phrase, gutter) > -heightOf(phrase));
  const ruled = beside.filter((phrase) => {
    const nearSide = centreX(phrase) > centreX(gutter) ? 'left' : 'right';
    const shift = phrase.onSheet[nearSide] - phrase[nearSide];
    // Both edges are tried, since the table's upright rule may run along one of them.
    return [gutter.left, gutter.right].some((edge) => hasRuleAbove(phrase, edge + shift, page, sheet));
  });
  const partsEveryLine = ruled.length > RULED_SHARE * beside.length;
  if (partsEveryLine || ruled.length < FEWEST_RULES) return { partsEveryLine, rules: [] };

  const rules = ruled.map((first) => {
    const row = enclose(phrases.filter((phrase) => areOnSameRow(phrase, first)));
    return { ...row, top: row.top - 2, bottom: row.top - 1 };
  });
  return { partsEveryLine, rules };
}
