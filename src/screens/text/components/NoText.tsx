import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import type { Document } from '../../../app/documents/records';
import { extractionJob, extractText } from '../../../app/text/extractText';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import ScreenBody from '../../../components/common/ScreenBody';
import JobButton from '../../../components/jobs/JobButton';
import { useAppNavigation } from '../../../navigation/routes';
import TextJobs from './TextJobs';

type NoTextProps = { document: Document };

export default function NoText({ document: { id: documentId, pages } }: NoTextProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  if (pages.length === 0) {
    return (
      <ScreenBody>
        <EmptyState icon={ScanText} title="No text yet" message="Add a page, then extract its text here." />
      </ScreenBody>
    );
  }

  const extractButton = (
    <JobButton
      job={extractionJob}
      documentId={documentId}
      label="Extract text"
      icon={ScanText}
      onPress={() => void dispatch(extractText(documentId))}
    />
  );
  return (
    <>
      <TextJobs documentId={documentId} />
      <ScreenBody footer={extractButton}>
        <EmptyState
          icon={ScanText}
          title="No text yet"
          message="Extract it to search, summarise, translate and quiz yourself. The pages are sent to the AI service to be read."
        >
          <Button
            label="Type or paste instead"
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('TextEditor', { documentId, pageId: pages[0].id })}
          />
        </EmptyState>
      </ScreenBody>
    </>
  );
}
