import {
  centreX,
  centreY,
  enclose,
  heightOf,
  levelness,
  overlapX,
  overlapY,
  typicalHeight,
  widthOf,
  type Box,
} from '../box';
import { clamp, median } from '../numbers';
import { areOnSameRow } from './rows';

/** Lines that stand one under the other in a single column. */
interface Block<Line = Box> extends Box {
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
  const [nearest, ...others] = neighbours.toSorted((a, b) => overlapY(b, line) - overlapY(a, line));
  const [main, rival] = [nearest, ...others.filter((other) => overlapX(other, nearest) < 0)].sort(
    (a, b) => overlapX(b, line) - overlapX(a, line),
  );
  return rival && overlapX(rival, line) > 0.7 * widthOf(rival) ? undefined : main;
}

function stackIntoBlocks<Line extends Box>(lines: Line[]): Block<Line>[] {
  const leading = widestLeading(lines);
  const isJustAbove = (upper: Box, lower: Box): boolean =>
    lower.top - upper.bottom < leading && isAbove(upper, lower);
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

/** Breuel's rules: down a column first, and then to the right, unless something that spans both lies between. */
function comesBefore(a: Block, b: Block, blocks: Block[]): boolean {
  const areSideBySide = overlapY(a, b) > 0.5 * Math.min(heightOf(a), heightOf(b));
  if (areSideBySide) return centreX(a) < centreX(b);
  if (overlapX(a, b) > 0) return centreY(a) < centreY(b);
  if (a.left > b.left) return false;
  if (a.top < b.top) return true;

  const isFooter =
    a.lines.length === 1 && blocks.every((other) => other.bottom < a.top || levelness(a, other) > 0.5);
  if (isFooter) return false;

  // A page number or a date at the top right is no column: nothing stands to its left.
  const isInNextColumn = blocks.some((other) => overlapX(other, a) > 0 && overlapY(other, b) > 0);
  const spansBoth = (other: Box): boolean =>
    overlapX(other, a) > 0 &&
    overlapX(other, b) > 0 &&
    centreY(b) < centreY(other) &&
    centreY(other) < centreY(a);
  return isInNextColumn && !blocks.some(spansBoth);
}

/** For a page that is read from left to right. Mirror the lines of any other. */
export function inReadingOrder<Line extends Box>(lines: Line[]): Line[] {
  const blocks = stackIntoBlocks(lines);
  const seen = new Set<Box>();
  const ordered: Line[] = [];
  function place(block: Block<Line>): void {
    seen.add(block);
    for (const other of blocks) {
      if (!seen.has(other) && comesBefore(other, block, blocks)) place(other);
    }
    ordered.push(...block.lines);
  }
  for (const block of blocks) {
    if (!seen.has(block)) place(block);
  }
  return ordered;
}
