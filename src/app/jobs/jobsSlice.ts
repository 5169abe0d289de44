import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const jobSchema = z.object({
  id: z.string(),
  documentId: z.string(),
  kind: z.enum(['ocr', 'improve', 'summary', 'translate', 'quiz']),
  /** A job is queued while the service has asked it to wait. */
  status: z.enum(['queued', 'running', 'done', 'failed', 'cancelled']),
  startedAt: z.string(),
  error: z.string().nullable(),
  /** What the user asked for, so that Retry can ask again. Its shape depends on the kind. */
  input: z.unknown(),
  /** Steps are pages or chunks. */
  finishedSteps: z.number(),
  totalSteps: z.number(),
});
export type Job = z.infer<typeof jobSchema>;
export type JobKind = Job['kind'];

export function isActive(job: Job | undefined): boolean {
  return job?.status === 'queued' || job?.status === 'running';
}

/** The latest job of each kind for each document. */
export const jobsSlice = createSlice({
  name: 'jobs',
  initialState: [] as Job[],
  reducers: {
    jobAdded: (jobs, { payload: added }: PayloadAction<Job>) => [
      ...jobs.filter((job) => job.documentId !== added.documentId || job.kind !== added.kind),
      added,
    ],
    /** A job that has ended stays as it ended, whatever its last requests still report. */
    jobChanged(jobs, { payload: change }: PayloadAction<Partial<Job> & { id: string }>) {
      const job = jobs.find(({ id }) => id === change.id);
      if (job && isActive(job)) Object.assign(job, change);
    },
    jobRemoved: (jobs, { payload: id }: PayloadAction<string>) => jobs.filter((job) => job.id !== id),
  },
  selectors: {
    selectJob: (jobs, documentId: string, kind: JobKind) =>
      jobs.find((job) => job.documentId === documentId && job.kind === kind),
  },
});

export const { jobAdded, jobChanged, jobRemoved } = jobsSlice.actions;
export const { selectJob } = jobsSlice.selectors;
