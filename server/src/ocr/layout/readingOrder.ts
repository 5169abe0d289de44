import { centreX, centreY, heightOf, levelness, overlapX, overlapY, type Box } from '../box';
import { stackIntoBlocks, type Block } from './blocks';

function isFooter(block: Block, blocks: Block[]): boolean {
  return (
    block.lines.length === 1 &&
    blocks.every((other) => other.bottom < block.top || levelness(block, other) > 0.5)
  );
}

/** Whether a reader goes on from `lowerLeft` up to `upperRight`, as from one column to the next. */
function leadsUpTo(lowerLeft: Block, upperRight: Block, blocks: Block[]): boolean {
  const inLeftColumn = blocks.filter((block) => overlapX(block, lowerLeft) > 0);
  // A page number or a date at the top right is no column: nothing stands to its left.
  const isColumn = inLeftColumn.some((block) => overlapY(block, upperRight) > 0);
  const hasHeadingBetween = inLeftColumn.some(
    (block) =>
      overlapX(block, upperRight) > 0 &&
      centreY(upperRight) < centreY(block) &&
      centreY(block) < centreY(lowerLeft),
  );
  return isColumn && !hasHeadingBetween && !isFooter(lowerLeft, blocks);
}

/** Down a column first, and then to the right. */
function comesBefore(a: Block, b: Block, blocks: Block[]): boolean {
  const areSideBySide = overlapY(a, b) > 0.5 * Math.min(heightOf(a), heightOf(b));
  if (areSideBySide) return centreX(a) < centreX(b);
  if (overlapX(a, b) > 0) return centreY(a) < centreY(b);
  return a.left < b.left && (a.top < b.top || leadsUpTo(a, b, blocks));
}

/**
 * For a page that is read from left to right. Mirror the lines of any other.
 * Like a heading, each of the `rules` starts the columns under it afresh.
 */
export function inReadingOrder<Line extends Box>(lines: Line[], rules: Box[] = []): Line[] {
  const blocks = [...stackIntoBlocks(lines, rules), ...rules.map((rule) => ({ ...rule, lines: [] }))];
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
