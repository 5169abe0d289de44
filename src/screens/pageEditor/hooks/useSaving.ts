import { useState } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import { applyLookToAllPages, savePageEdits } from '../../../app/editing/pageChanges';
import { useAction } from '../../../components/common/hooks/useAction';
import { useConfirm } from '../../../components/common/hooks/useConfirm';
import { useLeaveGuard } from '../../../components/common/hooks/useLeaveGuard';
import type { ProgressProps } from '../../../components/common/ProgressRow';
import { areSameEdits } from '../../../imaging/edits';
import { withoutBlankText } from '../logic/overlays';
import type { Editor } from './useEditor';

type Saving = {
  /** What to show while pages are being saved. */
  work: ProgressProps | null;
  save: () => void;
  applyToAllPages: () => void;
};

const APPLY_QUESTION = {
  title: 'Apply to all pages?',
  message: 'This page is saved, and every other image page gets its filter and brightness.',
  confirmLabel: 'Apply',
};

/** Saves and leaves. After a failure the editor stays open with its edits. */
export function useSaving(documentId: string, editor: Editor): Saving {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const edits = withoutBlankText(editor.edits);
  const leave = useLeaveGuard(!areSameEdits(edits, editor.page.edits));
  const [work, setWork] = useState<ProgressProps | null>(null);

  const saving = useAction(async (afterwards?: () => Promise<void>) => {
    setWork({ title: 'Saving page' });
    await dispatch(savePageEdits(documentId, editor.page.id, edits));
    await afterwards?.();
    leave();
  }, 'The page couldn’t be saved. Your edits are still here.');

  function copyLook(): Promise<void> {
    const controller = new AbortController();
    return dispatch(
      applyLookToAllPages(documentId, edits, {
        signal: controller.signal,
        onProgress: (progress) =>
          setWork({ title: 'Applying to all pages', progress, onCancel: () => controller.abort() }),
      }),
    );
  }

  async function askAndApply(): Promise<void> {
    if (await confirm(APPLY_QUESTION)) await saving.run(copyLook);
  }

  return {
    work: saving.isBusy ? work : null,
    save: () => void saving.run(),
    applyToAllPages: () => void askAndApply(),
  };
}
