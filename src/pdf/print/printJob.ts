import type { Device } from '../../device/device';
import type { Paper } from '../../lib/sheet';

export type PrintProgress = { unit: 'pages' | 'sections'; done: number; total: number };

/** What every step of one export works with. */
export type PrintJob = Pick<Device, 'files' | 'fontFiles' | 'printer'> & {
  paper: Paper;
  signal: AbortSignal;
  onProgress: (progress: PrintProgress) => void;
};

export function stopIfCancelled({ signal }: PrintJob): void {
  if (signal.aborted) throw new Error('The export was cancelled.');
}
