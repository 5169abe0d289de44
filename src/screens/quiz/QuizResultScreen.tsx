import type { ReactElement } from 'react';

import type { RouteProps } from '../../navigation/routes';
import AttemptResult from './components/AttemptResult';
import DeletedQuiz from './components/DeletedQuiz';
import QuizGate from './components/QuizGate';

export default function QuizResultScreen({ route }: RouteProps<'QuizResult'>): ReactElement {
  const { documentId, quizId, attemptId } = route.params;
  return (
    <QuizGate documentId={documentId} quizId={quizId}>
      {(questions, { attempts }) => {
        const attempt = attempts.find(({ id }) => id === attemptId);
        if (!attempt) return <DeletedQuiz />;
        return <AttemptResult documentId={documentId} attempt={attempt} questions={questions} />;
      }}
    </QuizGate>
  );
}
