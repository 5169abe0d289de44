import type { AppThunk } from '../core/store';
import { jobChanged } from './jobsSlice';
import { liveJobs } from './liveJobs';
import { noteActiveJobs } from './restoreJobs';

/** Ends an active job and stops its requests. What it has finished is kept. */
export function endJob(
  id: string,
  status: 'done' | 'failed' | 'cancelled',
  error: string | null = null,
): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(jobChanged({ id, status, error }));
    liveJobs.get(id)?.controller.abort();
    // Regenerate must ask afresh, so only an unfinished job hands its replies on.
    if (status === 'done') liveJobs.delete(id);
    return dispatch(noteActiveJobs());
  };
}
