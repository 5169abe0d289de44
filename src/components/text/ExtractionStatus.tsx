import type { ReactElement } from 'react';

import { extractionJob } from '../../app/text/extractText';
import JobStatus, { type JobStatusProps } from '../jobs/JobStatus';

type ExtractionStatusProps = Pick<JobStatusProps, 'documentId' | 'children'>;

export default function ExtractionStatus(props: ExtractionStatusProps): ReactElement {
  return <JobStatus job={extractionJob} activity="Extracting text" unit="pages" {...props} />;
}
