import type { Quad } from '../../lib/geometry';
import { medianOf, sumOf } from '../../lib/numbers';
import { findBlotsBeyond, type Blot } from './blots';
import { between } from './lines';
import type { Scene } from './scene';

/** Left out at each end of the side, where the rim may curl inwards. */
const END_SHARE = 0.02;
const MIN_BLOTS_IN_LINE = 7;
const MAX_MISALIGNMENT = 1.5;
/** How far apart the blots of one line may be: this many pixels, and this many of a blot's widths more. */
const LINE_REACH = { pixels: 40, widths: 6 };
const LARGE_LETTER_HEIGHT = 5;

/**
 * How far beyond the first side there is lettering, or 0 where there is none. Lettering is blots in a line, so
 * unlike the scene's writing it may be light or dark, and of any size.
 */
export function reachOfLettering(scene: Scene, [a, b, c, d]: Quad): number {
  const blots = findBlotsBeyond(scene, [
    between(a, b, END_SHARE),
    between(b, a, END_SHARE),
    between(c, d, END_SHARE),
    between(d, c, END_SHARE),
  ]);
  for (const blot of [...blots].reverse()) {
    const letters = linesThrough(blot, blots).find((line) => isLettering(blot, line));
    if (letters) return blot.near + medianOf(letters, heightOf) + 1;
  }
  return 0;
}

/** The blots in line with this one along the side, and those in line with it across the side. */
function linesThrough({ along, near, width }: Blot, blots: Blot[]): Blot[][] {
  const reach = LINE_REACH.pixels + LINE_REACH.widths * width;
  const within = (maxAlong: number, maxAcross: number): Blot[] =>
    blots.filter((blot) => Math.abs(blot.along - along) < maxAlong && Math.abs(blot.near - near) < maxAcross);
  return [within(reach, MAX_MISALIGNMENT), within(MAX_MISALIGNMENT, reach)];
}

/** A large title has few letters, so those that also end in line count twice. */
function isLettering({ far }: Blot, line: Blot[]): boolean {
  const countOf = (blot: Blot): number =>
    heightOf(blot) >= LARGE_LETTER_HEIGHT && Math.abs(blot.far - far) < MAX_MISALIGNMENT ? 2 : 1;
  return sumOf(line, countOf) >= MIN_BLOTS_IN_LINE;
}

function heightOf({ near, far }: Blot): number {
  return far - near;
}
