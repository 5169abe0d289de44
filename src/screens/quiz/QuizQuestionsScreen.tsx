import type { ReactElement } from 'react';

import Screen from '../../components/common/Screen';
import type { RouteProps } from '../../navigation/routes';
import DeletedQuiz from './components/DeletedQuiz';
import QuestionActions from './components/QuestionActions';
import QuestionCard from './components/QuestionCard';
import QuizGate from './components/QuizGate';
import { quizTitle } from './logic/quizLabels';

export default function QuizQuestionsScreen({ route }: RouteProps<'QuizQuestions'>): ReactElement {
  return (
    <QuizGate {...route.params}>
      {(questions, quiz) => {
        if (questions.length === 0) return <DeletedQuiz />;
        return (
          <Screen title="Questions" subtitle={quizTitle(quiz)}>
            {questions.map((question, index) => (
              <QuestionCard
                key={question.id}
                number={index + 1}
                question={question}
                actions={<QuestionActions number={index + 1} question={question} />}
              />
            ))}
          </Screen>
        );
      }}
    </QuizGate>
  );
}
