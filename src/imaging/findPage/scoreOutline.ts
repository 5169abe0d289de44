import { meanOf, ramp, sumOf } from './numbers';
import { SOME_WRITING, type Scene } from './scene';
import type { Stretch } from './stretches';

/** What speaks for an outline and against it. Each is multiplied by a measure that runs from 0 to 1. */
const POINTS = {
  headStart: 1,
  support: 6,
  clearSupport: 6,
  weakestSupport: 6,
  overshoot: -25,
  shortfall: -8,
  sideOnFrame: -5.5,
  area: -2,
  narrowness: -5,
  noWritingKept: -5,
  someWritingLost: -5,
  shareOfWritingLost: -5,
};

const MIN_AREA_SHARE = 0.02;
/** Just past US Legal paper. Receipts are narrower, and need a clearer rim. */
const NARROW_FROM = 1.65;

/** How well four stretches explain the photo. Keeping the whole photo scores 0. */
export function scoreOutline(scene: Scene, outline: Stretch[]): number {
  return POINTS.headStart + scoreRim(outline) + scoreShape(scene, outline) + scoreWriting(scene, outline);
}

function scoreRim(outline: Stretch[]): number {
  const seen = outline.filter(({ border }) => !border.isFrame);
  if (seen.length === 0) return -Infinity;
  return (
    POINTS.support * meanOf(seen, (side) => side.supportedShare) +
    POINTS.clearSupport * meanOf(seen, (side) => side.clearShare) +
    POINTS.weakestSupport * seen.reduce((least, side) => Math.min(least, side.supportedShare), 1) +
    POINTS.overshoot * meanOf(seen, (side) => side.overshoot) +
    POINTS.shortfall * meanOf(seen, (side) => side.shortfall) +
    POINTS.sideOnFrame * (outline.length - seen.length)
  );
}

function scoreShape({ width, height }: Scene, outline: Stretch[]): number {
  const areaShare = sumOf(outline, (side) => side.area) / (width * height);
  if (areaShare < MIN_AREA_SHARE) return -Infinity;
  const ratio = (outline[0].length + outline[2].length) / (outline[1].length + outline[3].length);
  const narrowness = ramp(Math.log(Math.max(ratio, 1 / ratio) / NARROW_FROM), 0, 1);
  return POINTS.area * areaShare + POINTS.narrowness * narrowness;
}

function scoreWriting({ amountOfWriting }: Scene, outline: Stretch[]): number {
  const lost = sumOf(outline, ({ border }) => border.writingOutside);
  return (
    POINTS.noWritingKept * ramp(amountOfWriting - lost, SOME_WRITING, 0) +
    POINTS.someWritingLost * ramp(lost, 0, SOME_WRITING) +
    POINTS.shareOfWritingLost * Math.sqrt(lost / (amountOfWriting + SOME_WRITING))
  );
}
