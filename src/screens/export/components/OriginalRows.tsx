import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';

import type { ImportedPdf } from '../../../app/documents/records';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';

type OriginalRowsProps = { pdfs: ImportedPdf[]; isSharing: boolean; onShare: (pdf: ImportedPdf) => void };

/** The share sheet takes one file, and phones' viewers hide attachments, so each original has its own Share. */
export default function OriginalRows({ pdfs, isSharing, onShare }: OriginalRowsProps): ReactElement {
  return (
    <RowGroup title="Original PDFs">
      {pdfs.map((pdf) => (
        <Row key={pdf.id} label={pdf.name} description="Without your changes" icon={Paperclip}>
          <Button
            label="Share"
            accessibilityLabel={`Share ${pdf.name}`}
            variant="secondary"
            isCompact
            isDisabled={isSharing}
            onPress={() => onShare(pdf)}
          />
        </Row>
      ))}
    </RowGroup>
  );
}
