import { useAppDispatch } from '../../../app/core/hooks';
import type { Document, Page } from '../../../app/documents/records';
import { improvePages } from '../../../app/text/improveText';
import { useToast } from '../../../components/common/hooks/useToast';

/** Improves pages, and says so when that changes nothing, since the screen would not show it. */
export function useImprove(document: Document): (pages: Page[]) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return async (pages) => {
    const { hasFoundNothing } = await dispatch(improvePages(document, pages));
    if (hasFoundNothing) showToast('The AI found nothing to mend');
  };
}
