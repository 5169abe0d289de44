import FileText from 'lucide-react-native/icons/file-text';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import { selectIsOnline } from '../../../app/core/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import type { Document } from '../../../app/documents/records';
import { extractText } from '../../../app/text/extractText';
import { unreadPages } from '../../../app/text/pageStates';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import ConnectionNotice from '../../../components/jobs/ConnectionNotice';
import ExtractionStatus from '../../../components/text/ExtractionStatus';
import { useAppNavigation } from '../../../navigation/routes';

type PagesFooterProps = { document: Document };

export default function PagesFooter({ document }: PagesFooterProps): ReactElement {
  const documentId = document.id;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const isAllRead = unreadPages(document).length === 0;
  const showText = (): void => navigation.popTo('Document', { documentId, tab: 'text' });

  function handleExtractText(): void {
    void dispatch(extractText(documentId));
    showText();
  }

  return (
    <ExtractionStatus documentId={documentId}>
      {!isAllRead && <ConnectionNotice />}
      <ButtonRow>
        <Button
          label="Convert to PDF"
          variant="secondary"
          onPress={() => navigation.navigate('ExportResult', { documentId, request: { kind: 'pdf' } })}
        />
        {isAllRead ? (
          <Button label="View text" icon={FileText} onPress={showText} />
        ) : (
          <Button label="Extract text" icon={ScanText} isDisabled={!isOnline} onPress={handleExtractText} />
        )}
      </ButtonRow>
    </ExtractionStatus>
  );
}
