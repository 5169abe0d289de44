import { z } from 'zod';

import type { AppThunk } from '../core/store';
import { isActive, jobAdded, jobSchema } from './jobsSlice';

const ACTIVE_JOBS_KEY = 'activeJobs';
const CUT_OFF = {
  status: 'failed',
  error: 'Dogear was closed before this finished.',
  finishedSteps: 0,
} as const;

/** Stores which jobs are active, so that the next launch knows which were cut off. */
export function noteActiveJobs(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { storage }) => {
    const jobs = getState().jobs.filter(isActive);
    try {
      if (jobs.length > 0) await storage.setItem(ACTIVE_JOBS_KEY, JSON.stringify(jobs));
      else await storage.removeItem(ACTIVE_JOBS_KEY);
    } catch {
      // The note holds none of the user's work. A full disk is reported when the job saves its result.
    }
  };
}

/** Shows the jobs that were active when the app last closed as failed, so that they can be retried. */
export function restoreJobs(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    try {
      const note = (await storage.getItem(ACTIVE_JOBS_KEY)) ?? '[]';
      for (const job of z.array(jobSchema).parse(JSON.parse(note))) {
        dispatch(jobAdded({ ...job, ...CUT_OFF }));
      }
    } catch {
      // An unreadable note must not keep the library from opening.
    }
  };
}
