import { useRef, useState } from 'react';

import { explain } from '../../../lib/errors';
import { useToast } from './useToast';

export type Action<Args extends unknown[] = []> = { run: (...args: Args) => Promise<void>; isBusy: boolean };

/**
 * Runs what the user asked for and tells them if it fails. A second tap while it runs does nothing.
 * `failureMessage` is for a failure that does not explain itself.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): Action<Args> {
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can both arrive before the render that would disable the control.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      showToast(explain(error, failureMessage), 'error');
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
