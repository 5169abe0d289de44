import type { ReactElement } from 'react';

import Drill from '../../components/quiz/Drill';
import type { RouteProps } from '../../navigation/routes';
import QuizGate from './components/QuizGate';
import ScoredRound from './components/ScoredRound';

export default function QuizPracticeScreen({ route }: RouteProps<'QuizPractice'>): ReactElement {
  const { questionIds, ...address } = route.params;
  return (
    <QuizGate {...address}>
      {(questions, { attempts }) =>
        questionIds ? (
          <Drill
            title="Missed questions"
            questions={questions.filter(({ id }) => questionIds.includes(id))}
          />
        ) : (
          <ScoredRound {...address} questions={questions} isRetake={attempts.length > 0} />
        )
      }
    </QuizGate>
  );
}
