import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppDispatch } from '../../app/core/hooks';
import { useServices } from '../../app/core/services';
import { recordAnswer } from '../../app/study/quizzes';
import { answerTurn, isRight, nextTurn, type Answer, type Round } from '../../app/study/round';
import { explain } from '../../lib/errors';
import { useToast } from '../common/hooks/useToast';

export type LiveRound = { round: Round; onChoose: (index: number) => void; onNext: () => void };

/** Plays a round. Each answer is scheduled for review at once, so leaving half-way loses none. */
export function useRound(start: () => Round): LiveRound {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const showToast = useToast();
  const [round, setRound] = useState(start);

  function handleChoose(index: number): void {
    const answered = answerTurn(round, index);
    const answer = answered.answers[round.position];
    setRound(answered);
    system.vibrate();
    AccessibilityInfo.announceForAccessibility(spokenVerdict(answer));
    dispatch(recordAnswer(answer)).catch((error: unknown) =>
      showToast(explain(error, 'Couldn’t save that answer.'), 'error'),
    );
  }

  return { round, onChoose: handleChoose, onNext: () => setRound(nextTurn) };
}

function spokenVerdict(answer: Answer): string {
  const { options, answerIndex } = answer.question;
  return isRight(answer) ? 'Correct' : `Incorrect. The answer is: ${options[answerIndex]}`;
}
