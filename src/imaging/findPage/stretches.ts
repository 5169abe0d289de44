import { sumOf } from '../../lib/numbers';
import type { Border } from './borders';
import { crossing, depthInside, distanceAlong } from './lines';
import { tallyBetween, type Tally } from './tally';

/** The part of a border between two corners. */
export type Stretch = {
  border: Border;
  length: number;
  /** The signed area of its triangle with the origin. Those of an outline add up to the outline's area. */
  area: number;
  /** How much of it lies outside the photo. */
  hiddenShare: number;
  /** How much of the rest looks like a page's rim. */
  supportedShare: number;
  /** From 0 to 1: how far the edge carries on past the corners. A page's rim stops there. */
  overshoot: number;
  /** From 0 to 1: how far the edge falls short of the corners, as a printed line does. */
  shortfall: number;
  writingTouched: number;
};

const MIN_VISIBLE_LENGTH = 20;
const MIN_SUPPORTED_SHARE = 0.2;
const CORNER_REACH = 24;
/** Corners are blurred, so an edge may seem to run on this far. */
const CORNER_SLACK = 4;
/** Marks at a side's very ends are those of a spiral or a facing page. */
const END_SHARE = 0.1;

/** Null where the stretch is too short or too bare to be the side of a page. */
export function measureStretch(before: Border, border: Border, after: Border): Stretch | null {
  const from = distanceAlong(border, crossing(before, border));
  const to = distanceAlong(border, crossing(border, after));
  const length = to - from;
  const isFrame = border.kind === 'frame';
  const visible = isFrame ? length : tallyBetween(border.visible, from, to);
  if (visible < MIN_VISIBLE_LENGTH) return null;
  const supportedShare = tallyBetween(border.support, from, to) / visible;
  if (!isFrame && supportedShare < MIN_SUPPORTED_SHARE) return null;

  const beyond = CORNER_SLACK + CORNER_REACH;
  return {
    border,
    length,
    area: (length * depthInside(border, { x: 0, y: 0 })) / 2,
    hiddenShare: isFrame ? 1 : 1 - visible / length,
    supportedShare,
    overshoot: shareAtEnds(border.support, from - beyond, to + beyond),
    shortfall: shareAtEnds(border.visible, from, to) - shareAtEnds(border.support, from, to),
    writingTouched: tallyBetween(border.writingTouched, from + END_SHARE * length, to - END_SHARE * length),
  };
}

export function areaOf(outline: Stretch[]): number {
  return sumOf(outline, ({ area }) => area);
}

function shareAtEnds(tally: Tally, from: number, to: number): number {
  const amount = tallyBetween(tally, from, from + CORNER_REACH) + tallyBetween(tally, to - CORNER_REACH, to);
  return amount / (2 * CORNER_REACH);
}
