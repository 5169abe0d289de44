import { useState } from 'react';

import type { TransferOptions, TransferProgress } from '../../../app/backup/transfer';
import { useServices } from '../../../app/core/services';
import { useAction } from '../../../components/common/hooks/useAction';
import { useConfirm } from '../../../components/common/hooks/useConfirm';
import type { ProgressProps } from '../../../components/common/ProgressRow';
import type { Report } from '../../../components/imports/importReport';
import { explain } from '../../../lib/errors';

const BYTES_PER_MEGABYTE = 1_000_000;

type TransferPlan = {
  busyTitle: string;
  failureTitle: string;
  /** Resolves with what the user should be told, if anything. */
  work: (options: TransferOptions) => Promise<Report | null>;
};

export type Transfer = {
  start: () => Promise<void>;
  /** For `ProgressDialog`, while the transfer runs. */
  status: ProgressProps | null;
};

/** Takes the user through a backup or a restore: its progress, Cancel, and how it ended. */
export function useTransfer({ busyTitle, failureTitle, work }: TransferPlan): Transfer {
  const { system } = useServices();
  const confirm = useConfirm();
  const [status, setStatus] = useState<ProgressProps | null>(null);

  function showProgress({ doneBytes, totalBytes }: TransferProgress, controller: AbortController): void {
    const done = Math.floor(doneBytes / BYTES_PER_MEGABYTE);
    const total = Math.ceil(totalBytes / BYTES_PER_MEGABYTE);
    setStatus({
      title: busyTitle,
      message: 'Keep Dogear open.',
      progress: { done, total, unit: 'MB' },
      onCancel: () => controller.abort(),
    });
  }

  async function transfer(): Promise<Report | null> {
    const controller = new AbortController();
    const allowSleep = system.keepAwake();
    setStatus({ title: busyTitle });
    try {
      return await work({
        signal: controller.signal,
        onProgress: (bytes) => showProgress(bytes, controller),
      });
    } catch (error) {
      return controller.signal.aborted ? null : { title: failureTitle, message: explain(error) };
    } finally {
      allowSleep();
      setStatus(null);
    }
  }

  const { run: start } = useAction(async () => {
    const report = await transfer();
    if (report) await confirm({ ...report, confirmLabel: 'OK', cancelLabel: null });
  });

  return { start, status };
}
