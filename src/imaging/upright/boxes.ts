/** In whole pixels. `right` and `bottom` lie just outside. */
export type Box = { left: number; top: number; right: number; bottom: number };

export function widthOf({ left, right }: Box): number {
  return right - left;
}

export function heightOf({ top, bottom }: Box): number {
  return bottom - top;
}

export function boxAround(boxes: Box[]): Box {
  let { left, top, right, bottom } = boxes[0];
  for (let index = 1; index < boxes.length; index++) {
    const box = boxes[index];
    if (box.left < left) left = box.left;
    if (box.top < top) top = box.top;
    if (box.right > right) right = box.right;
    if (box.bottom > bottom) bottom = box.bottom;
  }
  return { left, top, right, bottom };
}

/** A quarter turn clockwise about the top left corner of its tile. */
export function turnBox({ left, top, right, bottom }: Box): Box {
  return { left: -bottom, top: left, right: -top, bottom: right };
}
