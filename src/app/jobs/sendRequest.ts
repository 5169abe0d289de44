import { REQUEST_TIMEOUT_MS } from '@dogear/contract';

import { AiFailure } from '../../api/aiFailure';
import { unlessAborted, wait } from '../../lib/wait';

type Send<Reply> = (signal: AbortSignal) => Promise<Reply>;

/** The server counts requests by the minute, so a wait of up to a minute always ends a rate limit. */
const MAX_TOTAL_WAIT_MS = 60_000;
const MIN_WAIT_MS = 1000;

/** Sends a request under the time limit, and again after each short `Retry-After`. */
export async function sendRequest<Reply>(
  send: Send<Reply>,
  signal: AbortSignal,
  onWaitingChange: (isWaiting: boolean) => void,
): Promise<Reply> {
  let totalWaitMs = 0;
  while (true) {
    try {
      return await sendOnce(send, signal);
    } catch (error) {
      if (!(error instanceof AiFailure) || error.retryAfterMs === null) throw error;
      const waitMs = Math.max(MIN_WAIT_MS, error.retryAfterMs);
      totalWaitMs += waitMs;
      if (totalWaitMs > MAX_TOTAL_WAIT_MS) throw error;
      onWaitingChange(true);
      await wait(waitMs, signal);
      onWaitingChange(false);
    }
  }
}

async function sendOnce<Reply>(send: Send<Reply>, signal: AbortSignal): Promise<Reply> {
  // A page may have been in preparation when the user cancelled. It must not leave the phone after that.
  if (signal.aborted) throw new Error('Aborted');

  const request = new AbortController();
  const abort = (): void => request.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abort);
  try {
    return await unlessAborted(send(request.signal), request.signal);
  } catch (error) {
    const hasTimedOut = request.signal.aborted && !signal.aborted;
    throw hasTimedOut ? new AiFailure('unreachable', 'The AI service took too long to answer.') : error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}
