import { longPage, longPages, startStudying } from '../../../test/helpers/studying';
import { AiFailure } from '../../api/aiFailure';
import { summaryJob } from './summaryJob';
import { translationJob } from './translations';

const MALFORMED = new AiFailure('malformed', 'Not JSON.');

describe('a malformed quiz', () => {
  test('is asked for once more', async () => {
    const { phone, addQuiz } = await startStudying();
    phone.ai.failNext(MALFORMED);

    expect(await addQuiz()).toHaveLength(5);
  });

  test('is given up on after exactly one retry', async () => {
    const { phone, orderQuiz, jobError } = await startStudying();
    phone.ai.answers.quiz = () => {
      throw MALFORMED;
    };

    await orderQuiz();

    expect(jobError('quiz')).toBe("Couldn't build quiz");
    expect(phone.ai.requests.quiz).toHaveLength(2);
  });
});

test('a refused quiz is not retried, and shows its reason', async () => {
  const { phone, orderQuiz, jobError } = await startStudying();
  phone.ai.refuseNext('No quota left.');

  await orderQuiz();

  expect(jobError('quiz')).toBe('No quota left.');
  expect(phone.ai.requests.quiz).toHaveLength(1);
});

test('each question knows the page of its quote', async () => {
  const { addQuiz } = await startStudying();

  const questions = await addQuiz();

  expect(questions.map(({ page }) => page?.number)).toEqual([1, 1, 1, 2, 2]);
});

test('a new quiz leaves the earlier one in place', async () => {
  const { addQuiz, saved } = await startStudying();

  await addQuiz({ count: 5 });
  await addQuiz({ count: 10 });

  expect((await saved()).quizzes.map(({ questions }) => questions.length)).toEqual([5, 10]);
});

describe('a long document', () => {
  test('gives its first 12,000 characters', async () => {
    const { phone, addQuiz } = await startStudying(longPages(7));

    await addQuiz();

    expect(phone.ai.requests.quiz[0].text).toBe(longPages(7).join('\n\n').slice(0, 12_000));
  });

  test('can start from a later page', async () => {
    const { phone, pages, addQuiz, saved } = await startStudying(longPages(7));

    await addQuiz({ firstPageId: pages[5].id });

    expect(phone.ai.requests.quiz[0].text).toBe(`${longPage(6)}\n\n${longPage(7)}`);
    expect((await saved()).quizzes[0].pageRange).toEqual({ first: 6, last: 7 });
  });
});

describe('other sources', () => {
  test('a quiz on a translation is made from that language’s text, and has no pages', async () => {
    const { phone, store, documentId, addQuiz } = await startStudying();
    for (const language of ['ar', 'fr']) {
      await store.dispatch(translationJob.start(documentId, { sourceKind: 'text', language }));
    }

    const [question] = await addQuiz({ sourceKind: 'translation', language: 'fr' });

    expect(phone.ai.requests.quiz[0].text).toContain('en français');
    expect(question.page).toBeNull();
  });

  test('a quiz on an outdated summary is outdated too', async () => {
    const { store, documentId, addQuiz, rewriteFirstPage, saved } = await startStudying();
    await store.dispatch(summaryJob.start(documentId, { length: 'short' }));
    await rewriteFirstPage('Something else entirely.');

    await addQuiz({ sourceKind: 'summary' });

    const { quizzes, summary } = await saved();
    expect(quizzes[0].sourceHash).toBe(summary?.sourceHash);
  });

  test('a translation that has been deleted is named as the cause', async () => {
    const { orderQuiz, jobError } = await startStudying();

    await orderQuiz({ sourceKind: 'translation', language: 'fr' });

    expect(jobError('quiz')).toBe('That translation has been deleted.');
  });
});
