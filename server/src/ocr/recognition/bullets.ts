import { centreY, heightOf } from '../box';
import { findBlobs, isSolidDot } from '../picture/blobs';
import type { GreyImage } from '../picture/greyImage';
import { sliceStrip, turnOver } from '../picture/strip';

function afterLeftBullet(strip: GreyImage): GreyImage | null {
  const { height } = strip;
  const start = sliceStrip(strip, 0, 3 * height);
  const ink = { ...start, pixels: start.pixels.map((value) => (value < 128 ? 1 : 0)) };
  const blobs = findBlobs(ink).sort((a, b) => a.left - b.left);
  if (blobs.length < 2) return null;

  const [first, second] = blobs;
  const isBullet = isSolidDot(first) && heightOf(first) > height / 9 && heightOf(first) <= height / 3;
  const isLevel = Math.abs(centreY(first) - height / 2) < height / 8;
  const standsApart = second.left - first.right > height / 6;
  return isBullet && isLevel && standsApart ? sliceStrip(strip, second.left, strip.width) : null;
}

/** The rest of a line that starts with a bullet, or null. The models know no bullet, and would read a letter. */
export function afterBullet(strip: GreyImage, isRightToLeft: boolean): GreyImage | null {
  if (!isRightToLeft) return afterLeftBullet(strip);
  const rest = afterLeftBullet(turnOver(strip));
  return rest && turnOver(rest);
}
