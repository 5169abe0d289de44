import { shuffleOptions } from '@dogear/contract';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useState, type ReactElement } from 'react';

import type { AskedQuestion } from '../../app/study/askedQuestions';
import { countMissed, startRound } from '../../app/study/round';
import { useAppNavigation } from '../../navigation/routes';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import RoundView from './RoundView';
import { useRound } from './useRound';

type DrillProps = {
  title: string;
  questions: AskedQuestion[];
  /** Offered at the end, when there is more to do. */
  nextRound?: { label: string; onPress: () => void };
};

/** A round without a score, in which missed questions come back until they are answered rightly. */
export default function Drill({ title, questions, nextRound }: DrillProps): ReactElement {
  const navigation = useAppNavigation();
  const live = useRound(() => startRound(questions.map(shuffleOptions), { repeatsMissed: true }));
  const [isFinished, setIsFinished] = useState(false);

  if (!isFinished) {
    const finishButton = <Button label="Finish" onPress={() => setIsFinished(true)} />;
    return <RoundView {...live} title={title} finishButton={finishButton} />;
  }

  const rightAtOnce = questions.length - countMissed(live.round);
  const footer = (
    <>
      {nextRound && <Button {...nextRound} />}
      <Button label="Done" variant={nextRound ? 'secondary' : 'primary'} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <EmptyState
        icon={CircleCheckBig}
        title={`${rightAtOnce} of ${questions.length} right first time`}
        message="The Library will show you when these questions are due again."
      />
    </Screen>
  );
}
