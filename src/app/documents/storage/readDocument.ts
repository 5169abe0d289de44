import type { z } from 'zod';

import type { KeyValueStorage } from '../../../device/keyValueStorage';
import { DamagedDataError, parseStored } from '../../core/storedRecord';
import { documentSchema, type Document, type Page } from '../records';
import { readHead, readParts } from './head';
import { PAGES_PER_TEXT_PART, TEXT_PART_PREFIX, textPartSchema } from './parts';

/** Gives the value of the named part, or undefined where the document has none. */
export type PartParser = <Value>(name: string, schema: z.ZodType<Value>) => Value | undefined;

type Heading = Pick<Document, 'id' | 'title' | 'createdAt' | 'updatedAt'>;

/** Reads a whole document, without opening it in the store. */
export async function readDocument(storage: KeyValueStorage, id: string): Promise<Document> {
  const head = await readHead(storage, id);
  if (!head) throw new DamagedDataError('This document’s record is missing or damaged.');
  const jsonOfPart = await readParts(storage, id, head.parts);

  return joinParts(head.card, (name, schema) => {
    const json = jsonOfPart.get(name);
    return json === undefined ? undefined : parseStored(json, schema);
  });
}

export function joinParts({ id, title, createdAt, updatedAt }: Heading, parsePart: PartParser): Document {
  const { shape } = documentSchema;
  const pages = parsePart('pages', shape.pages) ?? [];
  return {
    id,
    title,
    createdAt,
    updatedAt,
    pages,
    pdfs: parsePart('pdfs', shape.pdfs) ?? [],
    texts: joinTexts(pages, parsePart),
    summary: parsePart('summary', shape.summary) ?? null,
    translations: parsePart('translations', shape.translations) ?? [],
    quizzes: parsePart('quizzes', shape.quizzes) ?? [],
    exam: parsePart('exam', shape.exam) ?? null,
  };
}

function joinTexts(pages: Page[], parsePart: PartParser): Document['texts'] {
  const texts: Document['texts'] = {};
  for (let group = 0; group * PAGES_PER_TEXT_PART < pages.length; group++) {
    parsePart(TEXT_PART_PREFIX + group, textPartSchema)?.forEach((text, index) => {
      if (text) texts[pages[group * PAGES_PER_TEXT_PART + index].id] = text;
    });
  }
  return texts;
}
