import type { ReactElement } from 'react';

import { questionsToAsk, type AskedQuestion } from '../../../app/study/askedQuestions';
import type { Quiz } from '../../../app/study/studyRecords';
import DocumentGate from '../../../components/documents/DocumentGate';
import DeletedQuiz from './DeletedQuiz';

type QuizGateProps = {
  documentId: string;
  quizId: string;
  children: (questions: AskedQuestion[], quiz: Quiz) => ReactElement;
};

/** Shows a quiz's screen once its document is open. */
export default function QuizGate({ documentId, quizId, children }: QuizGateProps): ReactElement {
  return (
    <DocumentGate documentId={documentId}>
      {(document) => {
        const quiz = document.quizzes.find(({ id }) => id === quizId);
        return quiz ? children(questionsToAsk(document, quiz), quiz) : <DeletedQuiz />;
      }}
    </DocumentGate>
  );
}
