import { z } from 'zod';

import { filesOf, folderOf } from '../documents/documentFiles';
import { MAX_PAGES } from '../documents/pageLimit';
import { type Document, documentSchema } from '../documents/records';
import { settingsSchema } from '../settings/settingsSlice';
import { signatureSchema } from '../signatures/signaturesSlice';

// A backup is a zip of the library's files under their own paths, with the records beside them as JSON.

export const MANIFEST_NAME = 'dogear-backup.json';

export function recordNameOf(documentId: string): string {
  return `${folderOf(documentId)}/document.json`;
}

const headingSchema = z.object({
  id: z.string(),
  title: z.string(),
  updatedAt: z.iso.datetime(),
  pageIds: z.array(z.string()),
  /** Files that the document names and the phone has lost. One of them should not cost the user the rest. */
  lostFiles: z.array(z.string()).default([]),
});
export type DocumentHeading = z.infer<typeof headingSchema>;

export function backedUpFiles(document: Document, { lostFiles }: DocumentHeading): string[] {
  return [...filesOf(document)].filter((path) => !lostFiles.includes(path));
}

export const manifestSchema = z.object({
  version: z.int(),
  documents: z.array(headingSchema),
  signatures: z.array(signatureSchema),
  settings: settingsSchema,
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Stricter than for our own storage, since a backup comes from outside. */
export const backedUpDocumentSchema = documentSchema.extend({
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  pages: documentSchema.shape.pages.max(MAX_PAGES),
});
