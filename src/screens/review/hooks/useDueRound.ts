import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import { gatherRound } from '../../../app/review/dueQuestions';
import type { AskedQuestion } from '../../../app/study/askedQuestions';
import { explain } from '../../../lib/errors';

type DueRound =
  | { status: 'loading' }
  | { status: 'failed'; reason: string }
  | { status: 'ready'; questions: AskedQuestion[] };

/** Gathers a round of due questions. The function that it returns gathers again. */
export function useDueRound(): [DueRound, () => void] {
  const dispatch = useAppDispatch();
  const [round, setRound] = useState<DueRound>({ status: 'loading' });
  const isLoading = round.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    dispatch(gatherRound()).then(
      (questions) => setRound({ status: 'ready', questions }),
      (error: unknown) => setRound({ status: 'failed', reason: explain(error) }),
    );
  }, [dispatch, isLoading]);

  return [round, () => setRound({ status: 'loading' })];
}
