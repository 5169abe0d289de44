import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../app/core/hooks';
import type { JobDefinition } from '../../app/jobs/defineJob';
import { endJob } from '../../app/jobs/endJob';
import { forgetJob } from '../../app/jobs/forgetJobs';
import { isActive, selectJob } from '../../app/jobs/jobsSlice';
import ProgressCard from '../common/ProgressCard';
import JobFailure from './JobFailure';
import { useCanStart } from './useCanStart';

type JobStatusProps = {
  job: Pick<JobDefinition<unknown>, 'kind' | 'retry'>;
  documentId: string;
  /** What the job does, such as "Summarising". */
  activity: string;
  /** What its steps are. */
  unit?: 'pages' | 'parts';
  style?: StyleProp<ViewStyle>;
};

/** A job's progress with Cancel, or its failure with Retry. Nothing at other times. */
export default function JobStatus({
  job: definition,
  documentId,
  activity,
  unit = 'parts',
  style,
}: JobStatusProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const job = useAppSelector((state) => selectJob(state, documentId, definition.kind));
  const canRetry = useCanStart(definition, documentId);
  if (!job) return null;

  const { id, status, error, finishedSteps, totalSteps } = job;
  if (isActive(job)) {
    return (
      <View style={style}>
        <ProgressCard
          title={activity}
          message={status === 'queued' ? 'The AI service is busy. Waiting for a turn…' : undefined}
          progress={totalSteps > 1 ? { done: finishedSteps, total: totalSteps } : null}
          onCancel={() => void dispatch(endJob(id, 'cancelled'))}
        />
      </View>
    );
  }
  if (error === null) return null;

  const isPartlyDone = finishedSteps > 0 && finishedSteps < totalSteps;
  return (
    <View style={style}>
      <JobFailure
        reason={error}
        note={isPartlyDone ? `${finishedSteps} of ${totalSteps} ${unit} done` : null}
        canRetry={canRetry}
        onRetry={() => void dispatch(definition.retry(documentId))}
        onDismiss={() => void dispatch(forgetJob(id))}
      />
    </View>
  );
}
