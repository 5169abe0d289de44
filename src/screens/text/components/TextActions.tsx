import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import type { Document } from '../../../app/documents/records';
import { extractionJob } from '../../../app/text/extractText';
import { improvablePages, improvementJob, improvePages } from '../../../app/text/improveText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import ConnectionNotice from '../../../components/jobs/ConnectionNotice';
import { useCanStart } from '../../../components/jobs/useCanStart';
import { useReExtract } from '../../../components/text/useReExtract';

type TextActionsProps = { document: Document };

export default function TextActions({ document }: TextActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const reExtract = useReExtract(document);
  const canExtract = useCanStart(extractionJob, document.id);
  const canImprove = useCanStart(improvementJob, document.id);
  const improvable = improvablePages(document);

  return (
    <>
      <ConnectionNotice />
      <ButtonRow>
        <Button
          label="Re-extract"
          variant="secondary"
          isDisabled={!canExtract}
          onPress={() => void reExtract(document.pages)}
        />
        <Button
          label="Improve with AI"
          icon={Sparkles}
          isDisabled={!canImprove || improvable.length === 0}
          onPress={() => void dispatch(improvePages(document, improvable))}
        />
      </ButtonRow>
    </>
  );
}
