import path from 'node:path';

import workerpool from 'workerpool';

import { Refusal } from '../refusal';
import type { OcrLimits } from './limits';
import type { PageJob, PageResult } from './readPage';

/** An error loses its class on the way between processes, so a refusal travels as a value. */
export type WorkerAnswer = PageResult | { status: number; reason: string };

export interface WorkerPool {
  read(job: PageJob, signal: AbortSignal): Promise<PageResult>;
  /** Whether the queue moves so slowly that another page would wait in vain. */
  isBehind(): boolean;
  close(): Promise<void>;
}

interface Ticket {
  takenAt: number;
  hasExpired: boolean;
}

export function serverBusy(): Refusal {
  return new Refusal(429, 'The server is busy, so try again in a moment.', { retryAfterSeconds: 2 });
}

/** Workers are processes, so that one can be killed in mid-page, and a crash in a decoder costs only that page. */
export function createWorkerPool(limits: OcrLimits, startsWarm: boolean): WorkerPool {
  const pool = workerpool.pool(path.join(__dirname, 'worker.ts'), {
    workerType: 'process',
    minWorkers: startsWarm ? 1 : 0,
    maxWorkers: limits.workers,
    forkOpts: { execArgv: ['--require', require.resolve('tsx/cjs')], serialization: 'advanced' },
  });

  // The pool serves in order, so the first tickets are being read and the rest wait.
  const tickets = new Set<Ticket>();
  const waiting = (): Ticket[] => [...tickets].slice(limits.workers);

  async function run(job: PageJob, signal: AbortSignal): Promise<WorkerAnswer> {
    signal.throwIfAborted();
    const task = pool.exec('read', [job]).timeout(limits.pageMs);
    signal.addEventListener('abort', () => void task.cancel());

    const ticket = { takenAt: Date.now(), hasExpired: false };
    tickets.add(ticket);
    const expiry = setTimeout(() => {
      ticket.hasExpired = waiting().includes(ticket);
      if (ticket.hasExpired) task.cancel();
    }, limits.waitMs);

    try {
      return await task;
    } catch (error) {
      if (error instanceof workerpool.Promise.TimeoutError)
        throw new Refusal(422, 'That page took too long to read.');
      throw ticket.hasExpired ? serverBusy() : error;
    } finally {
      clearTimeout(expiry);
      tickets.delete(ticket);
    }
  }

  return {
    async read(job, signal) {
      const answer = await run(job, signal);
      if ('reason' in answer) throw new Refusal(answer.status, answer.reason);
      return answer;
    },
    isBehind: () => waiting().some(({ takenAt }) => Date.now() - takenAt > limits.waitMs / 3),
    async close() {
      await pool.terminate(true);
    },
  };
}
