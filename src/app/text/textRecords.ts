import { ocrReplySchema } from '@dogear/contract';
import { z } from 'zod';

import { pageGeometrySchema } from '../../imaging/edits';

const readingSchema = ocrReplySchema.omit({ text: true }).extend({
  /** How the page was straightened, turned and cropped when it was read. Null for a PDF page. */
  geometry: pageGeometrySchema.nullable(),
});

export const pageTextSchema = z.object({
  rawText: z.string(),
  improvedText: z.string().nullable(),
  /** Improved text that waits for Accept or Discard. */
  proposal: z.string().nullable(),
  isEdited: z.boolean(),
  error: z.string().nullable(),
  updatedAt: z.string(),
  reading: readingSchema.nullable(),
});
export type PageText = z.infer<typeof pageTextSchema>;

export function shownText(text: PageText | undefined): string {
  return text?.improvedText ?? text?.rawText ?? '';
}
