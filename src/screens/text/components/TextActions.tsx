import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { selectIsOnline } from '../../../app/core/connectionSlice';
import { useAppSelector } from '../../../app/core/hooks';
import type { Document } from '../../../app/documents/records';
import { improvablePages } from '../../../app/text/improveText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import ConnectionNotice from '../../../components/jobs/ConnectionNotice';
import { useReExtract } from '../../../components/text/useReExtract';
import { useImprove } from '../hooks/useImprove';

type TextActionsProps = { document: Document };

export default function TextActions({ document }: TextActionsProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const reExtract = useReExtract(document);
  const improve = useImprove(document);
  const improvable = improvablePages(document);

  return (
    <>
      <ConnectionNotice />
      <ButtonRow>
        <Button
          label="Re-extract"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => void reExtract(document.pages)}
        />
        <Button
          label="Improve with AI"
          icon={Sparkles}
          isDisabled={!isOnline || improvable.length === 0}
          onPress={() => void improve(improvable)}
        />
      </ButtonRow>
    </>
  );
}
