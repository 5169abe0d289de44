import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import type { Document } from '../../../app/documents/records';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import ScreenBody from '../../../components/common/ScreenBody';
import ExtractTextButton from '../../../components/study/ExtractTextButton';
import { useAppNavigation } from '../../../navigation/routes';
import TextJobs from './TextJobs';

type NoTextProps = { document: Document };

export default function NoText({ document: { id: documentId, pages } }: NoTextProps): ReactElement {
  const navigation = useAppNavigation();

  if (pages.length === 0) {
    return (
      <ScreenBody>
        <EmptyState icon={ScanText} title="No text yet" message="Add a page, then extract its text here." />
      </ScreenBody>
    );
  }

  return (
    <>
      <TextJobs documentId={documentId} />
      <ScreenBody footer={<ExtractTextButton documentId={documentId} />}>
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
