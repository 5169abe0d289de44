import type { ComponentProps, ReactElement } from 'react';

import type { JobKind } from '../../app/jobs/jobsSlice';
import Button from '../common/Button';
import ConnectionNotice from './ConnectionNotice';
import { useCanStart } from './useCanStart';

type JobButtonProps = ComponentProps<typeof Button> & { job: { kind: JobKind }; documentId: string };

/** The button that starts a job. It is disabled while one of that kind runs, and offline. */
export default function JobButton({ job, documentId, isDisabled, ...button }: JobButtonProps): ReactElement {
  const canStart = useCanStart(job, documentId);
  return (
    <>
      <ConnectionNotice />
      <Button {...button} isDisabled={isDisabled || !canStart} />
    </>
  );
}
