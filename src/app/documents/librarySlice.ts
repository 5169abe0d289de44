import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { allDataDeleted } from '../core/allDataDeleted';
import { cardOf, type DocumentCard } from './cards';
import { documentDeleted, documentLoaded } from './openDocumentsSlice';
import { emptyDocument } from './records';

type StoredCards = { cards: DocumentCard[]; damagedIds: string[] };

/** A card for every document, the latest used first. */
export const librarySlice = createSlice({
  name: 'library',
  initialState: [] as DocumentCard[],
  reducers: {
    cardsRebuilt(lastKnown, { payload: { cards, damagedIds } }: PayloadAction<StoredCards>) {
      const damaged = damagedIds.map((id) => ({
        ...(original(lastKnown)?.find((card) => card.id === id) ?? unknownCard(id)),
        reviewTimes: [],
        isDamaged: true,
      }));
      return freeze([...damaged, ...cards].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(documentLoaded, (cards, { payload: document }) =>
        freeze([cardOf(document), ...without(cards, document.id)]),
      )
      .addCase(documentDeleted, (cards, { payload: id }) => freeze(without(cards, id)))
      .addCase(allDataDeleted, () => []),
  selectors: {
    selectCards: (cards) => cards,
    selectCard: (cards, id: string) => cards.find((card) => card.id === id),
  },
});

export const { cardsRebuilt } = librarySlice.actions;
export const { selectCard, selectCards } = librarySlice.selectors;

// `original` here and `freeze` above keep Immer from visiting each of a thousand cards on every save.
function without(cards: DocumentCard[], id: string): DocumentCard[] {
  return (original(cards) ?? cards).filter((card) => card.id !== id);
}

function unknownCard(id: string): DocumentCard {
  return cardOf(emptyDocument(id, 'Untitled document', new Date(0)));
}
