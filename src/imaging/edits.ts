import { z } from 'zod';

import { quadSchema, rectSchema, rotateRect, rotationSchema, toRotation, WHOLE_RECT } from '../lib/geometry';

export const FILTERS = ['original', 'grayscale', 'highContrast', 'blackAndWhite'] as const;
export type Filter = (typeof FILTERS)[number];

const textOverlaySchema = rectSchema.extend({
  id: z.string(),
  type: z.literal('text'),
  text: z.string(),
  /** Points on the exported sheet. */
  fontSize: z.number(),
  color: z.string(),
});
export type TextOverlay = z.infer<typeof textOverlaySchema>;

const signatureOverlaySchema = rectSchema.extend({
  id: z.string(),
  type: z.literal('signature'),
  signatureId: z.string(),
});
export type SignatureOverlay = z.infer<typeof signatureOverlaySchema>;

/** An overlay's rectangle is in fractions of the finished page. */
const overlaySchema = z.discriminatedUnion('type', [textOverlaySchema, signatureOverlaySchema]);
export type Overlay = z.infer<typeof overlaySchema>;

/** The edits that decide which part of the source is shown, in the order in which they apply. */
export const pageGeometrySchema = z.object({
  /** The paper's corners in fractions of the source, or null for the whole photo. */
  corners: quadSchema.nullable(),
  rotation: rotationSchema,
  /** In fractions of the straightened and rotated page. */
  crop: rectSchema,
});
export type PageGeometry = z.infer<typeof pageGeometrySchema>;

export const pageEditsSchema = pageGeometrySchema.extend({
  filter: z.enum(FILTERS),
  brightness: z.number(),
  overlays: z.array(overlaySchema),
});
export type PageEdits = z.infer<typeof pageEditsSchema>;

/** What "Apply to all pages" copies. */
export type PageLook = Pick<PageEdits, 'filter' | 'brightness'>;

export const NO_EDITS: PageEdits = {
  corners: null,
  rotation: 0,
  crop: WHOLE_RECT,
  filter: 'original',
  brightness: 0,
  overlays: [],
};

const ROUNDING_ERROR = 1e-6;

/** Whether two geometries show the same part of the paper, whichever way up. */
export function showsSamePaper(first: PageGeometry, second: PageGeometry): boolean {
  const turnedCrop = rotateRect(first.crop, toRotation(second.rotation - first.rotation));
  const hasSameCrop = (['x', 'y', 'w', 'h'] as const).every(
    (side) => Math.abs(turnedCrop[side] - second.crop[side]) < ROUNDING_ERROR,
  );
  return hasSameCrop && JSON.stringify(first.corners) === JSON.stringify(second.corners);
}

/** Blind to rounding, so a page turned four times is unchanged. */
export function areSameEdits(first: PageEdits, second: PageEdits): boolean {
  return fingerprint(first) === fingerprint(second);
}

/** Parsing puts the keys in one order. */
function fingerprint(edits: PageEdits): string {
  return JSON.stringify(pageEditsSchema.parse(edits), (_key, value: unknown) =>
    typeof value === 'number' ? Math.round(value / ROUNDING_ERROR) : value,
  );
}
