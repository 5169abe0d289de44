import { useState } from 'react';
import { z } from 'zod';

import { useAppDispatch } from '../../../app/core/hooks';
import type { AskedQuestion } from '../../../app/study/askedQuestions';
import { correctionSchema, type Correction } from '../../../app/study/correction';
import { correctQuestion } from '../../../app/study/quizzes';
import { useAction, type Action } from '../../../components/common/hooks/useAction';
import { useConfirm } from '../../../components/common/hooks/useConfirm';
import { DISCARD_QUESTION } from '../../../components/common/hooks/useLeaveGuard';

type CorrectionForm = {
  draft: Correction;
  /** Null while the draft can be saved. */
  problems: { [Field in keyof Correction]?: string[] } | null;
  change: (change: Partial<Correction>) => void;
  save: Action;
  cancel: Action;
};

export function useCorrection(question: AskedQuestion, onClose: () => void): CorrectionForm {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [changes, setChanges] = useState<Partial<Correction> | null>(null);
  const draft = { ...question, ...changes };
  const { error } = correctionSchema.safeParse(draft);

  const save = useAction(async () => {
    if (changes) await dispatch(correctQuestion(question, draft));
    onClose();
  }, 'Couldn’t save the question.');

  const cancel = useAction(async () => {
    if (!changes || (await confirm(DISCARD_QUESTION))) onClose();
  });

  return {
    draft,
    problems: error ? z.flattenError(error).fieldErrors : null,
    change: (change) => setChanges((earlier) => ({ ...earlier, ...change })),
    save,
    cancel,
  };
}
