import type { KeptReplies } from './jobRun';

type LiveJob = { controller: AbortController; keptReplies: KeptReplies };

/** The parts of a job that do not belong in the store, by job id, for as long as it runs or can be retried. */
export const liveJobs = new Map<string, LiveJob>();
