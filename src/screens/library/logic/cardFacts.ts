import type { DocumentCard } from '../../../app/documents/cards';
import type { PageMatch } from '../../../app/search/query';
import { dayOf, daysBetween } from '../../../lib/calendarDays';
import { formatDay } from '../../../lib/formatDates';

const BADGES = [
  { label: 'Text', field: 'hasText' },
  { label: 'Summary', field: 'hasSummary' },
  { label: 'Translation', field: 'hasTranslation' },
  { label: 'Quiz', field: 'hasQuiz' },
] as const;

export function badgesOf(card: DocumentCard): string[] {
  return BADGES.filter(({ field }) => card[field]).map(({ label }) => label);
}

/** "Page 4", or "Page 4 and 2 more". */
export function describeMatch({ pageIndex, matchingPageCount }: PageMatch): string {
  const page = `Page ${pageIndex + 1}`;
  return matchingPageCount > 1 ? `${page} and ${matchingPageCount - 1} more` : page;
}

/** "Today", "Yesterday" or "7 Jan 2027". */
export function describeDay(date: Date, now: Date): string {
  const daysAgo = daysBetween(dayOf(date), dayOf(now));
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return formatDay(date);
}
