import { shuffleOptions } from '@dogear/contract';
import type { ReactElement } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import type { AskedQuestion } from '../../../app/study/askedQuestions';
import { saveAttempt } from '../../../app/study/quizzes';
import { startRound } from '../../../app/study/round';
import Button from '../../../components/common/Button';
import { useAction } from '../../../components/common/hooks/useAction';
import { useLeaveGuard } from '../../../components/common/hooks/useLeaveGuard';
import RoundView from '../../../components/quiz/RoundView';
import { useRound } from '../../../components/quiz/useRound';
import { useAppNavigation } from '../../../navigation/routes';

type ScoredRoundProps = { documentId: string; quizId: string; questions: AskedQuestion[]; isRetake: boolean };

const LEAVE_QUESTION = {
  title: 'Leave the quiz?',
  message: 'This attempt won’t get a score.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep going',
};

/** One attempt at a quiz. */
export default function ScoredRound({ questions, isRetake, ...address }: ScoredRoundProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  // A retake moves the options, so that it tests the answers and not the memory of their places.
  const live = useRound(() =>
    startRound(isRetake ? questions.map(shuffleOptions) : questions, { repeatsMissed: false }),
  );
  const leave = useLeaveGuard(live.round.answers.length > 0, LEAVE_QUESTION);

  const finish = useAction(async () => {
    const attemptId = await dispatch(saveAttempt(address, live.round.answers));
    leave(() => navigation.replace('QuizResult', { ...address, attemptId }));
  }, 'Couldn’t save your score.');

  return (
    <RoundView
      {...live}
      title="Quiz"
      finishButton={<Button label="See score" isBusy={finish.isBusy} onPress={finish.run} />}
    />
  );
}
