import type { DocumentCard } from '../../../app/documents/cards';

export type SortOrder = 'date' | 'title';

/** Numeric, so that "Lecture 2" comes before "Lecture 10". */
const titleCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const COMPARISONS: Record<SortOrder, (first: DocumentCard, second: DocumentCard) => number> = {
  date: (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  title: (first, second) => titleCollator.compare(first.title, second.title),
};

export function sortCards(cards: DocumentCard[], order: SortOrder): DocumentCard[] {
  // Ties go by id, so that equal cards do not swap places each time one of them is opened.
  return [...cards].sort(
    (first, second) => COMPARISONS[order](first, second) || (first.id < second.id ? -1 : 1),
  );
}
