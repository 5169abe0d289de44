import { ExplainedError } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { changeDocument, type ChangeOptions } from '../documents/changeDocument';
import { memoryAfterAnswer } from '../review/schedule';
import { correctionSchema, type Correction } from './correction';
import { isRight, type Answer } from './round';
import type { Quiz, QuizQuestion } from './studyRecords';

type QuizAddress = { documentId: string; quizId: string };
type QuestionAddress = QuizAddress & { id: string };

/** Practice leaves the document's "last edited" date alone. */
const AS_PRACTICE: ChangeOptions = { isEdit: false };

/** Schedules the question's next review. */
export function recordAnswer(answer: Answer): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { system }) => {
    const remember = (quiz: Quiz): void => {
      const question = questionOf(quiz, answer.question.id);
      question.memory = memoryAfterAnswer(question.memory, isRight(answer), system.now());
    };
    await dispatch(changeQuiz(answer.question, remember, AS_PRACTICE));
  };
}

/** Adds a finished quiz to its history, and gives the attempt's id. */
export function saveAttempt(address: QuizAddress, answers: Answer[]): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { system }) => {
    const id = system.newId();
    const addAttempt = (quiz: Quiz): void => {
      quiz.attempts.push({
        id,
        quizId: quiz.id,
        questionIds: answers.map(({ question }) => question.id),
        // The options may have been shuffled for asking. An attempt refers to their saved order.
        answers: answers.map(({ question, chosenIndex }) =>
          questionOf(quiz, question.id).options.indexOf(question.options[chosenIndex]),
        ),
        score: answers.filter(isRight).length,
        total: answers.length,
        finishedAt: system.now().toISOString(),
      });
    };
    await dispatch(changeQuiz(address, addAttempt, AS_PRACTICE));
    return id;
  };
}

export function correctQuestion(address: QuestionAddress, correction: Correction): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { system }) => {
    const correct = (quiz: Quiz): void => {
      const question = questionOf(quiz, address.id);
      // Whoever learnt the old answer learnt a wrong one, so the question starts again as missed.
      if (question.memory && question.answerIndex !== correction.answerIndex) {
        question.memory = memoryAfterAnswer(null, false, system.now());
      }
      Object.assign(question, correctionSchema.parse(correction));
    };
    await dispatch(changeQuiz(address, correct));
  };
}

export function deleteQuestion(address: QuestionAddress): AppThunk<Promise<unknown>> {
  return changeQuiz(address, (quiz) => {
    quiz.questions = quiz.questions.filter(({ id }) => id !== address.id);
  });
}

export function deleteQuiz({ documentId, quizId }: QuizAddress): AppThunk<Promise<unknown>> {
  return changeDocument(documentId, (document) => {
    document.quizzes = document.quizzes.filter(({ id }) => id !== quizId);
  });
}

function changeQuiz(
  { documentId, quizId }: QuizAddress,
  recipe: (draft: Quiz) => void,
  options?: ChangeOptions,
): AppThunk<Promise<unknown>> {
  return changeDocument(
    documentId,
    ({ quizzes }) => {
      const quiz = quizzes.find(({ id }) => id === quizId);
      if (!quiz) throw new ExplainedError('This quiz has been deleted.');
      recipe(quiz);
    },
    options,
  );
}

function questionOf({ questions }: Quiz, questionId: string): QuizQuestion {
  const question = questions.find(({ id }) => id === questionId);
  if (!question) throw new ExplainedError('This question has been deleted.');
  return question;
}
