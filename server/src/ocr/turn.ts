import type { OcrLine, OcrReply } from '@dogear/contract';

import { enclosePoints, heightOf, rotate, widthOf, type Box } from './box';
import { clamp } from './numbers';

export type Turn = OcrReply['turn'];

const TURNS = [0, 90, 180, 270] as const;

export function nearestTurn(radians: number): Turn {
  const quarters = Math.round(radians / (Math.PI / 2));
  return TURNS[((quarters % 4) + 4) % 4];
}

/** Takes a box in fractions of the page as it was sent, and gives it in fractions of the turned page. */
export function toReplyBox({ left, top, right, bottom }: Box, turn: Turn): OcrLine['box'] {
  const corners = [
    { x: left, y: top },
    { x: right, y: bottom },
  ]
    .map(({ x, y }) => rotate({ x: x - 0.5, y: y - 0.5 }, (turn * Math.PI) / 180))
    .map(({ x, y }) => ({ x: clamp(x + 0.5, 0, 1), y: clamp(y + 0.5, 0, 1) }));
  const box = enclosePoints(corners);
  return { x: box.left, y: box.top, w: widthOf(box), h: heightOf(box) };
}
