import type { DocumentCard } from '../../../app/documents/cards';
import { isActive, type Job } from '../../../app/jobs/jobsSlice';
import type { PageMatch } from '../../../app/search/query';
import type { BadgeProps } from '../../../components/common/Badge';
import { dayOf, daysBetween } from '../../../lib/calendarDays';
import { formatDay } from '../../../lib/formatDates';

const BADGES = [
  { label: 'Text', field: 'hasText', jobKind: 'ocr' },
  { label: 'Summary', field: 'hasSummary', jobKind: 'summary' },
  { label: 'Translation', field: 'hasTranslation', jobKind: 'translate' },
  { label: 'Quiz', field: 'hasQuiz', jobKind: 'quiz' },
] as const;

/** What a document has, and how the jobs stand that the user has left running. */
export function badgesOf(card: DocumentCard, jobs: Job[]): BadgeProps[] {
  if (card.isDamaged) return [{ label: 'Needs repair', kind: 'danger' }];

  return BADGES.flatMap(({ label, field, jobKind }): BadgeProps[] => {
    const job = jobs.find(({ documentId, kind }) => documentId === card.id && kind === jobKind);
    if (isActive(job)) return [{ label: `${label} on its way`, kind: 'neutral' }];
    if (job?.status === 'failed') return [{ label: `${label} failed`, kind: 'danger' }];
    return card[field] ? [{ label }] : [];
  });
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
