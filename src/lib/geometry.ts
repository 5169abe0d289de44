import { z } from 'zod';

export type Size = { width: number; height: number };

const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

/** Four corners, clockwise from the top left. */
export const quadSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);
export type Quad = z.infer<typeof quadSchema>;

/** A part of a page, in fractions of its width and height from the top left. */
export const rectSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
export type Rect = z.infer<typeof rectSchema>;

/** Degrees clockwise. */
export const rotationSchema = z.literal([0, 90, 180, 270]);
export type Rotation = z.infer<typeof rotationSchema>;

export const WHOLE_RECT: Rect = { x: 0, y: 0, w: 1, h: 1 };

/** Brings any multiple of 90°, negative ones too, into one turn. */
export function toRotation(degrees: number): Rotation {
  return rotationSchema.parse(((degrees % 360) + 360) % 360);
}

/** Where a rectangle lies once its page has been turned. */
export function rotateRect({ x, y, w, h }: Rect, rotation: Rotation): Rect {
  switch (rotation) {
    case 0:
      return { x, y, w, h };
    case 90:
      return { x: 1 - y - h, y: x, w: h, h: w };
    case 180:
      return { x: 1 - x - w, y: 1 - y - h, w, h };
    case 270:
      return { x: y, y: 1 - x - w, w: h, h: w };
  }
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The largest size with the proportions of `size` that fits inside `bounds`. */
export function fitInside(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** An image's size in whole pixels, shrunk where it has more than `maxPixels`. */
export function shrinkToPixels({ width, height }: Size, maxPixels: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
