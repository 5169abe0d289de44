import { centreX, centreY, enclose, typicalHeight, widthOf, type Box, type Point } from '../box';
import { Histogram } from '../histogram';
import { best, steps } from '../numbers';

/** How far verticals move across for each step down: in the middle of the page, and how much more one width to the right. */
interface Lean {
  middle: number;
  spread: number;
}

/** One end of a phrase, in page widths from the middle of the page. */
interface End extends Point {
  weight: number;
}

/** From upright outwards, so that upright wins a tie. */
const LEANS: Lean[] = steps(-0.21, 0.21, 0.007)
  .flatMap((middle) => steps(-0.3, 0.3, 0.01).map((spread) => ({ middle, spread })))
  .sort((a, b) => Math.hypot(a.middle, a.spread) - Math.hypot(b.middle, b.spread));
const FEWEST_BOXES = 8;
/** In line heights. A shorter phrase says less about where the margins are. */
const FULL_WEIGHT_LENGTH = 6;

function uprightX({ x, y }: Point, { middle, spread }: Lean): number {
  return (x - middle * y) / Math.max(0.5, 1 + spread * y);
}

/** How well the ends stand one under the other, once `lean` is removed. */
function alignment(ends: End[], lean: Lean, histogram: Histogram): number {
  histogram.clear();
  for (const end of ends) histogram.add(uprightX(end, lean), end.weight);
  return histogram.sharpness();
}

export type RemoveLean = (box: Box) => Box;

/** Gives what slides a box sideways, so that the page's margins and gutters are vertical. In perspective they are not. */
export function measureLean(boxes: Box[]): RemoveLean {
  if (boxes.length < FEWEST_BOXES) return (box) => enclose([box]);

  const page = enclose(boxes);
  const lineHeight = typicalHeight(boxes);
  const endOf = (box: Box, side: 'left' | 'right'): End => ({
    x: (box[side] - centreX(page)) / widthOf(page),
    y: (centreY(box) - centreY(page)) / widthOf(page),
    weight: Math.min(widthOf(box), FULL_WEIGHT_LENGTH * lineHeight),
  });
  const lefts = boxes.map((box) => endOf(box, 'left'));
  const rights = boxes.map((box) => endOf(box, 'right'));

  const histogram = new Histogram(Math.ceil((4 * widthOf(page)) / lineHeight));
  const lean = best(
    LEANS,
    (candidate) => alignment(lefts, candidate, histogram) + alignment(rights, candidate, histogram),
  );
  return (box) => ({
    left: uprightX(endOf(box, 'left'), lean) * widthOf(page),
    top: box.top,
    right: uprightX(endOf(box, 'right'), lean) * widthOf(page),
    bottom: box.bottom,
  });
}
