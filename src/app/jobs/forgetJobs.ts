import type { AppThunk } from '../core/store';
import { endJob } from './endJob';
import { jobRemoved } from './jobsSlice';
import { liveJobs } from './liveJobs';

/** Cancels a job, if it is active, and drops all trace of it. */
export function forgetJob(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(endJob(id, 'cancelled'));
    dispatch(jobRemoved(id));
    liveJobs.delete(id);
  };
}

/** For a document that is being deleted. */
export function forgetJobs(documentId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const jobs = getState().jobs.filter((job) => job.documentId === documentId);
    await Promise.all(jobs.map(({ id }) => dispatch(forgetJob(id))));
  };
}
