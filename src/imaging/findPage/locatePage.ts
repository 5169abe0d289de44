import type { Quad, Size } from '../../lib/geometry';
import { scaleQuad } from '../perspective';
import { findBorders } from './borders';
import { chooseOutline } from './chooseOutline';
import { findEdges } from './edges';
import { trimFacingPage } from './facingPage';
import { joinEdges } from './joinEdges';
import { cornersOf, startingAt, type Line, type Side } from './lines';
import { refineSides } from './refineSides';
import { readScene, SOME_WRITING, type Scene } from './scene';
import type { SmallCopies } from './smallCopies';
import { squareOpenSides } from './squareOpenSides';
import { widenOutline } from './widenOutline';

/** A quarter of a degree. No hand holds a camera that straight. */
const MAX_DRAWN_TILT = 0.004;
/** A sheet lies up to 3° askew in a scanner, and the sides of a box on it agree to within half a degree. */
const MAX_SCANNED = { tilt: 0.05, tiltSpread: 0.01, deskShare: 0.75 };
const MAX_PAGE_SHARE = 0.96;

/** The page's corners in fractions of the photo, or null where the whole photo should be kept. */
export function locatePage(copies: SmallCopies): Quad | null {
  const scene = readScene(copies);
  const borders = findBorders(scene, joinEdges(findEdges(scene)));
  const outline = chooseOutline(scene, borders);
  if (!outline || isDrawnBox(outline) || isScannedBox(scene, outline)) return null;

  const widened = widenOutline(scene, borders, trimFacingPage(scene, outline));
  if (!widened) return null;

  const sides = refineSides(scene, widened);
  if (fillsFrame(scene, sides) || isStrayObject(scene, sides)) return null;

  const corners = cornersOf(fromTop(squareOpenSides(scene, sides)));
  return scaleQuad(corners, { width: 1 / scene.width, height: 1 / scene.height });
}

/** A box that lines up exactly with the frame is part of a screenshot or a scan. */
function isDrawnBox(sides: Line[]): boolean {
  return sides.every((side) => Math.abs(tiltOf(side)) < MAX_DRAWN_TILT);
}

/** A box that is nearly upright, without perspective and without a desk all round it, is part of a crooked scan. */
function isScannedBox({ deskShare }: Scene, sides: Side[]): boolean {
  const tilts = sides.filter(({ kind }) => kind !== 'frame').map(tiltOf);
  return (
    tilts.length > 1 &&
    tilts.every((tilt) => Math.abs(tilt) < MAX_SCANNED.tilt) &&
    Math.max(...tilts) - Math.min(...tilts) < MAX_SCANNED.tiltSpread &&
    deskShare < MAX_SCANNED.deskShare
  );
}

/** The tangent of the clockwise turn from the nearest side of the frame. */
function tiltOf({ dx, dy }: Line): number {
  return Math.abs(dx) > Math.abs(dy) ? dy / dx : -dx / dy;
}

function fillsFrame({ width, height }: Size, sides: Line[]): boolean {
  const [a, b, c, d] = cornersOf(sides);
  const area = ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
  return area > MAX_PAGE_SHARE * width * height;
}

/** Without writing, only what the camera points at is taken for a sheet. */
function isStrayObject({ width, height, amountOfWriting }: Scene, sides: Line[]): boolean {
  const corners = cornersOf(sides);
  const missesMiddleThird = (shares: number[]): boolean =>
    Math.max(...shares) < 1 / 3 || Math.min(...shares) > 2 / 3;
  return (
    amountOfWriting < SOME_WRITING &&
    [corners.map(({ x }) => x / width), corners.map(({ y }) => y / height)].some(missesMiddleThird)
  );
}

/** Starts with the side that runs most nearly left to right, so straightening turns the page the least. */
function fromTop(sides: Line[]): Line[] {
  const rightwards = sides.map(({ dx }) => dx);
  return startingAt(sides, rightwards.indexOf(Math.max(...rightwards)));
}
