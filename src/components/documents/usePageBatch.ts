import { useState } from 'react';

import { useAppDispatch } from '../../app/core/hooks';
import type { AppThunk } from '../../app/core/store';
import type { BatchOptions } from '../../app/editing/editPages';
import { useAction } from '../common/hooks/useAction';
import type { Progress } from '../common/ProgressBar';

type Work = { progress: Progress; onCancel: () => void };

export type PageBatch = {
  start: () => Promise<void>;
  /** For a ProgressDialog, while pages are being changed. */
  work: Work | null;
};

/** Changes many pages, with a count and a way to cancel. */
export function usePageBatch(changePages: (options: BatchOptions) => AppThunk<Promise<void>>): PageBatch {
  const dispatch = useAppDispatch();
  const [work, setWork] = useState<Work | null>(null);

  const { run } = useAction(async () => {
    const controller = new AbortController();
    const onProgress = (progress: Progress): void =>
      setWork({ progress, onCancel: () => controller.abort() });
    await dispatch(changePages({ signal: controller.signal, onProgress })).finally(() => setWork(null));
  }, 'Some pages couldn’t be changed.');

  return { start: run, work };
}
