import type { Document } from '../documents/records';
import { numberedPages, type NumberedPage } from '../study/askedQuestions';

export type Progress = {
  questionCount: number;
  answeredCount: number;
  /** Questions whose latest answer was right. */
  knownCount: number;
  /** The pages of the questions whose latest answer was wrong, in order. */
  missedPages: (NumberedPage & { missedCount: number })[];
};

export function progressOf(document: Document): Progress {
  const questions = document.quizzes.flatMap((quiz) => quiz.questions);
  const known = questions.filter(({ memory }) => memory?.wasRight === true);
  const missed = questions.filter(({ memory }) => memory?.wasRight === false);
  return {
    questionCount: questions.length,
    answeredCount: known.length + missed.length,
    knownCount: known.length,
    missedPages: numberedPages(document)
      .map((page) => ({ ...page, missedCount: missed.filter(({ pageId }) => pageId === page.id).length }))
      .filter(({ missedCount }) => missedCount > 0),
  };
}
