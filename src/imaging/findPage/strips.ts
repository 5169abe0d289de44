import type { Point } from '../../lib/geometry';
import { evenShares } from '../../lib/numbers';
import { distance } from '../perspective';
import {
  between,
  cornersOf,
  cosineBetween,
  crossing,
  depthInside,
  lineThrough,
  pointAt,
  type Side,
} from './lines';
import { isInFrame } from './planes';
import type { Scene } from './scene';
import { detailByteAt } from './smallCopies';

/** Like a side, it has the page on its right. */
type Segment = [Point, Point];

/** An end of a strip. It is in line with a neighbouring side, whose edge may carry on along it. */
type Flank = { neighbour: Side; hasEdge: boolean };

/** What lies between a side of the outline and a border further out. */
export type Strip = {
  border: Side;
  /** At its narrower end, or at its wider one where the frame cuts it at a slant. */
  width: number;
  /** Those of the two that are in the photo. */
  flanks: Flank[];
  /** Whether the page's paper comes back just inside the border, as it does around a printed frame. */
  endsInPaper: boolean;
};

/** The cosine of 10°. */
const MIN_ALIGNMENT = 0.985;
/** The ends of a narrower strip are lost in the blur of its corners. */
const MIN_WIDTH = 5;
/** Perspective makes one end of a strip wider than the other: by this factor, and by a few pixels of error. */
const MAX_TAPER = { factor: 1.4, pixels: 3 };

const SAMPLES = evenShares(16);
/** A segment that is mostly out of the photo proves nothing. */
const MIN_SAMPLES = 4;
const MOST = 0.65;
/** How far from an edge its blur has faded. */
const CLEARANCE = 1.5;
/** Far enough inside a printed frame to be past the thin rule that often lines it. */
const PAPER_DEPTH = 5;

/** These three are in levels. Logarithms would make edges of the noise in a dark desk. */
const FAINT_CHANGE = 6;
const MAX_CHANGE_IN_PAPER = 25;
const MIN_CHANGE_TO_PRINT = 40;

/** The strips beyond the first side that end at an edge or at the frame, from the narrowest to the widest. */
export function listStrips(scene: Scene, borders: Side[], sides: Side[]): Strip[] {
  return borders
    .flatMap((border) => measureStrip(scene, border, sides) ?? [])
    .sort((a, b) => a.width - b.width);
}

function measureStrip(scene: Scene, border: Side, sides: Side[]): Strip | null {
  const [side, after, , before] = sides;
  const isFrame = border.kind === 'frame';
  if (cosineBetween(side, border) < (isFrame ? Math.SQRT1_2 : MIN_ALIGNMENT)) return null;

  const [start, end] = cornersOf(sides);
  const outer: Segment = [crossing(before, border), crossing(border, after)];
  const [narrowest, widest] = outer.map((corner) => -depthInside(side, corner)).sort((a, b) => a - b);
  const isEven = narrowest >= MIN_WIDTH && widest < MAX_TAPER.factor * narrowest + MAX_TAPER.pixels;
  const isStrip = isFrame ? widest >= MIN_WIDTH : isEven && showsEdge(scene, outer);
  if (!isStrip) return null;

  const ends: [Side, Segment][] = [
    [before, [start, outer[0]]],
    [after, [outer[1], end]],
  ];
  return {
    border,
    width: isFrame ? widest : narrowest,
    flanks: ends
      .filter(([, segment]) => visibleLength(scene, segment) >= MIN_WIDTH)
      .map(([neighbour, segment]) => ({ neighbour, hasEdge: showsEdge(scene, segment) })),
    endsInPaper: paperComesBack(scene, [start, end], outer),
  };
}

/** The colour changes more across it than on the desk beside it. Unlike a rim, it need not look like paper. */
function showsEdge(scene: Scene, segment: Segment): boolean {
  return holdsMostly(scene, segment, (share) => {
    const [inside, outside, farOutside] = [1, -1, -3].map((steps) =>
      beside(segment, share, steps * CLEARANCE),
    );
    return colorChange(scene, inside, outside) > FAINT_CHANGE + colorChange(scene, outside, farOutside);
  });
}

function paperComesBack(scene: Scene, inner: Segment, outer: Segment): boolean {
  return holdsMostly(scene, outer, (share) => {
    const paper = beside(inner, share, PAPER_DEPTH);
    const toPrint = colorChange(scene, paper, beside(inner, share, -CLEARANCE));
    const toMargin = colorChange(scene, paper, beside(outer, share, CLEARANCE));
    const toDesk = colorChange(scene, paper, beside(outer, share, -CLEARANCE));
    return toPrint > MIN_CHANGE_TO_PRINT && toMargin < Math.min(MAX_CHANGE_IN_PAPER, toDesk);
  });
}

function holdsMostly(scene: Scene, segment: Segment, holdsAt: (share: number) => boolean): boolean {
  const visible = visibleShares(scene, segment);
  return visible.filter(holdsAt).length >= Math.max(MOST * visible.length, MIN_SAMPLES);
}

function visibleLength(scene: Scene, segment: Segment): number {
  return (distance(...segment) * visibleShares(scene, segment).length) / SAMPLES.length;
}

function visibleShares(scene: Scene, segment: Segment): number[] {
  return SAMPLES.filter((share) => isInFrame(scene, between(...segment, share), CLEARANCE));
}

function beside([from, to]: Segment, share: number, depth: number): Point {
  return pointAt(lineThrough(between(from, to, share), to), 0, depth);
}

/** In whichever of red, green and blue changes most: print can match the desk in both brightness and warmth. */
function colorChange({ detail }: Scene, from: Point, to: Point): number {
  const first = detailByteAt(detail, from);
  const second = detailByteAt(detail, to);
  const changeIn = (channel: number): number =>
    Math.abs(detail.data[first + channel] - detail.data[second + channel]);
  return Math.max(changeIn(0), changeIn(1), changeIn(2));
}
