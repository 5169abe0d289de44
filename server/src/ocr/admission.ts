import type { onRequestAsyncHookHandler } from 'fastify';

import { Refusal } from '../refusal';
import type { OcrLimits } from './limits';
import { fileTooLarge, maxBodyBytes } from './upload';
import { serverBusy, type WorkerPool } from './workerPool';

/** Refuses a request before its body is read, so that a crowd costs no memory. */
export function admitWithinLimits(limits: OcrLimits, pool: WorkerPool): onRequestAsyncHookHandler {
  let freePlaces = limits.workers + limits.queueLength;
  let freeBytes = limits.bytesInProgress;

  return async (request, reply) => {
    // It has hung up already, so nothing would give its place back.
    if (reply.raw.destroyed) throw new Refusal(400, 'The connection was closed.');

    const bytes = Number(request.headers['content-length'] ?? 0);
    if (bytes > maxBodyBytes(limits)) throw fileTooLarge();
    if (freePlaces === 0 || bytes > freeBytes || pool.isBehind()) throw serverBusy();

    freePlaces -= 1;
    freeBytes -= bytes;
    reply.raw.once('close', () => {
      freePlaces += 1;
      freeBytes += bytes;
    });
  };
}
