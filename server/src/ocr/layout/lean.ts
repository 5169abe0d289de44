import { centreX, centreY, enclose, heightOf, widthOf, type Box } from '../box';
import { best, steps, weightedMedian } from '../numbers';

/** How far the page's left and right sides move across for each pixel down. In perspective they differ. */
interface Lean {
  left: number;
  right: number;
}

const LEANS = steps(-0.21, 0.21, 0.007);
/** From upright outwards, so that upright wins a tie. */
const CANDIDATES = LEANS.flatMap((left) => LEANS.map((right) => ({ left, right }))).sort(
  (a, b) => Math.hypot(a.left, a.right) - Math.hypot(b.left, b.right),
);
const FEWEST_BOXES = 8;

/** Slides each box sideways until the page's margins and gutters are vertical. */
export function removeLean<Item extends Box>(boxes: Item[]): Item[] {
  if (boxes.length < FEWEST_BOXES) return boxes;

  const page = enclose(boxes);
  const [width, middleX, middleY] = [widthOf(page), centreX(page), centreY(page)];
  const lineHeight = weightedMedian(boxes.map((box) => [heightOf(box), widthOf(box)]));
  const straighten = (x: number, y: number, { left, right }: Lean): number =>
    (x - middleX - ((left + right) / 2) * (y - middleY)) /
    Math.max(0.5, 1 + ((right - left) / width) * (y - middleY));

  const edges = boxes.map((box) => ({
    left: box.left,
    right: box.right,
    y: centreY(box),
    weight: Math.min(widthOf(box), 6 * lineHeight),
  }));
  const binWidth = lineHeight / 2;
  const bins = new Float64Array(Math.ceil((2 * width) / binWidth));
  const alignment = (side: 'left' | 'right', lean: Lean): number => {
    bins.fill(0);
    for (const edge of edges) {
      const position = (straighten(edge[side], edge.y, lean) + width) / binWidth;
      const bin = Math.floor(position);
      if (bin < 0 || bin + 1 >= bins.length) continue;
      bins[bin] += edge.weight * (bin + 1 - position);
      bins[bin + 1] += edge.weight * (position - bin);
    }
    let cubes = 0;
    for (let bin = 0; bin < bins.length; bin++) cubes += bins[bin] * bins[bin] * bins[bin];
    return cubes;
  };

  const lean = best(CANDIDATES, (candidate) => alignment('left', candidate) + alignment('right', candidate));
  return boxes.map((box) => ({
    ...box,
    left: straighten(box.left, centreY(box), lean),
    right: straighten(box.right, centreY(box), lean),
  }));
}
