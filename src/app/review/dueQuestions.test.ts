import { addNotes, NOTES, rightAnswer, startStudying, wrongAnswer } from '../../../test/helpers/studying';
import { deleteDocument } from '../documents/deleteDocument';
import { deletePage } from '../documents/organise';
import type { AskedQuestion } from '../study/askedQuestions';
import { deleteQuestion, deleteQuiz, recordAnswer } from '../study/quizzes';
import { gatherRound, selectDueCount } from './dueQuestions';
import { setExamDay } from './exam';
import { progressOf } from './progress';

const MONDAY = new Date(2027, 2, 1, 12);
const AN_HOUR_LATER = new Date(2027, 2, 1, 13);
const NEXT_MONTH = new Date(2027, 3, 1);

/** A quiz of five, whose first question was missed on Monday and whose others were known. */
async function afterOneQuiz() {
  const study = await startStudying();
  const { phone, store } = study;
  async function know(questions: AskedQuestion[]) {
    for (const question of questions) await store.dispatch(recordAnswer(rightAnswer(question)));
  }

  phone.now = MONDAY;
  const [missed, ...known] = await study.addQuiz();
  await store.dispatch(recordAnswer(wrongAnswer(missed)));
  await know(known);

  return {
    ...study,
    missed,
    know,
    dueCountAt: (time: Date) => selectDueCount(store.getState(), time),
    roundAt(time: Date) {
      phone.now = time;
      return store.dispatch(gatherRound());
    },
  };
}

test('an hour later only the missed question is due', async () => {
  const { missed, roundAt } = await afterOneQuiz();

  expect(await roundAt(AN_HOUR_LATER)).toMatchObject([{ id: missed.id }]);
});

test('after a restart the due count is known with no document open', async () => {
  const { phone } = await afterOneQuiz();

  const state = (await phone.launch()).getState();

  expect(selectDueCount(state, NEXT_MONTH)).toBe(5);
  expect(state.openDocuments.documents).toEqual([]);
});

test('a round runs across documents, the longest waiting first, up to twenty questions', async () => {
  const { store, know, roundAt } = await afterOneQuiz();
  await know(await (await addNotes(store, NOTES, 'History')).addQuiz({ count: 20 }));

  const round = await roundAt(NEXT_MONTH);

  expect(round.map(({ documentTitle }) => documentTitle)).toEqual([
    ...Array(5).fill('Biology'),
    ...Array(15).fill('History'),
  ]);
});

test('one unreadable document does not block the review of the others', async () => {
  const { phone, store, documentId, know } = await afterOneQuiz();
  await know(await (await addNotes(store, NOTES, 'History')).addQuiz());
  for (const key of phone.disk.values.keys()) {
    if (key.includes(`${documentId}/quizzes`)) phone.disk.values.set(key, 'damaged');
  }
  phone.now = NEXT_MONTH;

  const round = await (await phone.launch()).dispatch(gatherRound());

  expect(round.map(({ documentTitle }) => documentTitle)).toEqual(Array(5).fill('History'));
});

describe('deleting', () => {
  test('a question removes it from review', async () => {
    const { store, missed, dueCountAt } = await afterOneQuiz();

    await store.dispatch(deleteQuestion(missed));

    expect(dueCountAt(NEXT_MONTH)).toBe(4);
  });

  test('a quiz removes its questions from review', async () => {
    const { store, missed, dueCountAt } = await afterOneQuiz();

    await store.dispatch(deleteQuiz(missed));

    expect(dueCountAt(NEXT_MONTH)).toBe(0);
  });

  test('a document removes its questions from review', async () => {
    const { store, documentId, dueCountAt } = await afterOneQuiz();

    await store.dispatch(deleteDocument(documentId));

    expect(dueCountAt(NEXT_MONTH)).toBe(0);
  });
});

describe('an exam', () => {
  test('tomorrow brings up every question today, answered or not', async () => {
    const { phone, store, documentId, addQuiz, dueCountAt } = await afterOneQuiz();
    await addQuiz();
    phone.now = AN_HOUR_LATER;

    await store.dispatch(setExamDay(documentId, '2027-03-02'));

    expect(dueCountAt(AN_HOUR_LATER)).toBe(10);
  });

  test('that is over does not bring up a quiz made since', async () => {
    const { phone, store, documentId, addQuiz, dueCountAt } = await afterOneQuiz();
    await store.dispatch(setExamDay(documentId, '2027-03-10'));
    phone.now = NEXT_MONTH;

    await addQuiz();

    expect(dueCountAt(NEXT_MONTH)).toBe(5);
  });

  test('cannot be set in the past', async () => {
    const { store, documentId } = await afterOneQuiz();

    await expect(store.dispatch(setExamDay(documentId, '2027-02-28'))).rejects.toThrow(
      'That day has already passed.',
    );
  });
});

describe('progress', () => {
  test('counts the known questions', async () => {
    const { saved } = await afterOneQuiz();

    expect(progressOf(await saved())).toMatchObject({ questionCount: 5, knownCount: 4 });
  });

  test('names the page of a missed question', async () => {
    const { saved } = await afterOneQuiz();

    expect(progressOf(await saved()).missedPages).toMatchObject([{ number: 1, missedCount: 1 }]);
  });

  test('names no page that has been deleted', async () => {
    const { store, documentId, pages, saved } = await afterOneQuiz();

    await store.dispatch(deletePage(documentId, pages[0].id));

    expect(progressOf(await saved()).missedPages).toEqual([]);
  });
});
