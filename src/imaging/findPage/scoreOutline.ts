import { meanOf, ramp, sumOf } from '../../lib/numbers';
import { sineBetween } from './lines';
import { shareOfWriting, SOME_WRITING, type Scene } from './scene';
import { areaOf, type Stretch } from './stretches';

/** What speaks for an outline and against it. Each is multiplied by a measure that runs from 0 to 1. */
const POINTS = {
  headStart: 2.5,

  support: 7,
  weakestSupport: 7,
  overshoot: -20,
  shortfall: -13,
  hiddenRim: -19,

  area: -3,
  taper: -3.5,
  narrowness: -5,

  writingOnDesk: 6,
  noWritingKept: -6,
  writingTouched: -3,
  someWritingLost: -5,
  shareOfWritingLost: -4.5,
};

const MIN_AREA_SHARE = 0.02;
/** The proportions of US Legal paper. Anything narrower, such as a receipt, needs a clearer rim. */
const NARROWEST_SHEET = 1.65;

/** How well four stretches explain the photo. Keeping the whole photo scores 0. */
export function scoreOutline(scene: Scene, outline: Stretch[]): number {
  return POINTS.headStart + scoreRim(outline) + scoreShape(scene, outline) + scoreWriting(scene, outline);
}

function scoreRim(outline: Stretch[]): number {
  const seen = outline.filter(({ border }) => border.kind !== 'frame');
  if (seen.length === 0) return -Infinity;
  const weakest = seen.reduce((least, side) => Math.min(least, side.supportedShare), 1);
  return (
    POINTS.support * meanOf(outline, (side) => side.supportedShare) +
    POINTS.weakestSupport * ramp(weakest, 0.15, 0.75) +
    POINTS.overshoot * meanOf(seen, (side) => side.overshoot) +
    POINTS.shortfall * meanOf(outline, (side) => side.shortfall) +
    POINTS.hiddenRim * meanOf(outline, (side) => side.hiddenShare)
  );
}

function scoreShape({ width, height }: Scene, outline: Stretch[]): number {
  // Of two outlines around the same writing, the larger is the desk or the folder under the page.
  const areaShare = areaOf(outline) / (width * height);
  if (areaShare < MIN_AREA_SHARE) return -Infinity;
  const [a, b, c, d] = outline;
  const taper = ramp(Math.max(taperBetween(a, c), taperBetween(b, d)), 0.15, 0.6);
  const ratio = (a.length + c.length) / (b.length + d.length);
  const narrowness = ramp(Math.log(Math.max(ratio, 1 / ratio) / NARROWEST_SHEET), 0, 1);
  return POINTS.area * areaShare + POINTS.taper * taper + POINTS.narrowness * narrowness;
}

function taperBetween({ border }: Stretch, { border: opposite }: Stretch): number {
  return border.kind === 'frame' || opposite.kind === 'frame' ? 0 : Math.abs(sineBetween(border, opposite));
}

function scoreWriting(scene: Scene, outline: Stretch[]): number {
  const lost = sumOf(outline, ({ border }) => border.writingOutside);
  const touched = sumOf(outline, (side) => side.writingTouched);
  const keepsWriting = ramp(scene.amountOfWriting - lost, 0, SOME_WRITING);
  return (
    POINTS.writingOnDesk * keepsWriting * scene.deskShare +
    POINTS.noWritingKept * (1 - keepsWriting) +
    POINTS.writingTouched * ramp(touched, 0, 4) +
    POINTS.someWritingLost * ramp(lost, 0, SOME_WRITING) +
    POINTS.shareOfWritingLost * Math.sqrt(shareOfWriting(scene, lost))
  );
}
