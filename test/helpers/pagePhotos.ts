import sharp from 'sharp';

import type { Point } from '../../src/lib/geometry';

// Photos of pages on desks, drawn as SVG. Places on a page are in millimetres of an A4 sheet.

export const PHOTO = { width: 900, height: 1200 };

/** Where the middle of the page lies in the photo, how it is turned, and its pixels per millimetre. */
export type Placement = Point & { degrees: number; scale: number };

export const ON_DESK: Placement = { x: 450, y: 600, degrees: 7, scale: 2.8 };

export function box(x: number, y: number, width: number, height: number, fill: string) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

export function sheet(color = '#e8e8ec') {
  return box(0, 0, 210, 297, color);
}

const LETTERS = [
  'l1 -3l1 3',
  'v-3l2 3v-3',
  'm2 0h-2v-3h2',
  'm1 0v-3m-1 0h2',
  '',
  'l2 -3m-2 0l2 3',
  'v-3h2v3',
];

/** Rows of letters made of strokes, which need no font. */
export function writing({ left = 25, top = 35, right = 185, bottom = 265, ink = '#222' } = {}) {
  let path = '';
  for (let y = top; y <= bottom; y += 8) {
    for (let x = left; x < right; x += 3)
      path += `M${x} ${y}${LETTERS[Math.abs(x + y * y) % LETTERS.length]}`;
  }
  return `<path d="${path}" fill="none" stroke="${ink}" stroke-width="0.45"/>`;
}

/** One row of letters of the given height, right across the page. */
export function title(baseline: number, height: number, ink = '#fff') {
  const scale = height / 3;
  const row = writing({ left: 0, right: 155 / scale, top: 0, bottom: 0, ink });
  return `<g transform="translate(25 ${baseline}) scale(${scale})">${row}</g>`;
}

export function placed(shapes: string, { x, y, degrees, scale } = ON_DESK) {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale}) translate(-105 -148.5)">${shapes}</g>`;
}

/** Where a place on the page lies in the photo, in fractions. */
export function inPhoto(onPage: Point, { x, y, degrees, scale } = ON_DESK): Point {
  const angle = (degrees * Math.PI) / 180;
  const across = (onPage.x - 105) * scale;
  const down = (onPage.y - 148.5) * scale;
  return {
    x: (x + across * Math.cos(angle) - down * Math.sin(angle)) / PHOTO.width,
    y: (y + across * Math.sin(angle) + down * Math.cos(angle)) / PHOTO.height,
  };
}

export async function photograph(shapes: string, desk = '#7a5638', { width, height } = PHOTO) {
  const svg = `<svg width="${width}" height="${height}">${box(0, 0, width, height, desk)}${shapes}</svg>`;
  return new Uint8Array(await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer());
}
