import { z } from 'zod';

import { pageEditsSchema } from '../../imaging/edits';
import { examSchema, quizSchema, summarySchema, translationSchema } from '../study/studyRecords';
import { pageTextSchema } from '../text/textRecords';

// Every address in a record is relative to the app's folder. `files.libraryUri` makes it absolute.

const sizeSchema = z.object({ width: z.number(), height: z.number() });

/** Its size is that of the rendered image, in pixels. */
export const imagePageSchema = sizeSchema.extend({
  id: z.string(),
  kind: z.literal('image'),
  /** The imported photo, which never changes. */
  sourceUri: z.string(),
  sourceSize: sizeSchema,
  renderedUri: z.string(),
  thumbnailUri: z.string(),
  edits: pageEditsSchema,
});
export type ImagePage = z.infer<typeof imagePageSchema>;

/** Its size is in points, as a viewer shows it. */
export const pdfPageSchema = sizeSchema.extend({
  id: z.string(),
  kind: z.literal('pdf'),
  /** The `workingUri` of its imported PDF. */
  sourceUri: z.string(),
  /** From 1. */
  pdfPageNumber: z.int(),
});
export type PdfPage = z.infer<typeof pdfPageSchema>;

export type Page = ImagePage | PdfPage;

const importedPdfSchema = z.object({
  id: z.string(),
  /** The file's name when it was imported. */
  name: z.string(),
  /** The imported file, byte for byte. */
  originalUri: z.string(),
  /** A decrypted or flattened copy, or the original where that will do. */
  workingUri: z.string(),
  pageCount: z.int(),
});
export type ImportedPdf = z.infer<typeof importedPdfSchema>;

export const documentSchema = z.object({
  id: z.string(),
  title: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  /** In order. The first is the cover. */
  pages: z.array(z.discriminatedUnion('kind', [imagePageSchema, pdfPageSchema])),
  pdfs: z.array(importedPdfSchema),
  /** By page id. */
  texts: z.record(z.string(), pageTextSchema.optional()),
  summary: summarySchema.nullable(),
  /** Oldest first, as are the quizzes. */
  translations: z.array(translationSchema),
  quizzes: z.array(quizSchema),
  exam: examSchema.nullable(),
});
export type Document = z.infer<typeof documentSchema>;

export function emptyDocument(id: string, title: string, now: Date): Document {
  return {
    id,
    title,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    pages: [],
    pdfs: [],
    texts: {},
    summary: null,
    translations: [],
    quizzes: [],
    exam: null,
  };
}
