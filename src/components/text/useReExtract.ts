import { useAppDispatch } from '../../app/core/hooks';
import type { Document, Page } from '../../app/documents/records';
import { extractPages } from '../../app/text/extractText';
import { hasOwnWork } from '../../app/text/textRecords';
import { countOf } from '../../lib/amounts';
import { useConfirm } from '../common/hooks/useConfirm';

type ReExtract = (pages: Page[], options?: { forceOcr: boolean }) => Promise<void>;

/** Reads pages again, after asking if that would replace edited or improved text. */
export function useReExtract(document: Document): ReExtract {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return async (pages, options) => {
    const workedCount = pages.filter(({ id }) => hasOwnWork(document.texts[id])).length;
    const where = pages.length === 1 ? 'this page' : countOf(workedCount, 'page');
    const question = {
      title: 'Replace your text?',
      message: `The edits and improvements on ${where} will be replaced by a new reading.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    };
    if (workedCount > 0 && !(await confirm(question))) return;
    await dispatch(extractPages(document, pages, options));
  };
}
