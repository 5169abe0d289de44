import type { Quad, Size } from '../../lib/geometry';
import { scaleQuad } from '../perspective';
import { findBorders } from './borders';
import { chooseOutline } from './chooseOutline';
import { findEdges } from './edges';
import { trimFacingPage } from './facingPage';
import { joinEdges } from './joinEdges';
import { cornersOf, startingAt, type Line } from './lines';
import { refineSides } from './refineSides';
import { readScene } from './scene';
import type { SmallCopies } from './smallCopies';
import { squareOpenSides } from './squareOpenSides';

/** The sine of a quarter of a degree. No hand holds a camera that straight. */
const MAX_DRAWN_TILT = 0.004;
const MAX_PAGE_SHARE = 0.96;

/** The page's corners in fractions of the photo, or null where the whole photo should be kept. */
export function locatePage(copies: SmallCopies): Quad | null {
  const scene = readScene(copies);
  const borders = findBorders(scene, joinEdges(findEdges(scene)));
  const outline = chooseOutline(scene, borders);
  if (!outline || isDrawnBox(outline)) return null;

  const sides = refineSides(scene, trimFacingPage(scene, outline));
  if (fillsFrame(scene, sides)) return null;

  const corners = cornersOf(fromTop(squareOpenSides(scene, sides)));
  return scaleQuad(corners, { width: 1 / scene.width, height: 1 / scene.height });
}

/** A box that lines up exactly with the frame is part of a screenshot or a scan. */
function isDrawnBox(sides: Line[]): boolean {
  return sides.every(({ dx, dy }) => Math.min(Math.abs(dx), Math.abs(dy)) < MAX_DRAWN_TILT);
}

function fillsFrame({ width, height }: Size, sides: Line[]): boolean {
  const [a, b, c, d] = cornersOf(sides);
  const area = ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
  return area > MAX_PAGE_SHARE * width * height;
}

/** Starts with the side that runs most nearly left to right, so straightening turns the page the least. */
function fromTop(sides: Line[]): Line[] {
  const rightwards = sides.map(({ dx }) => dx);
  return startingAt(sides, rightwards.indexOf(Math.max(...rightwards)));
}
