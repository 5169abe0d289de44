import { availableParallelism } from 'node:os';

import { MAX_PDF_BYTES } from '@dogear/contract';

export interface OcrLimits {
  /** Pages that are read at once, each in a process of its own. */
  workers: number;
  /** Requests that may wait for a worker, or for their upload to end. */
  queueLength: number;
  /** Of all the requests in progress together. */
  bytesInProgress: number;
  fileBytes: number;
  pixels: number;
  /** For a worker to become free. */
  waitMs: number;
  pageMs: number;
}

const MEGABYTE = 1024 * 1024;
const workers = Math.min(availableParallelism(), 4);

export const DEFAULT_OCR_LIMITS: OcrLimits = {
  workers,
  queueLength: 5 * workers,
  bytesInProgress: 256 * MEGABYTE,
  // A page that the app cuts out of a PDF can be a little larger than the file was.
  fileBytes: MAX_PDF_BYTES + MEGABYTE,
  pixels: 64_000_000,
  // Together, less than the app waits for an answer.
  waitMs: 15_000,
  pageMs: 40_000,
};
