import { z } from 'zod';

export const OCR_LANGUAGES = ['en', 'fr', 'es', 'de', 'ar', 'hi'] as const;
export const ocrLanguageSchema = z.enum(OCR_LANGUAGES);
export type OcrLanguage = z.infer<typeof ocrLanguageSchema>;

/** Below this confidence a reading is not to be trusted, and the app suggests a retake. */
export const LOW_OCR_CONFIDENCE = 0.7;

/** Stands in the text for a real line that could not be read. */
export const UNREADABLE_MARK = '[unreadable]';

export const ocrOptionsSchema = z.object({
  /** A hint that saves time, such as the language of the page before. A page in another one is still read. */
  language: ocrLanguageSchema.optional(),
  /** Reads a PDF page's picture even when its text layer is sound. */
  forceOcr: z.boolean().optional(),
});

/** `image` is a picture and `pdf` a one-page PDF, in base64. */
export const ocrRequestSchema = z.union([
  ocrOptionsSchema.extend({ image: z.string().min(1) }),
  ocrOptionsSchema.extend({ pdf: z.string().min(1) }),
]);
export type OcrRequest = z.infer<typeof ocrRequestSchema>;

export const ocrLineSchema = z.object({
  text: z.string(),
  /** Fractions of the page as it stands after `turn`, from its top left. */
  box: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
});
export type OcrLine = z.infer<typeof ocrLineSchema>;

export const ocrReplySchema = z.object({
  text: z.string(),
  language: ocrLanguageSchema.nullable(),
  /** From 0 to 1. */
  confidence: z.number(),
  /** The clockwise turn, in degrees, that sets the page upright. */
  turn: z.literal([0, 90, 180, 270]),
  lines: z.array(ocrLineSchema),
});
export type OcrReply = z.infer<typeof ocrReplySchema>;
