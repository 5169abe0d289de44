import type { DateChoice } from '../../device/datePicker';
import { countOf } from '../../lib/amounts';
import { dayOf, daysBetween, startOfDay } from '../../lib/calendarDays';
import { ExplainedError } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { changeDocument } from '../documents/changeDocument';
import type { Exam } from '../study/studyRecords';

const SUGGESTED_DAYS_AHEAD = 7;

/** Sets the day of a document's exam, or with null removes it. */
export function setExamDay(documentId: string, day: string | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { system }) => {
    const now = system.now();
    if (day !== null && day < dayOf(now)) throw new ExplainedError('That day has already passed.');

    const exam = day === null ? null : { day, setAt: now.toISOString() };
    await dispatch(changeDocument(documentId, (document) => (document.exam = exam), { isEdit: false }));
  };
}

export function timeUntilExam({ day }: Exam, now: Date): string {
  const days = daysBetween(dayOf(now), day);
  if (days < 0) return `${countOf(-days, 'day')} ago`;
  if (days === 0) return 'Today';
  return days === 1 ? 'Tomorrow' : `In ${days} days`;
}

/** Where the calendar opens: on the exam, unless there is none or it has passed. */
export function examDateChoice(exam: Exam | null, now: Date): DateChoice {
  const today = dayOf(now);
  const value = exam && exam.day >= today ? startOfDay(exam.day) : startOfDay(today, SUGGESTED_DAYS_AHEAD);
  return { value, minimumDate: startOfDay(today) };
}
