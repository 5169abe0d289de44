import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import { selectIsOnline } from '../../../app/core/connectionSlice';
import { useAppSelector } from '../../../app/core/hooks';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Notice from '../../../components/common/Notice';
import { useAppNavigation } from '../../../navigation/routes';

type PagesFooterProps = { documentId: string; onShowText: () => void };

export default function PagesFooter({ documentId, onShowText }: PagesFooterProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useAppSelector(selectIsOnline);

  function handleExtractText(): void {
    onShowText();
  }

  return (
    <>
      {!isOnline && <Notice kind="offline" message="Needs connection" />}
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
