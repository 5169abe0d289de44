import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { extractionJob } from '../../../app/text/extractText';
import { improvementJob } from '../../../app/text/improveText';
import JobStatus from '../../../components/jobs/JobStatus';
import { spacing } from '../../../styles/theme';

type TextJobsProps = { documentId: string };

/** Stays above the list, so that it is in view on page 150 too. */
export default function TextJobs({ documentId }: TextJobsProps): ReactElement {
  const shared = { documentId, unit: 'pages', style: styles.status } as const;
  return (
    <>
      <JobStatus job={extractionJob} activity="Extracting text" {...shared} />
      <JobStatus job={improvementJob} activity="Improving text" {...shared} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
