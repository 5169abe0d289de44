import { ConfirmContext, type Confirm } from '../InterfaceHost';
import { useProvided } from './useProvided';

/** Asks the user a question in a dialog, and resolves to whether they agreed. */
export function useConfirm(): Confirm {
  return useProvided(ConfirmContext);
}
