import { frameBorders, type Border } from './borders';
import { depthInside, type Side } from './lines';
import { listOutlines } from './listOutlines';
import type { Scene } from './scene';
import { scoreOutline } from './scoreOutline';
import { areaOf, type Stretch } from './stretches';

const MAX_BORDERS = 26;
/** A lead of fewer points than this settles nothing. */
const CLOSE_CALL = 3;
const SURE_SHARE = 0.75;
const MAX_WIDENING = 1.07;
const SAFE_MARGIN = 6;

/** The four borders, clockwise, that most look like a page. Null where none beats keeping the whole photo. */
export function chooseOutline(scene: Scene, borders: Border[]): Side[] | null {
  const likeliest = [...borders.slice(0, MAX_BORDERS), ...frameBorders(scene)];
  const candidates = listOutlines(scene, likeliest).map((outline) => ({
    outline,
    score: scoreOutline(scene, outline),
  }));
  const topScore = candidates.reduce((top, { score }) => Math.max(top, score), 0);
  const best = candidates.find(({ score }) => score === topScore);
  if (!best) return null;

  const [roomiest = best] = candidates
    .filter(({ outline, score }) => score > topScore - CLOSE_CALL && isSafer(scene, outline, best.outline))
    .sort((a, b) => areaOf(b.outline) - areaOf(a.outline));
  return roomiest.outline.map(({ border }) => border);
}

/** An unsure side with writing right beside it may be the inner edge of a printed band, not the page's rim. */
function isSafer({ writing }: Scene, rival: Stretch[], best: Stretch[]): boolean {
  const widening = areaOf(rival) / areaOf(best);
  const moved = best.filter((side) => rival.every(({ border }) => border !== side.border));
  if (widening <= 1 || widening > MAX_WIDENING || moved.length !== 1) return false;
  const [{ border, supportedShare }] = moved;
  const atRisk = writing.filter((mark) => depthInside(border, mark) < SAFE_MARGIN);
  return (
    supportedShare < SURE_SHARE &&
    atRisk.some((mark) => rival.every((side) => depthInside(side.border, mark) > 0))
  );
}
