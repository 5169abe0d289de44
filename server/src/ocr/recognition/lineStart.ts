import { centreY, grow, heightOf, widthOf } from '../box';
import { findBlobs, isSolidDot, type Blob } from '../picture/blobs';
import type { GreyImage } from '../picture/greyImage';
import { countInk } from '../picture/ink';
import { sliceStrip, turnOver } from '../picture/strip';

export interface SplitLine {
  /** The text for what was cut off. */
  prefix: string;
  rest: GreyImage;
}

function isBullet(blob: Blob, { height }: GreyImage): boolean {
  const hasSize = heightOf(blob) > height / 9 && heightOf(blob) <= height / 3;
  return isSolidDot(blob) && hasSize && Math.abs(centreY(blob) - height / 2) < height / 8;
}

/** A hollow square. Unlike an O or a D, it has ink in all of its corners. */
function isTickBox(blob: Blob, ink: GreyImage): boolean {
  const side = heightOf(blob);
  if (side < ink.height / 3 || Math.abs(widthOf(blob) - side) > side / 8) return false;
  const reach = Math.round(side / 10);
  const corners = [blob.left, blob.right].flatMap((x) =>
    [blob.top, blob.bottom].map((y) => grow({ left: x, top: y, right: x, bottom: y }, reach)),
  );
  const inside = grow(blob, -Math.round(side / 4));
  return corners.every((corner) => countInk(ink, corner) > 0) && countInk(ink, inside) === 0;
}

/** A dot of a contents page's leader. */
function isLeader(blob: Blob, { height }: GreyImage): boolean {
  return blob.top > height / 2 && heightOf(blob) < height / 4;
}

function splitLeftEnd(strip: GreyImage): SplitLine {
  const start = sliceStrip(strip, 0, 3 * strip.height);
  const ink = { ...start, pixels: start.pixels.map((value) => (value < 128 ? 1 : 0)) };
  const blobs = findBlobs(ink).sort((a, b) => a.left - b.left);
  const from = (blob: Blob): GreyImage => sliceStrip(strip, blob.left, strip.width);

  const [first, second] = blobs;
  const standsApart = blobs.length > 1 && second.left - first.right > strip.height / 6;
  if (standsApart && isBullet(first, ink)) return { prefix: '• ', rest: from(second) };
  if (standsApart && isTickBox(first, ink)) return { prefix: '☐ ', rest: from(second) };

  const mayBePageNumber = strip.width < 3 * strip.height;
  const firstLetter = blobs.find((blob) => !isLeader(blob, ink));
  // A decimal point takes less room, and stays.
  const followsLeader = mayBePageNumber && firstLetter && firstLetter.left > strip.height / 3;
  return { prefix: '', rest: followsLeader ? from(firstLetter) : strip };
}

/** Cuts a bullet, a tick box or a leader off the start of a line. The models would read letters for them. */
export function splitLineStart(strip: GreyImage, isRightToLeft: boolean): SplitLine {
  if (!isRightToLeft) return splitLeftEnd(strip);
  const { prefix, rest } = splitLeftEnd(turnOver(strip));
  return { prefix, rest: turnOver(rest) };
}
