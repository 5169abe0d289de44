import type { AppThunk, RootState } from '../core/store';
import type { DocumentCard } from '../documents/cards';
import { selectCards } from '../documents/librarySlice';
import { openDocument } from '../documents/openDocument';
import type { Document } from '../documents/records';
import { questionsToAsk, type AskedQuestion } from '../study/askedQuestions';
import { countDue, dueTimeOf, examFor } from './schedule';

/** A sitting that fits between two lectures. Whatever is left makes the next round. */
export const MAX_ROUND_QUESTIONS = 20;

/** Counted from the Library's cards, so no document is opened. */
export function selectDueCount(state: RootState, now: Date): number {
  return selectCards(state).reduce((total, card) => total + countDue(card.reviewTimes, now.getTime()), 0);
}

/** The next round, from the documents that have waited longest. Only those that it needs are opened. */
export function gatherRound(): AppThunk<Promise<AskedQuestion[]>> {
  return async (dispatch, getState, { system }) => {
    const now = system.now().getTime();
    const dueCards = selectCards(getState())
      .filter((card) => firstDueTime(card) <= now)
      .sort((a, b) => firstDueTime(a) - firstDueTime(b));

    const round: AskedQuestion[] = [];
    const failures: unknown[] = [];
    for (const card of dueCards) {
      if (round.length >= MAX_ROUND_QUESTIONS) break;
      try {
        round.push(...dueQuestionsOf(await dispatch(openDocument(card.id)), now));
      } catch (error) {
        failures.push(error);
      }
    }
    // One unreadable document does not block the others.
    if (round.length === 0 && failures.length > 0) throw failures[0];
    return round.slice(0, MAX_ROUND_QUESTIONS);
  };
}

function firstDueTime({ reviewTimes }: DocumentCard): number {
  return Math.min(...reviewTimes);
}

function dueQuestionsOf(document: Document, now: number): AskedQuestion[] {
  const scheduled = document.quizzes.flatMap((quiz) => {
    const exam = examFor(quiz, document.exam);
    return questionsToAsk(document, quiz).map((question) => ({ question, dueAt: dueTimeOf(question, exam) }));
  });
  return scheduled
    .filter(({ dueAt }) => dueAt <= now)
    .sort((a, b) => a.dueAt - b.dueAt)
    .map(({ question }) => question);
}
