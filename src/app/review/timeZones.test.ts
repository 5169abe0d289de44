import { runInThisContext } from 'node:vm';

import { rightAnswer, startStudying } from '../../../test/helpers/studying';
import { recordAnswer } from '../study/quizzes';
import { gatherRound, selectDueCount } from './dueQuestions';
import { setExamDay, timeUntilExam } from './exam';

// Jest hands tests a copy of `process.env`, and only the real one moves the time zone.
const { env } = runInThisContext('process');
const HOME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
afterEach(() => {
  env.TZ = HOME_ZONE;
});

describe.each([
  ['Pacific/Honolulu', 'Pacific/Auckland'],
  ['Pacific/Auckland', 'Pacific/Honolulu'],
])('after a flight from %s to %s', (origin, destination) => {
  /** Five questions are known by heart for an exam on 10 March. Then the phone changes its time zone. */
  async function studyThenFly() {
    env.TZ = origin;
    const study = await startStudying();
    const questions = await study.addQuiz();
    for (const month of [0, 1, 2]) {
      study.phone.now = new Date(2027, month, 1, 12);
      for (const question of questions) await study.store.dispatch(recordAnswer(rightAnswer(question)));
    }
    await study.store.dispatch(setExamDay(study.documentId, '2027-03-10'));

    env.TZ = destination;
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(destination);
    return study;
  }

  test('every question is counted and asked before the exam', async () => {
    const { phone, store } = await studyThenFly();

    phone.now = new Date(2027, 2, 9, 8);

    expect(selectDueCount(store.getState(), phone.now)).toBe(5);
    expect(await store.dispatch(gatherRound())).toHaveLength(5);
  });

  test('the exam stays on its day', async () => {
    const { exam } = await (await studyThenFly()).saved();

    expect(exam && timeUntilExam(exam, new Date(2027, 2, 9, 23))).toBe('Tomorrow');
  });
});
