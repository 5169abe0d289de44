import { heightOf, lengthInHeights, overlapX, overlapY, type Box } from '../box';
import { markUnreadable, type ReadRun } from '../recognition/noise';
import type { Run } from '../run';

/** A rule or a bar fills more of its box than this. */
const FULLEST_SMEAR = 0.8;
/** Darkness times fill. Blur spreads a line's ink and loses none, while little ink shows through from the back. */
const LEAST_INK = 0.12;

function hasShapeOfWords(streak: Run): boolean {
  const { letters, fill, darkness } = streak;
  return letters >= 3 && lengthInHeights(streak) > 6 && fill < FULLEST_SMEAR && darkness * fill > LEAST_INK;
}

function areInOneParagraph(a: Box, b: Box): boolean {
  const [lower, taller] = [heightOf(a), heightOf(b)].sort((x, y) => x - y);
  return a !== b && taller < 2 * lower && overlapX(a, b) > 0 && overlapY(a, b) > -2.5 * taller;
}

/** Marks the streaks that are lines too blurred or too small to have strokes. A dashed line stands alone. */
export function markSmears(streaks: Run[], writing: Box[]): ReadRun[] {
  const smears = streaks.filter(hasShapeOfWords);
  const lines = [...smears, ...writing];
  return smears
    .filter((smear) => lines.some((line) => areInOneParagraph(smear, line)))
    .map((smear) => markUnreadable({ ...smear, confidence: 0 }));
}
