import { nanoid } from '@reduxjs/toolkit';
import type { ZodType } from 'zod';

import { AiFailure } from '../../api/aiFailure';
import { explain, ExplainedError } from '../../lib/errors';
import { unlessAborted } from '../../lib/wait';
import { selectIsOnline } from '../core/connectionSlice';
import type { AppThunk } from '../core/store';
import { endJob } from './endJob';
import { createJobRun, type JobRun, type KeptReplies } from './jobRun';
import { isActive, jobAdded, jobChanged, selectJob, type Job, type JobKind } from './jobsSlice';
import { liveJobs } from './liveJobs';
import { noteActiveJobs } from './restoreJobs';

export const NEEDS_CONNECTION = 'Needs connection';

type Work = (run: JobRun) => AppThunk<Promise<void>>;

type JobRecipe<Input> = {
  kind: JobKind;
  /** The input outlives a restart, so it is checked when it is read back. */
  inputSchema: ZodType<Input>;
  /** Asks the AI and saves the result. Whatever it throws fails the job. */
  work: (run: JobRun, input: Input) => AppThunk<Promise<void>>;
};

/** Its thunks resolve when the job has ended, however it ended. The outcome is in the store. */
export interface JobDefinition<Input> {
  kind: JobKind;
  /** Does nothing while the document already has an active job of this kind. */
  start(documentId: string, input: Input): AppThunk<Promise<void>>;
  retry(documentId: string): AppThunk<Promise<void>>;
}

/** One kind of AI job, under the rules that all kinds share. */
export function defineJob<Input>({ kind, inputSchema, work }: JobRecipe<Input>): JobDefinition<Input> {
  function start(documentId: string, input: Input): AppThunk<Promise<void>> {
    return startJob({ documentId, kind, input }, (run) => work(run, input));
  }

  function retry(documentId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
      const job = selectJob(getState(), documentId, kind);
      if (job) await dispatch(startJob(job, (run) => work(run, inputSchema.parse(job.input))));
    };
  }

  return { kind, start, retry };
}

function startJob(
  { documentId, kind, input }: Pick<Job, 'documentId' | 'kind' | 'input'>,
  work: Work,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { system }) => {
    const previous = selectJob(getState(), documentId, kind);
    if (isActive(previous)) return;

    const job: Job = {
      id: nanoid(),
      documentId,
      kind,
      input,
      status: 'running',
      startedAt: system.now().toISOString(),
      error: null,
      finishedSteps: 0,
      totalSteps: 0,
    };
    dispatch(jobAdded(job));
    await dispatch(runJob(job, takeKeptReplies(previous), work));
  };
}

function takeKeptReplies(previous: Job | undefined): KeptReplies {
  if (!previous) return new Map();
  const keptReplies = liveJobs.get(previous.id)?.keptReplies;
  liveJobs.delete(previous.id);
  return keptReplies ?? new Map();
}

function runJob({ id, documentId }: Job, keptReplies: KeptReplies, work: Work): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ai: client, system }) => {
    const controller = new AbortController();
    const { signal } = controller;
    liveJobs.set(id, { controller, keptReplies });
    if (!selectIsOnline(getState())) return dispatch(endJob(id, 'failed', NEEDS_CONNECTION));

    const letScreenSleep = system.keepAwake();
    const stopWatching = system.watchConnection((isOnline) => {
      if (!isOnline) void dispatch(endJob(id, 'failed', 'The connection was lost.'));
    });
    try {
      await dispatch(noteActiveJobs());
      const onChange = (change: Partial<Job>): void => void dispatch(jobChanged({ ...change, id }));
      const run = createJobRun({ documentId, signal, client, keptReplies, onChange });
      await unlessAborted(dispatch(work(run)), signal);
      await dispatch(endJob(id, 'done'));
    } catch (error) {
      // Work that found fault with its replies would only do so again.
      if (error instanceof ExplainedError && !(error instanceof AiFailure)) keptReplies.clear();
      await dispatch(endJob(id, 'failed', explain(error)));
    } finally {
      stopWatching();
      letScreenSleep();
    }
  };
}
