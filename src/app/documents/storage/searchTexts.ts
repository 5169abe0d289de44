import type { KeyValueStorage } from '../../../device/keyValueStorage';
import { parseStored } from '../../core/storedRecord';
import { shownText } from '../../text/textRecords';
import { documentSchema } from '../records';
import { readHead, readParts } from './head';
import {
  PAGES_PER_TEXT_PART,
  SEARCH_PART_PREFIX,
  searchPartSchema,
  TEXT_PART_PREFIX,
  textPartSchema,
} from './parts';

/** The folded text of each page, in order, without reading the rest of the document. */
export async function readFoldedPages(storage: KeyValueStorage, documentId: string): Promise<string[]> {
  const head = await readHead(storage, documentId);
  if (!head) return [];
  const addresses = head.parts.filter(({ name }) => name.startsWith(SEARCH_PART_PREFIX));

  const folded = new Array<string>(head.card.pageCount).fill('');
  for (const [name, json] of await readParts(storage, documentId, addresses)) {
    const texts = parseStored(json, searchPartSchema);
    folded.splice(
      Number(name.slice(SEARCH_PART_PREFIX.length)) * PAGES_PER_TEXT_PART,
      texts.length,
      ...texts,
    );
  }
  return folded;
}

/** One page's id and shown text, without reading the rest of the document. Null if it has no text. */
export async function readPageText(
  storage: KeyValueStorage,
  documentId: string,
  pageIndex: number,
): Promise<{ pageId: string; text: string } | null> {
  const textPart = TEXT_PART_PREFIX + Math.floor(pageIndex / PAGES_PER_TEXT_PART);
  const head = await readHead(storage, documentId);
  const addresses = head?.parts.filter(({ name }) => name === 'pages' || name === textPart) ?? [];
  const parts = await readParts(storage, documentId, addresses);

  const text = parseStored(parts.get(textPart) ?? '[]', textPartSchema)[pageIndex % PAGES_PER_TEXT_PART];
  if (!text) return null;
  const pages = parseStored(parts.get('pages') ?? null, documentSchema.shape.pages);
  return { pageId: pages[pageIndex].id, text: shownText(text) };
}
