import { ignoreFailure } from '../../lib/errors';
import { wait } from '../../lib/wait';
import type { MarkedText } from '../../lib/words';
import type { AppThunk, ThunkContext } from '../core/store';
import type { DocumentCard } from '../documents/cards';
import { readFoldedPages, readPageText } from '../documents/storage/searchTexts';
import { matchPages, type PageMatch, type Query } from './query';
import { snippetOf } from './snippets';

export type TextMatch = PageMatch & { documentId: string; query: Query };
export type Snippet = MarkedText & { pageId: string };

type TextSearch = {
  cards: readonly DocumentCard[];
  query: Query;
  signal: AbortSignal;
  /** Hears the matches so far, now and then, while a large library is still being loaded. */
  onProgress: (matches: TextMatch[]) => void;
};
type Records = Pick<ThunkContext, 'storage' | 'writeQueue'>;

const DOCUMENTS_PER_STEP = 10;
/** Half a frame. After this much work the search makes way for typing. */
const MAX_BUSY_MS = 8;
const PROGRESS_INTERVAL_MS = 300;

/** A card is a new object after every save, so an entry can never be out of date. */
const foldedPagesOfCard = new WeakMap<DocumentCard, string[]>();

/** Looks inside the documents, loading their folded text on the way. Rejects once the signal aborts. */
export async function searchTexts(
  records: Records,
  { cards, query, signal, onProgress }: TextSearch,
): Promise<TextMatch[]> {
  const matches: TextMatch[] = [];
  let pausedAt = -Infinity;
  let reportedAt = Date.now();

  for (let start = 0; start < cards.length; start += DOCUMENTS_PER_STEP) {
    if (Date.now() - pausedAt >= MAX_BUSY_MS) {
      await wait(0, signal);
      pausedAt = Date.now();
    }
    if (Date.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
      onProgress([...matches]);
      reportedAt = Date.now();
    }

    const step = cards.slice(start, start + DOCUMENTS_PER_STEP);
    const unloaded = step.filter((card) => card.hasText && !foldedPagesOfCard.has(card));
    if (unloaded.length > 0) await loadFoldedPages(records, unloaded);
    for (const card of step) {
      const match = matchPages(foldedPagesOfCard.get(card) ?? [], query);
      if (match) matches.push({ ...match, documentId: card.id, query });
    }
  }
  return matches;
}

/** Null when the page has lost its text since it was found. */
export function readSnippet({ documentId, pageIndex, query }: TextMatch): AppThunk<Promise<Snippet | null>> {
  return async (_dispatch, _getState, { storage, writeQueue }) => {
    const page = await writeQueue(() => readPageText(storage, documentId, pageIndex));
    return page && { pageId: page.pageId, ...snippetOf(page.text, query) };
  };
}

/** A document that cannot be read is passed over, and tried again by the next search. */
async function loadFoldedPages({ storage, writeQueue }: Records, cards: DocumentCard[]): Promise<void> {
  async function load(card: DocumentCard): Promise<void> {
    foldedPagesOfCard.set(card, await readFoldedPages(storage, card.id));
  }
  await writeQueue(() => Promise.all(cards.map((card) => load(card).catch(ignoreFailure))));
}
