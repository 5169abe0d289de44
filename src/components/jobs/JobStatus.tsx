import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../app/core/hooks';
import type { JobDefinition } from '../../app/jobs/defineJob';
import { endJob } from '../../app/jobs/endJob';
import { forgetJob } from '../../app/jobs/forgetJobs';
import { isActive, selectJob } from '../../app/jobs/jobsSlice';
import ProgressRow from '../common/ProgressRow';
import JobFailure from './JobFailure';
import { useCanStart } from './useCanStart';

export type JobStatusProps = {
  job: Pick<JobDefinition<unknown>, 'kind' | 'retry'>;
  documentId: string;
  /** What the job does, such as "Summarising". */
  activity: string;
  /** What its steps are. */
  unit?: 'pages' | 'parts';
  /** The buttons whose place the job takes while it runs. */
  children?: ReactNode;
};

/** A job's progress with Cancel, or its failure with Retry. */
export default function JobStatus({
  job: definition,
  documentId,
  activity,
  unit = 'parts',
  children,
}: JobStatusProps): ReactNode {
  const dispatch = useAppDispatch();
  const job = useAppSelector((state) => selectJob(state, documentId, definition.kind));
  const canRetry = useCanStart(definition, documentId);
  if (!job) return children;

  const { id, status, error, finishedSteps, totalSteps } = job;
  if (isActive(job)) {
    return (
      <ProgressRow
        title={activity}
        message={status === 'queued' ? 'The AI service is busy. Waiting for a turn…' : undefined}
        progress={totalSteps > 1 ? { done: finishedSteps, total: totalSteps } : null}
        onCancel={() => void dispatch(endJob(id, 'cancelled'))}
      />
    );
  }
  if (error === null) return children;

  const isPartlyDone = finishedSteps > 0 && finishedSteps < totalSteps;
  return (
    <>
      <JobFailure
        reason={error}
        note={
          isPartlyDone ? `${activity}: ${finishedSteps} of ${totalSteps} ${unit} done` : `${activity} stopped`
        }
        canRetry={canRetry}
        onRetry={() => void dispatch(definition.retry(documentId))}
        onDismiss={() => void dispatch(forgetJob(id))}
      />
      {children}
    </>
  );
}
