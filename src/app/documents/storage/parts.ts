import { z } from 'zod';

import { foldText } from '../../../lib/foldText';
import { pageTextSchema, shownText, type PageText } from '../../text/textRecords';
import type { Document } from '../records';

/** The fields of a document that are each stored as a part of that name, unless they are empty. */
const FIELD_PARTS = ['pages', 'pdfs', 'summary', 'translations', 'quizzes', 'exam'] as const;

/** Few enough that one page's text saves quickly, and enough that a large library has few keys. */
export const PAGES_PER_TEXT_PART = 10;

export const TEXT_PART_PREFIX = 'text-';
export const SEARCH_PART_PREFIX = 'search-';

/** One entry for each page, in order. */
export const textPartSchema = z.array(pageTextSchema.nullable());
export const searchPartSchema = z.array(z.string());

/** A character takes up to three bytes, so a slice stays under 1 MB. Android cannot read back 2 MB. */
const MAX_SLICE_LENGTH = 300_000;

export type Part = {
  /** The records that the part is made from. While they are the same objects, it needs no writing. */
  sources: unknown[];
  toJson: () => string;
};

/** How a document is divided for storage, by part name. */
export function partsOf(document: Document): Map<string, Part> {
  const parts = new Map<string, Part>();
  for (const field of FIELD_PARTS) {
    const value = document[field];
    const isEmpty = Array.isArray(value) ? value.length === 0 : value === null;
    if (!isEmpty) parts.set(field, { sources: [value], toJson: () => JSON.stringify(value) });
  }
  for (let group = 0; group * PAGES_PER_TEXT_PART < document.pages.length; group++) {
    const pages = document.pages.slice(group * PAGES_PER_TEXT_PART, (group + 1) * PAGES_PER_TEXT_PART);
    const texts = pages.map(({ id }) => document.texts[id]);
    if (texts.every((text) => text === undefined)) continue;
    parts.set(TEXT_PART_PREFIX + group, { sources: texts, toJson: () => JSON.stringify(texts) });
    parts.set(SEARCH_PART_PREFIX + group, { sources: texts, toJson: () => JSON.stringify(texts.map(fold)) });
  }
  return parts;
}

export function isSamePart({ sources }: Part, other: Part | undefined): boolean {
  return (
    other?.sources.length === sources.length && sources.every((source, i) => source === other.sources[i])
  );
}

export function sliceJson(json: string): string[] {
  const slices: string[] = [];
  for (let start = 0; start < json.length;) {
    const limit = start + MAX_SLICE_LENGTH;
    // Half a surrogate pair does not survive being stored as UTF-8.
    const end = /[\udc00-\udfff]/.test(json.charAt(limit)) ? limit - 1 : limit;
    slices.push(json.slice(start, end));
    start = end;
  }
  return slices;
}

function fold(text: PageText | undefined): string {
  return foldText(shownText(text));
}
