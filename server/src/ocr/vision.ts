import { LOW_OCR_CONFIDENCE, REQUEST_TIMEOUT_MS, UNREADABLE_MARK, type OcrReply } from '@dogear/contract';
import type { FastifyBaseLogger } from 'fastify';

import { Refusal } from '../refusal';

export type Transcribe = (jpeg: Buffer, signal: AbortSignal) => Promise<string>;

interface VisionRequest {
  transcribe: Transcribe;
  signal: AbortSignal;
  startedAt: number;
  log: FastifyBaseLogger;
}

/** Leaves time to send our own reading before the app gives up. */
const DEADLINE_MS = REQUEST_TIMEOUT_MS - 8000;

/** The model's transcript of a page that we read badly. If the model fails, our reading stands, still flagged. */
export async function askVisionModel(
  reading: OcrReply,
  jpeg: Uint8Array,
  { transcribe, signal, startedAt, log }: VisionRequest,
): Promise<OcrReply> {
  const deadline = AbortSignal.timeout(Math.max(0, startedAt + DEADLINE_MS - Date.now()));
  try {
    const text = await transcribe(Buffer.from(jpeg), AbortSignal.any([signal, deadline]));
    const confidence = text.includes(UNREADABLE_MARK) ? reading.confidence : LOW_OCR_CONFIDENCE;
    // A model gives no positions, and our own lines hold the words that it has just replaced.
    return { ...reading, text, confidence, lines: [] };
  } catch (error) {
    signal.throwIfAborted();
    const cause = error instanceof Refusal ? (error.details.note ?? error.message) : 'no answer';
    log.warn(`The vision model did not transcribe a page: ${cause}`);
    return reading;
  }
}
