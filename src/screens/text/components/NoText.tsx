import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import type { Document } from '../../../app/documents/records';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import ScreenBody from '../../../components/common/ScreenBody';
import ExtractionStatus from '../../../components/text/ExtractionStatus';
import ExtractTextButton from '../../../components/text/ExtractTextButton';
import { useAppNavigation } from '../../../navigation/routes';

type NoTextProps = { document: Document };

export default function NoText({ document }: NoTextProps): ReactElement {
  const { id: documentId, pages } = document;
  const navigation = useAppNavigation();
  const footer = (
    <ExtractionStatus documentId={documentId}>
      <ExtractTextButton document={document} />
    </ExtractionStatus>
  );

  return (
    <ScreenBody footer={footer}>
      {pages.length === 0 ? (
        <EmptyState icon={ScanText} title="No text yet" message="Add a page, then extract its text here." />
      ) : (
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
      )}
    </ScreenBody>
  );
}
