import type { Document } from '../../../app/documents/records';
import { undoStraightening } from '../../../app/editing/pageChanges';
import { useConfirm } from '../../../components/common/hooks/useConfirm';
import { usePageBatch, type PageBatch } from '../../../components/documents/usePageBatch';
import { countOf } from '../../../lib/amounts';

export function useUndoStraightening({ id, pages }: Document): PageBatch & { isPossible: boolean } {
  const confirm = useConfirm();
  const undoing = usePageBatch((options) => undoStraightening(id, options));
  const straightenedCount = pages.filter((page) => page.kind === 'image' && page.edits.corners).length;

  async function askAndStart(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Undo straightening?',
      message: `${countOf(straightenedCount, 'page')} will show the whole photo again.`,
      confirmLabel: 'Undo',
    });
    if (isConfirmed) await undoing.start();
  }

  return { isPossible: straightenedCount > 0, start: askAndStart, work: undoing.work };
}
