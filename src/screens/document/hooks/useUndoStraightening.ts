import { useState } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import type { Document } from '../../../app/documents/records';
import { undoStraightening } from '../../../app/editing/pageChanges';
import { useAction } from '../../../components/common/hooks/useAction';
import { useConfirm } from '../../../components/common/hooks/useConfirm';
import type { Progress } from '../../../components/common/ProgressBar';
import { countOf } from '../../../lib/amounts';

type Work = { progress: Progress; onCancel: () => void };

type UndoStraightening = { isPossible: boolean; start: () => void; work: Work | null };

export function useUndoStraightening({ id, pages }: Document): UndoStraightening {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [work, setWork] = useState<Work | null>(null);
  const straightenedCount = pages.filter((page) => page.kind === 'image' && page.edits.corners).length;

  const { run } = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Undo straightening?',
      message: `${countOf(straightenedCount, 'page')} will show the whole photo again.`,
      confirmLabel: 'Undo',
    });
    if (!isConfirmed) return;

    const controller = new AbortController();
    const onProgress = (progress: Progress): void =>
      setWork({ progress, onCancel: () => controller.abort() });
    await dispatch(undoStraightening(id, { signal: controller.signal, onProgress })).finally(() =>
      setWork(null),
    );
  }, 'Some pages couldn’t be changed.');

  return { isPossible: straightenedCount > 0, start: run, work };
}
