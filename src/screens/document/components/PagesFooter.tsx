import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import { selectIsOnline } from '../../../app/core/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import { extractText } from '../../../app/text/extractText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import ConnectionNotice from '../../../components/jobs/ConnectionNotice';
import { useAppNavigation } from '../../../navigation/routes';

type PagesFooterProps = { documentId: string; onShowText: () => void };

export default function PagesFooter({ documentId, onShowText }: PagesFooterProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnline = useAppSelector(selectIsOnline);

  function handleExtractText(): void {
    // The Text tab shows the job's progress, and its failure.
    void dispatch(extractText(documentId));
    onShowText();
  }

  return (
    <>
      <ConnectionNotice />
      <ButtonRow>
        <Button
          label="Convert to PDF"
          variant="secondary"
          onPress={() => navigation.navigate('ExportResult', { documentId, request: { kind: 'pdf' } })}
        />
        <Button label="Extract text" icon={ScanText} isDisabled={!isOnline} onPress={handleExtractText} />
      </ButtonRow>
    </>
  );
}
