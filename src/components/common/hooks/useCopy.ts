import { useServices } from '../../../app/core/services';
import { useAction } from './useAction';
import { useToast } from './useToast';

/** Puts a text on the clipboard, and says so. */
export function useCopy(): (text: string) => Promise<void> {
  const { system } = useServices();
  const showToast = useToast();
  const copy = useAction(async (text: string) => {
    await system.copyText(text);
    showToast('Copied');
  }, 'Couldn’t copy the text. It may be too long for the clipboard.');
  return copy.run;
}
