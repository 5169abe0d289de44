import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactElement } from 'react';

import { MAX_ROUND_QUESTIONS } from '../../app/review/dueQuestions';
import { useDueCount } from '../../app/review/useDueCount';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import Loading from '../../components/common/Loading';
import Screen from '../../components/common/Screen';
import Drill from '../../components/quiz/Drill';
import type { RouteProps } from '../../navigation/routes';
import { useDueRound } from './hooks/useDueRound';

export default function ReviewScreen({ navigation }: RouteProps<'Review'>): ReactElement {
  const [round, gatherAgain] = useDueRound();
  const dueCount = useDueCount();

  if (round.status === 'ready' && round.questions.length > 0) {
    const nextRound = {
      label: `Review ${Math.min(dueCount, MAX_ROUND_QUESTIONS)} more`,
      onPress: gatherAgain,
    };
    return (
      <Drill title="Review" questions={round.questions} nextRound={dueCount > 0 ? nextRound : undefined} />
    );
  }

  return (
    <Screen title="Review">
      {round.status === 'loading' && <Loading label="Gathering your questions…" />}
      {round.status === 'failed' && (
        <ErrorState title="Couldn’t start the review" message={round.reason} onRetry={gatherAgain} />
      )}
      {round.status === 'ready' && (
        <EmptyState
          icon={CircleCheckBig}
          title="Nothing to review"
          message="Questions that you answer in a quiz come back here when they are due."
        >
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
