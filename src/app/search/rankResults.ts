import { weakMapMemoize } from '@reduxjs/toolkit';

import { foldText } from '../../lib/foldText';
import type { DocumentCard } from '../documents/cards';
import { hasAllWords, type Query } from './query';
import type { TextMatch } from './searchTexts';

export type SearchResult = { card: DocumentCard; textMatch: TextMatch | null };

const foldedTitleOf = weakMapMemoize((card: DocumentCard) => foldText(card.title));

/** Title matches, then texts with the phrase, then texts with its words. Each group keeps the cards' order. */
export function rankResults(
  cards: readonly DocumentCard[],
  query: Query,
  textMatches: TextMatch[],
): SearchResult[] {
  const matchOfDocument = new Map(textMatches.map((match) => [match.documentId, match]));
  const byTitle: SearchResult[] = [];
  const byPhrase: SearchResult[] = [];
  const byWords: SearchResult[] = [];
  for (const card of cards) {
    const textMatch = matchOfDocument.get(card.id) ?? null;
    const isInTitle = query.phrase === '' || hasAllWords(foldedTitleOf(card), query);
    if (isInTitle) byTitle.push({ card, textMatch: null });
    else if (textMatch?.isPhrase) byPhrase.push({ card, textMatch });
    else if (textMatch) byWords.push({ card, textMatch });
  }
  return [...byTitle, ...byPhrase, ...byWords];
}
