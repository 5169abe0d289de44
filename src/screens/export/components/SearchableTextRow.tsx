import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';

import { selectIsOnline } from '../../../app/core/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import type { Document } from '../../../app/documents/records';
import { textLayerOf } from '../../../app/exports/pageSources';
import { extractionJob, extractText } from '../../../app/text/extractText';
import { isRead } from '../../../app/text/pageStates';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import { useCanStart } from '../../../components/jobs/useCanStart';
import { countOf } from '../../../lib/amounts';

type SearchableTextRowProps = { document: Document };

export default function SearchableTextRow({ document }: SearchableTextRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const canExtract = useCanStart(extractionJob, document.id);
  const scans = document.pages.filter((page) => page.kind === 'image');
  const searchable = scans.filter((page) => textLayerOf(page, document.texts[page.id])?.lines.length);
  const hasUnreadScan = scans.some((page) => !isRead(document.texts[page.id]));
  const coverage = `On ${searchable.length} of ${countOf(scans.length, 'scan')}`;

  return (
    <Row
      label="Searchable text"
      description={hasUnreadScan && !isOnline ? `${coverage}. Needs connection` : coverage}
      icon={TextSearch}
    >
      {hasUnreadScan && (
        <Button
          label="Extract"
          accessibilityLabel="Extract text"
          variant="secondary"
          isCompact
          isDisabled={!canExtract}
          onPress={() => void dispatch(extractText(document.id))}
        />
      )}
    </Row>
  );
}
