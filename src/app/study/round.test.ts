import type { AskedQuestion } from './askedQuestions';
import { answerTurn, countMissed, nextTurn, outcomesOf, startRound } from './round';

const TRUE = 0;
const FALSE = 1;
const QUESTIONS = ['a', 'b', 'c'].map(
  (id) => ({ id, type: 'trueFalse', options: ['True', 'False'], answerIndex: TRUE }) as AskedQuestion,
);

function play(choices: number[], repeatsMissed: boolean) {
  return choices.reduce(
    (round, choice) => nextTurn(answerTurn(round, choice)),
    startRound(QUESTIONS, { repeatsMissed }),
  );
}

test('a quiz asks each question once', () => {
  expect(play([FALSE], false).turns.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('in a review a missed question comes back until it is right', () => {
  const round = play([FALSE, TRUE, TRUE, FALSE, TRUE], true);

  expect(round.turns.map(({ id }) => id)).toEqual(['a', 'b', 'c', 'a', 'a']);
});

test('a question that was missed twice counts once', () => {
  expect(countMissed(play([FALSE, TRUE, TRUE, FALSE, TRUE], true))).toBe(1);
});

test('each question has an outcome', () => {
  expect(outcomesOf(play([FALSE], false))).toEqual(['wrong', 'current', 'waiting']);
});

test('a repeat takes the place of its first asking', () => {
  expect(outcomesOf(play([FALSE, TRUE, TRUE], true))).toEqual(['current', 'right', 'right']);
});
