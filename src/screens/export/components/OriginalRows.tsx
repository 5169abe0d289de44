import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import type { Document, ImportedPdf } from '../../../app/documents/records';
import { shareOriginal } from '../../../app/exports/originals';
import Button from '../../../components/common/Button';
import { useAction } from '../../../components/common/hooks/useAction';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';

type OriginalRowsProps = { document: Document };

/** The share sheet takes one file, and phones' viewers hide attachments, so each original has its own Share. */
export default function OriginalRows({ document }: OriginalRowsProps): ReactElement {
  const dispatch = useAppDispatch();
  const share = useAction(
    (pdf: ImportedPdf) => dispatch(shareOriginal(document.id, pdf)),
    'The original couldn’t be shared.',
  );

  return (
    <RowGroup title="Original PDFs">
      {document.pdfs.map((pdf) => (
        <Row key={pdf.id} label={pdf.name} description="Without your changes" icon={Paperclip}>
          <Button
            label="Share"
            accessibilityLabel={`Share ${pdf.name}`}
            variant="secondary"
            isCompact
            onPress={() => share.run(pdf)}
          />
        </Row>
      ))}
    </RowGroup>
  );
}
