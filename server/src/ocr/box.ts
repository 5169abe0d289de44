import { weightedMedian } from './numbers';

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (box: Box): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;
export const lengthInHeights = (box: Box): number => widthOf(box) / heightOf(box);
export const centreX = (box: Box): number => (box.left + box.right) / 2;
export const centreY = (box: Box): number => (box.top + box.bottom) / 2;

/** The width that two boxes share. A gap between them is negative. */
export const overlapX = (a: Box, b: Box): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** The height that two boxes share. A gap between them is negative. */
export const overlapY = (a: Box, b: Box): number => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export function enclose(boxes: Box[]): Box {
  const whole = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    whole.left = Math.min(whole.left, box.left);
    whole.top = Math.min(whole.top, box.top);
    whole.right = Math.max(whole.right, box.right);
    whole.bottom = Math.max(whole.bottom, box.bottom);
  }
  return whole;
}

export function contains(outer: Box, inner: Box): boolean {
  return (
    outer.left <= inner.left &&
    outer.top <= inner.top &&
    inner.right <= outer.right &&
    inner.bottom <= outer.bottom
  );
}

/** Whether the middle of `box` lies between the top and the bottom of `band`. */
export function isBeside(box: Box, band: Box): boolean {
  return band.top < centreY(box) && centreY(box) < band.bottom;
}

export function intersect(a: Box, b: Box): Box {
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

export function grow({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function scaleBox({ left, top, right, bottom }: Box, factor: number): Box {
  return { left: left * factor, top: top * factor, right: right * factor, bottom: bottom * factor };
}

export function enclosePoints(points: Point[]): Box {
  return enclose(points.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));
}

/** Clockwise about the origin, in radians. */
export function rotate({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Swaps left and right, about the origin. */
export function mirror<Item extends Box>(box: Item): Item {
  return { ...box, left: -box.right, right: -box.left };
}

/** About the origin. */
export function halfTurn<Item extends Box>(box: Item): Item {
  return { ...mirror(box), top: -box.bottom, bottom: -box.top };
}

/** 1 for boxes with the same top and bottom, and less as they differ. */
export function levelness(a: Box, b: Box): number {
  return overlapY(a, b) / heightOf(enclose([a, b]));
}

/** The height of the lines that make up most of a page. */
export function typicalHeight(lines: Box[]): number {
  return weightedMedian(lines.map((line) => [heightOf(line), widthOf(line)]));
}
