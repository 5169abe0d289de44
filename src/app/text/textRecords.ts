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
  /** Why the last attempt to read the page failed. */
  error: z.string().nullable(),
  /** Counts the changes of the shown text, so that a late reply can tell that it is no longer wanted. */
  revision: z.int().default(0),
  updatedAt: z.string(),
  reading: readingSchema.nullable(),
});
export type PageText = z.infer<typeof pageTextSchema>;

export function shownText(text: PageText | undefined): string {
  return text?.improvedText ?? text?.rawText ?? '';
}

export function hasWords(text: PageText | undefined): boolean {
  return /\S/.test(shownText(text));
}

export function hasProposal(text: PageText | undefined): text is PageText & { proposal: string } {
  return typeof text?.proposal === 'string';
}

export function isImproved(text: PageText): boolean {
  return shownText(text) !== text.rawText;
}

/** Whether reading the page again would replace something that reading cannot bring back. */
export function hasOwnWork(text: PageText | undefined): boolean {
  return text !== undefined && (text.isEdited || isImproved(text) || hasProposal(text));
}
