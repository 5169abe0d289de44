import { centreY, heightOf, widthOf } from '../box';
import { findBlobs } from '../picture/blobs';
import type { GreyImage } from '../picture/greyImage';
import { sliceStrip, turnOver } from '../picture/strip';

function afterLeftBullet(strip: GreyImage): GreyImage | null {
  const { height } = strip;
  const start = sliceStrip(strip, 0, 3 * height);
  const ink = { ...start, pixels: start.pixels.map((value) => (value < 128 ? 1 : 0)) };
  const blobs = findBlobs(ink).sort((a, b) => a.left - b.left);
  if (blobs.length < 2) return null;

  const [first, second] = blobs;
  const side = Math.max(widthOf(first), heightOf(first));
  const isSolidDot = side > height / 9 && side <= height / 3 && first.area > 0.66 * side ** 2;
  const isLevel = Math.abs(centreY(first) - height / 2) < height / 8;
  const standsApart = second.left - first.right > height / 6;
  return isSolidDot && isLevel && standsApart ? sliceStrip(strip, second.left, strip.width) : null;
}

/** The rest of a line that starts with a bullet, or null. The models know no bullet, and would read a letter. */
export function afterBullet(strip: GreyImage, isRightToLeft: boolean): GreyImage | null {
  if (!isRightToLeft) return afterLeftBullet(strip);
  const rest = afterLeftBullet(turnOver(strip));
  return rest && turnOver(rest);
}
