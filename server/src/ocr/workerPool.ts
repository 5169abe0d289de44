import path from 'node:path';

import workerpool from 'workerpool';

import { Refusal } from '../refusal';
import type { OcrLimits } from './limits';
import type { PageJob, PageResult } from './readPage';

/** An error loses its class on the way between processes, so a refusal travels as a value. */
export type WorkerAnswer = PageResult | { status: number; reason: string };

interface WorkerPool {
  read(job: PageJob, signal: AbortSignal): Promise<PageResult>;
  close(): Promise<void>;
}

/** Workers are processes, so that one can be killed in mid-page, and a crash in a decoder costs only that page. */
export function createWorkerPool(limits: OcrLimits, startsWarm: boolean): WorkerPool {
  const pool = workerpool.pool(path.join(__dirname, 'worker.ts'), {
    workerType: 'process',
    minWorkers: startsWarm ? 1 : 0,
    maxWorkers: limits.workers,
    forkOpts: { execArgv: ['--require', require.resolve('tsx/cjs')], serialization: 'advanced' },
  });

  async function run(job: PageJob, signal: AbortSignal): Promise<WorkerAnswer> {
    signal.throwIfAborted();
    const task = pool.exec('read', [job]).timeout(limits.pageMs);
    signal.addEventListener('abort', () => void task.cancel());
    try {
      return await task;
    } catch (error) {
      if (!(error instanceof workerpool.Promise.TimeoutError)) throw error;
      throw new Refusal(422, 'That page took too long to read.');
    }
  }

  return {
    async read(job, signal) {
      const answer = await run(job, signal);
      if ('reason' in answer) throw new Refusal(answer.status, answer.reason);
      return answer;
    },
    async close() {
      await pool.terminate(true);
    },
  };
}
