import sharp from 'sharp';
import workerpool from 'workerpool';

import { Refusal } from '../refusal';
import { readPage, type PageJob } from './readPage';
import type { WorkerAnswer } from './workerPool';

async function read(job: PageJob): Promise<WorkerAnswer> {
  try {
    return await readPage(job);
  } catch (error) {
    if (error instanceof Refusal) return { status: error.status, reason: error.message };
    throw error;
  }
}

// The pool has a worker for each core, and no picture is sent twice.
sharp.concurrency(1);
sharp.cache(false);

workerpool.worker({ read });
