import type { QuizRequest } from '@dogear/contract';
import fc from 'fast-check';

import { LESSON, writtenQuestion, writtenQuestions } from '../helpers/modelAnswers';
import { completion } from '../helpers/scriptedModel';
import type { ModelReply } from '../helpers/scriptedModel';
import { connectToModel, NEVER_ABORTED } from '../helpers/studyServer';

const REQUEST: QuizRequest = { text: LESSON, count: 5, type: 'multipleChoice' };
const CANDIDATE = writtenQuestion(9);

async function quizFrom(reply: ModelReply, request = REQUEST) {
  const { client } = await connectToModel(() => reply);
  return (await client.quiz(request, NEVER_ABORTED)).questions;
}

/** The first question of a quiz whose model wrote the changed candidate ahead of five sound questions. */
async function firstQuestionWith(change: object) {
  const questions = await quizFrom(
    completion({ questions: [{ ...CANDIDATE, ...change }, ...writtenQuestions(5)] }),
  );
  return questions[0];
}

test('the model is asked for spare questions, and the user gets the number chosen', async () => {
  const { client, model } = await connectToModel(() => completion({ questions: writtenQuestions(8) }));

  const { questions } = await client.quiz(REQUEST, NEVER_ABORTED);

  expect(model.calls[0].body.messages[0].content).toContain('8 questions');
  expect(questions).toHaveLength(5);
});

test.each([
  ['a quote that is not in the text', { quote: 'Lighthouse 9 was built in 1850.' }],
  ['no quote', { quote: undefined }],
  ['a quote of one short word', { quote: 'reef' }],
  ['a quote of punctuation alone', { quote: '. . . . . . . . .' }],
  ['repeated options', { options: ['On a cliff', 'On reef 63', 'on a  cliff.', 'On a hill'] }],
  ['an empty option', { options: ['On a cliff', 'On reef 63', ' ', 'On a hill'] }],
  ['an answer index past the options', { answerIndex: 4 }],
  ['a negative answer index', { answerIndex: -1 }],
  ['a letter for an answer index', { answerIndex: 'B' }],
  ['"all of the above"', { options: ['On a cliff', 'On reef 63', 'On a hill', 'All of the above'] }],
  ['an option letter in its explanation', { explanation: 'Option B matches the text.' }],
])('a question with %s is never shown', async (_name, change) => {
  expect((await firstQuestionWith(change)).prompt).toBe(writtenQuestion(0).prompt);
});

test('a quote may differ from the text in case, spacing and punctuation', async () => {
  const question = await firstQuestionWith({ quote: '“light-house 9,  STANDS on\nreef 63”' });

  expect(question.prompt).toBe(CANDIDATE.prompt);
});

test('a short Chinese clause is enough for a quote', async () => {
  const written = writtenQuestions(5).map((question) => ({ ...question, quote: '水在零度结冰' }));
  const text = '常压下，水在零度结冰。'.repeat(50);

  expect(await quizFrom(completion({ questions: written }), { ...REQUEST, text })).toHaveLength(5);
});

test('a text that is too short for twenty questions gives those that it holds', async () => {
  const questions = await quizFrom(completion({ questions: writtenQuestions(12) }), {
    ...REQUEST,
    count: 20,
  });

  expect(questions).toHaveLength(12);
});

test('letters that the model put before its options are taken off', async () => {
  const question = await firstQuestionWith({ options: ['A) Cliff', 'B) Reef', 'C) Harbour', 'D) Hill'] });

  expect(question.options[question.answerIndex]).toBe('Reef');
});

test('a question that the model wrote twice is asked once', async () => {
  const questions = await quizFrom(completion({ questions: [writtenQuestion(0), ...writtenQuestions(5)] }));

  expect(new Set(questions.map(({ prompt }) => prompt)).size).toBe(5);
});

test.each([
  ['broken JSON', completion('{"questions": [{"prompt": }')],
  ['JSON of another shape', completion({ quiz: writtenQuestions(8) })],
  ['a cut-off answer', completion({ questions: writtenQuestions(8) }, { finishReason: 'length' })],
  ['too few sound questions', completion({ questions: writtenQuestions(4) })],
])('%s makes the quiz malformed', async (_name, reply) => {
  await expect(quizFrom(reply)).rejects.toMatchObject({ kind: 'malformed', message: "Couldn't build quiz" });
});

test('a refused quiz is not malformed, so it is not retried', async () => {
  await expect(quizFrom(completion(null, { refusal: 'No.' }))).rejects.toMatchObject({ kind: 'refused' });
});

describe('shuffling', () => {
  function seededRandom() {
    const draws = fc.sample(fc.noBias(fc.nat(999_999)), { seed: 1, numRuns: 5000 });
    let drawn = 0;
    return () => draws[drawn++ % draws.length] / 1_000_000;
  }

  test('the answer index follows the right option', async () => {
    const questions = await quizFrom(completion({ questions: writtenQuestions(5) }));

    const answers = questions.map(({ options, answerIndex }) => options[answerIndex]);

    expect(answers).toEqual(['On reef 0', 'On reef 7', 'On reef 14', 'On reef 21', 'On reef 28']);
  });

  test('with a model that always answers B, each position gets 20–30% of 1,000 questions', async () => {
    const { client } = await connectToModel(() => completion({ questions: writtenQuestions(20) }));
    const random = jest.spyOn(Math, 'random').mockImplementation(seededRandom());

    const counts = [0, 0, 0, 0];
    for (let quiz = 0; quiz < 50; quiz += 1) {
      const { questions } = await client.quiz({ ...REQUEST, count: 20 }, NEVER_ABORTED);
      for (const { answerIndex } of questions) counts[answerIndex] += 1;
    }
    random.mockRestore();

    expect(Math.min(...counts)).toBeGreaterThanOrEqual(200);
    expect(Math.max(...counts)).toBeLessThanOrEqual(300);
  });

  test('True and False keep their order', async () => {
    const statements = writtenQuestions(10).map((question) => ({ ...question, options: ['Vrai', 'Faux'] }));

    const questions = await quizFrom(completion({ questions: statements }), {
      ...REQUEST,
      count: 10,
      type: 'trueFalse',
    });

    expect(questions.map(({ options }) => options)).toEqual(Array(10).fill(['Vrai', 'Faux']));
  });
});
