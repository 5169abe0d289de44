import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';

import { dayOf, startOfDay } from '../../lib/calendarDays';
import type { Document } from '../documents/records';
import type { Exam, Memory, Quiz, QuizQuestion } from '../study/studyRecords';

/** Before anyone gets up, and after the latest night of revision. */
const STUDY_DAY_START_HOUR = 4;
const DAYS_BEFORE_EXAM = [3, 1];

// With a single step, a missed question returns in ten minutes and a known one in days.
const scheduler = fsrs({ learning_steps: ['10m'], relearning_steps: ['10m'] });

export function memoryAfterAnswer(memory: Memory | null, isRight: boolean, now: Date): Memory {
  // ts-fsrs refuses an answer from before the last one, which a clock that was set back would give.
  const answeredAt = Math.max(now.getTime(), memory?.card.last_review ?? 0);
  const rating = isRight ? Rating.Good : Rating.Again;
  const { card } = scheduler.next(memory?.card ?? createEmptyCard(now), answeredAt, rating);

  // A question that is due on Thursday is there all Thursday, whatever the hour of its last answer.
  const due = new Date(card.due);
  if (card.scheduled_days > 0) due.setHours(STUDY_DAY_START_HOUR, 0, 0, 0);
  return { wasRight: isRight, card: { ...card, due: due.getTime(), last_review: answeredAt } };
}

/** When a question next comes up: as its memory asks, or sooner for an exam. Infinity for never. */
export function dueTimeOf({ memory }: Pick<QuizQuestion, 'memory'>, exam: Exam | null): number {
  const answeredAt = memory?.card.last_review ?? 0;
  const beforeExam = exam ? revisionTimes(exam).filter((time) => time > answeredAt) : [];
  return Math.min(memory?.card.due ?? Infinity, ...beforeExam);
}

/** The document's exam, unless it was over before the quiz was made. */
export function examFor({ createdAt }: Quiz, exam: Exam | null): Exam | null {
  return exam && dayOf(new Date(createdAt)) <= exam.day ? exam : null;
}

export function reviewTimesOf({ quizzes, exam }: Pick<Document, 'quizzes' | 'exam'>): number[] {
  return quizzes
    .flatMap((quiz) => quiz.questions.map((question) => dueTimeOf(question, examFor(quiz, exam))))
    .filter(Number.isFinite);
}

export function countDue(reviewTimes: number[], now: number): number {
  return reviewTimes.filter((dueAt) => dueAt <= now).length;
}

/** For an exam that was set at short notice, revision begins at once. */
function revisionTimes({ day, setAt }: Exam): number[] {
  return DAYS_BEFORE_EXAM.map((days) => Math.max(startOfDay(day, -days).getTime(), Date.parse(setAt)));
}
