import { centreY, widthOf, type Box, type Point } from '../box';
import { quantile } from '../numbers';
import { valueAt, type GreyImage } from './greyImage';
import { paperAt } from './ink';

export interface PhotoAndPaper {
  /** With dark writing on a light ground. */
  photo: GreyImage;
  paper: GreyImage;
}

/** Against the darkness of the ink. Ground with a deeper shade is not bare paper. */
export const DEEPEST_SHADE = 0.2;

/** In pixels, between the spots that are looked at. */
const STRIDE = 8;
const FEWEST_SPOTS = 8;

/**
 * How much the top and bottom of `frame` differ from the paper between them, out of 255, over `share` of
 * their length. Writing has bare paper around it. Wood grain and the holes in letters do not.
 */
export function shadeOfFrame(
  { photo, paper }: PhotoAndPaper,
  frame: Box,
  share: number,
  toPhoto = (point: Point) => point,
): number {
  const shades: number[] = [];
  const stride = Math.min(STRIDE, widthOf(frame) / FEWEST_SPOTS);
  for (let across = frame.left + stride / 2; across < frame.right; across += stride) {
    const white = paperAt(paper, toPhoto({ x: across, y: centreY(frame) }));
    for (const edge of [frame.top, frame.bottom]) {
      const { x, y } = toPhoto({ x: across, y: edge });
      shades.push(Math.abs(1 - valueAt(photo, x, y) / white));
    }
  }
  return 255 * quantile(shades, share);
}
