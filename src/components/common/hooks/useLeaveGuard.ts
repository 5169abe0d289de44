import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

import type { Question } from '../ConfirmDialog';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';

type LeaveGuardOptions = Partial<Question> & { onDiscard?: () => Promise<unknown> };

/** Leaves without the question, for when the work has just been saved. By default it goes back. */
type Leave = (navigate?: () => void) => void;

export const DISCARD_QUESTION: Question = {
  title: 'Discard changes?',
  message: 'Your changes haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before unsaved work is left behind, whether by a button, Android's back button or a swipe. */
export function useLeaveGuard(
  hasUnsavedWork: boolean,
  { onDiscard, ...wording }: LeaveGuardOptions = {},
): Leave {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  const askThenLeave = useAction(async (departure: NavigationAction) => {
    if (!(await confirm({ ...DISCARD_QUESTION, ...wording }))) return;
    await onDiscard?.();
    navigation.dispatch(departure);
  });

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else void askThenLeave.run(data.action);
  });

  return (navigate = navigation.goBack) => {
    isSaved.current = true;
    navigate();
  };
}
