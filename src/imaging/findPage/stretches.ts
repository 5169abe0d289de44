import { tallyBetween, type Border } from './borders';
import { crossing, depthInside, distanceAlong } from './lines';

/** The part of a border between two corners. */
export type Stretch = {
  border: Border;
  length: number;
  supportedShare: number;
  clearShare: number;
  /** From 0 to 1: how far the edge carries on past the corners. A page's rim stops there. */
  overshoot: number;
  /** From 0 to 1: how far the edge falls short of the corners. */
  shortfall: number;
  /** The signed area of its triangle with the origin. Those of an outline add up to the outline's area. */
  area: number;
};

const MIN_SIDE_LENGTH = 20;
const MIN_SUPPORTED_SHARE = 0.12;
const CORNER_REACH = 16;
/** Corners are rounded and blurred, so the edge may run on this far. */
const CORNER_SLACK = 4;

/** Null where the stretch is too short or too bare to be the side of a page. */
export function measureStretch(before: Border, border: Border, after: Border): Stretch | null {
  const from = distanceAlong(border, crossing(before, border));
  const to = distanceAlong(border, crossing(border, after));
  const length = to - from;
  const visible = border.isFrame ? length : tallyBetween(border.visible, from, to);
  if (visible < MIN_SIDE_LENGTH) return null;
  const supportedShare = tallyBetween(border.support, from, to) / visible;
  if (!border.isFrame && supportedShare < MIN_SUPPORTED_SHARE) return null;

  const nearCorners = (tally: Float32Array, beyond: number): number =>
    (tallyBetween(tally, from - beyond - CORNER_REACH, from - beyond) +
      tallyBetween(tally, to + beyond, to + beyond + CORNER_REACH)) /
    (2 * CORNER_REACH);
  return {
    border,
    length,
    supportedShare,
    clearShare: tallyBetween(border.clearSupport, from, to) / length,
    overshoot: nearCorners(border.support, CORNER_SLACK),
    shortfall: nearCorners(border.visible, -CORNER_REACH) - nearCorners(border.support, -CORNER_REACH),
    area: (length * depthInside(border, { x: 0, y: 0 })) / 2,
  };
}
