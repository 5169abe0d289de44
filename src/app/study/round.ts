import { shuffleOptions } from '@dogear/contract';

import type { AskedQuestion } from './askedQuestions';

export type Answer = { question: AskedQuestion; chosenIndex: number };

/** Questions asked one at a time: a quiz, or a review. */
export type Round = {
  /** Whether a missed question comes back until it is answered rightly. */
  repeatsMissed: boolean;
  /** The questions in the order that they are asked, with their repeats. */
  turns: AskedQuestion[];
  /** One for each turn that has been answered. */
  answers: Answer[];
  /** The turn that is on show. */
  position: number;
};

export type Outcome = 'right' | 'wrong' | 'current' | 'waiting';

export function isRight({ question, chosenIndex }: Answer): boolean {
  return chosenIndex === question.answerIndex;
}

export function startRound(
  questions: AskedQuestion[],
  { repeatsMissed }: Pick<Round, 'repeatsMissed'>,
): Round {
  return { repeatsMissed, turns: questions, answers: [], position: 0 };
}

export function answerTurn(round: Round, chosenIndex: number): Round {
  const answer = { question: round.turns[round.position], chosenIndex };
  const repeats = round.repeatsMissed && !isRight(answer) ? [shuffleOptions(answer.question)] : [];
  return { ...round, turns: [...round.turns, ...repeats], answers: [...round.answers, answer] };
}

export function nextTurn(round: Round): Round {
  return { ...round, position: round.answers.length };
}

/** How each of the round's questions stands. A repeat shares the place of its first asking. */
export function outcomesOf({ turns, answers, position }: Round): Outcome[] {
  const outcomes = new Map<string, Outcome>(turns.map(({ id }) => [id, 'waiting']));
  for (const answer of answers) outcomes.set(answer.question.id, isRight(answer) ? 'right' : 'wrong');
  if (position === answers.length) outcomes.set(turns[position].id, 'current');
  return [...outcomes.values()];
}

/** How many different questions were missed at least once. */
export function countMissed({ answers }: Round): number {
  return new Set(answers.filter((answer) => !isRight(answer)).map(({ question }) => question.id)).size;
}
