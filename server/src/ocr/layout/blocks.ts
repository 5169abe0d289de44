import { centreY, enclose, overlapX, overlapY, typicalHeight, widthOf, type Box } from '../box';
import { best, clamp, median } from '../numbers';
import { areOnSameRow } from './rows';

/** Lines that stand one under the other in a single column. */
export interface Block<Line = Box> extends Box {
  lines: Line[];
}

function isAbove(upper: Box, lower: Box): boolean {
  return upper.top < lower.top && overlapX(upper, lower) > 0 && !areOnSameRow(upper, lower);
}

/** The widest gap between the lines of one block, on a page that may be double-spaced. */
function widestLeading(lines: Box[]): number {
  const gapBelow = (line: Box): number =>
    Math.min(...lines.filter((other) => isAbove(line, other)).map((other) => other.top - line.bottom));
  const lineHeight = typicalHeight(lines);
  return clamp(median(lines.map(gapBelow)) + lineHeight / 2, 1.2 * lineHeight, 3 * lineHeight);
}

/** Of `neighbours`, the one nearest to `line`, unless another stands beside it, as two columns do under a title. */
function soleNeighbour<Line extends Box>(line: Line, neighbours: Line[]): Line | undefined {
  const nearest = best(neighbours, (other) => overlapY(other, line));
  const sideBySide = neighbours.filter((other) => other === nearest || overlapX(other, nearest) < 0);
  const [main, rival] = sideBySide.sort((a, b) => overlapX(b, line) - overlapX(a, line));
  return rival && overlapX(rival, line) > 0.7 * widthOf(rival) ? undefined : main;
}

export function stackIntoBlocks<Line extends Box>(lines: Line[], rules: Box[]): Block<Line>[] {
  const leading = widestLeading(lines);
  const isJustAbove = (upper: Box, lower: Box): boolean =>
    lower.top - upper.bottom < leading &&
    isAbove(upper, lower) &&
    !rules.some((rule) => isAbove(upper, rule) && isAbove(rule, lower));
  const linesAbove = (line: Line): Line[] => lines.filter((other) => isJustAbove(other, line));
  const linesBelow = (line: Line): Line[] => lines.filter((other) => isJustAbove(line, other));

  const stacks: Line[][] = [];
  for (const line of lines.toSorted((a, b) => centreY(a) - centreY(b))) {
    const above = soleNeighbour(line, linesAbove(line));
    const isMutual = above && soleNeighbour(above, linesBelow(above)) === line;
    const stack = isMutual && stacks.find((candidate) => candidate.at(-1) === above);
    if (stack) stack.push(line);
    else stacks.push([line]);
  }
  return stacks.map((stack) => ({ ...enclose(stack), lines: stack }));
}
