import type { Files } from '../../device/files';
import { formatBytes } from '../../lib/amounts';
import { ExplainedError } from '../../lib/errors';
import { wait } from '../../lib/wait';

/** For records, and so that the app can still save afterwards. */
const SPARE_BYTES = 20_000_000;
const REPORT_INTERVAL_MS = 150;

export type TransferProgress = { doneBytes: number; totalBytes: number };

export type TransferOptions = { signal: AbortSignal; onProgress: (progress: TransferProgress) => void };

/** Counts bytes that were copied. Rejects once the user has cancelled. */
export type CountBytes = (byteCount: number) => Promise<void>;

/** Begins a backup or a restore, or refuses one that would not fit. */
export async function beginTransfer(
  files: Files,
  totalBytes: number,
  { signal, onProgress }: TransferOptions,
): Promise<CountBytes> {
  const missingBytes = totalBytes + SPARE_BYTES - (await files.freeBytes());
  if (missingBytes > 0) {
    throw new ExplainedError(
      `The backup doesn’t fit on this phone. Free ${formatBytes(missingBytes)}, then try again.`,
    );
  }

  let doneBytes = 0;
  let reportedAt = 0;
  return async (byteCount) => {
    doneBytes = Math.min(doneBytes + byteCount, totalBytes);
    if (!signal.aborted && Date.now() - reportedAt < REPORT_INTERVAL_MS) return;
    onProgress({ doneBytes, totalBytes });
    // The phone reads and writes on the JavaScript thread, so only a timer lets a frame or a tap through.
    await wait(0, signal);
    reportedAt = Date.now();
  };
}
