import { act, fireEvent, screen } from '@testing-library/react-native';

import { correctQuestion, recordAnswer } from '../../src/app/study/quizzes';
import { openApp, tap } from '../helpers/openApp';
import { longPages, wrongAnswer } from '../helpers/studying';
import { openTab, startWithNotes } from '../helpers/studyScreens';

async function openSavedQuiz() {
  const study = await startWithNotes();
  await study.addQuiz();
  await openTab(study.phone, 'Quiz');
  return study;
}

async function takeQuiz(answers: string[]) {
  await tap('Start quiz');
  for (const answer of answers) {
    await tap(answer);
    await tap(/^(Next|See score)$/);
  }
}

describe('Quiz', () => {
  test('check 10: a 5-question quiz ends with a score out of 5, which joins the history', async () => {
    const { phone } = await startWithNotes();
    await openTab(phone, 'Quiz');
    await tap('5', 'radio');
    await tap('Multiple choice', 'radio');
    await tap('Generate');

    await takeQuiz(['Yes', 'No', 'Yes', 'Yes', 'Yes']);

    expect(await screen.findByText('4 out of 5 correct')).toBeVisible();
    await tap('Back');
    expect(await screen.findByRole('button', { name: '4 out of 5' })).toHaveAccessibilityValue({
      text: '80%',
    });
  });

  test('offline, a wrong answer still gets the right one, the quote and its page', async () => {
    const { phone } = await openSavedQuiz();
    await act(() => phone.setOnline(false));

    await tap('Start quiz');
    await tap('No');

    expect(screen.getByLabelText('Incorrect: No')).toBeVisible();
    expect(screen.getByLabelText('Correct answer: Yes')).toBeVisible();
    expect(screen.getByText('The Calvin cycle uses carbon dioxide')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open page 2' })).toBeVisible();
  });

  test('"Practise missed questions" asks only those', async () => {
    await openSavedQuiz();
    await takeQuiz(['Yes', 'No', 'Yes', 'Yes', 'Yes']);

    await tap('Practise missed questions');

    expect(await screen.findByText('1 left')).toBeVisible();
    expect(screen.getByText('Question 2?')).toBeVisible();
  });

  test('a teacher corrects a question’s answer', async () => {
    await openSavedQuiz();
    await tap('Questions');

    await tap('Edit question 1');
    await fireEvent.changeText(screen.getByLabelText('Answer C'), 'Only by day');
    await tap('Answer C is correct', 'radio');
    await tap('Save');

    expect(await screen.findByLabelText('Correct answer: Only by day')).toBeVisible();
  });

  test('a quiz on text that has changed is marked outdated, and can still be taken', async () => {
    const { phone, addQuiz, rewriteFirstPage } = await startWithNotes();
    await addQuiz();
    await rewriteFirstPage('Something else entirely.');

    await openTab(phone, 'Quiz');

    expect(await screen.findByText('Outdated')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start quiz' })).toBeEnabled();
  });

  test('a long document says how much of it the quiz uses', async () => {
    const { phone } = await startWithNotes(longPages(7));

    await openTab(phone, 'Quiz');

    expect(screen.getByText(/first 12,000 characters.*pages 1–6/)).toBeVisible();
  });

  test('an Arabic question that opens with a French term runs right to left', async () => {
    const prompt = 'Photosynthèse هي عملية تحدث في الأوراق';
    const { phone, store, addQuiz } = await startWithNotes();
    const [question] = await addQuiz();
    await store.dispatch(correctQuestion(question, { ...question, prompt }));
    await openTab(phone, 'Quiz');

    await tap('Start quiz');

    expect(await screen.findByText(prompt, { exact: false })).toHaveStyle({ writingDirection: 'rtl' });
    expect(screen.getByRole('button', { name: 'Yes' })).toHaveStyle({ direction: 'rtl' });
  });
});

describe('Review', () => {
  test('the Library’s card starts a round, in which a missed question comes back', async () => {
    const { phone, store, addQuiz } = await startWithNotes();
    const [question] = await addQuiz();
    phone.now = new Date(2027, 2, 1, 12);
    await store.dispatch(recordAnswer(wrongAnswer(question)));
    phone.now = new Date(2027, 2, 1, 13);
    await openApp(phone);

    await tap(/1 question to review/);
    for (const name of ['No', 'Next', 'Yes', 'Finish']) await tap(name);

    expect(screen.getByText('0 of 1 right first time')).toBeVisible();
  });

  test('an exam tomorrow puts every question in today’s review', async () => {
    const { phone, addQuiz } = await startWithNotes();
    await addQuiz();
    phone.now = new Date(2027, 2, 1, 12);
    phone.overrides.datePicker = { kind: 'dialog', ask: async () => new Date(2027, 2, 2) };
    await openTab(phone, 'Quiz');

    await tap('Exam date');
    await screen.findByText('Tomorrow · 2 Mar 2027');
    await tap('Back');

    expect(await screen.findByText('5 questions to review')).toBeVisible();
  });
});
