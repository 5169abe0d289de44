import type { AskedQuestion } from './askedQuestions';
import type { Answer } from './round';
import type { QuizAttempt } from './studyRecords';

export function scorePercent({ score, total }: Pick<QuizAttempt, 'score' | 'total'>): number {
  return Math.floor((100 * score) / total);
}

/** An attempt's answers to the questions as they now stand, without those that have been deleted. */
export function answersOf({ questionIds, answers }: QuizAttempt, questions: AskedQuestion[]): Answer[] {
  return questions.map((question) => ({ question, chosenIndex: answers[questionIds.indexOf(question.id)] }));
}
