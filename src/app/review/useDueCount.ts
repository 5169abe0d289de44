import { useAppSelector } from '../core/hooks';
import { selectDueCount } from './dueQuestions';
import { useNow } from './useNow';

/** How many questions are due across the library. */
export function useDueCount(): number {
  const now = useNow();
  return useAppSelector((state) => selectDueCount(state, now));
}
