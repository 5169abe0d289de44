import { z } from 'zod';

import { reviewTimesOf } from '../review/schedule';
import { hasWords } from '../text/textRecords';
import { documentSchema, imagePageSchema, pdfPageSchema, type Document, type Page } from './records';

const pagePictureSchema = z.discriminatedUnion('kind', [
  imagePageSchema.pick({ id: true, kind: true, thumbnailUri: true, width: true, height: true }),
  pdfPageSchema,
]);
/** As much of a page as its thumbnail needs. */
export type PagePicture = z.infer<typeof pagePictureSchema>;

/** All that is known of a document without opening it. */
export const cardSchema = documentSchema
  .pick({ id: true, title: true, createdAt: true, updatedAt: true })
  .extend({
    cover: pagePictureSchema.nullable(),
    pageCount: z.int(),
    hasText: z.boolean(),
    hasSummary: z.boolean(),
    hasTranslation: z.boolean(),
    hasQuiz: z.boolean(),
    /** When each scheduled question falls due. */
    reviewTimes: z.array(z.number()),
    signatureIds: z.array(z.string()),
  });
export type DocumentCard = z.infer<typeof cardSchema> & {
  /** The document's own record could not be read at launch. */
  isDamaged?: boolean;
};

export function cardOf(document: Document): DocumentCard {
  const { id, title, createdAt, updatedAt, pages, texts } = document;
  return {
    id,
    title,
    createdAt,
    updatedAt,
    cover: pages.length > 0 ? pagePictureSchema.parse(pages[0]) : null,
    pageCount: pages.length,
    hasText: pages.some((page) => hasWords(texts[page.id])),
    hasSummary: document.summary !== null,
    hasTranslation: document.translations.length > 0,
    hasQuiz: document.quizzes.length > 0,
    reviewTimes: reviewTimesOf(document),
    signatureIds: [...new Set(pages.flatMap(signatureIdsOn))],
  };
}

function signatureIdsOn(page: Page): string[] {
  if (page.kind === 'pdf') return [];
  return page.edits.overlays.flatMap((overlay) => (overlay.type === 'signature' ? overlay.signatureId : []));
}
