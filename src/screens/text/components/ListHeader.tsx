import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import type { Document } from '../../../app/documents/records';
import { isActive, selectJob } from '../../../app/jobs/jobsSlice';
import { extractionJob, extractText } from '../../../app/text/extractText';
import { fullTextOf } from '../../../app/text/fullText';
import { unreadPages } from '../../../app/text/pageStates';
import { hasWords } from '../../../app/text/textRecords';
import Card from '../../../components/common/Card';
import ChipRow from '../../../components/common/ChipRow';
import { useCopy } from '../../../components/common/hooks/useCopy';
import IconButton from '../../../components/common/IconButton';
import Notice from '../../../components/common/Notice';
import { useCanStart } from '../../../components/jobs/useCanStart';
import { countOf } from '../../../lib/amounts';
import { spacing } from '../../../styles/theme';

export type TextView = 'pages' | 'whole';

type ListHeaderProps = {
  document: Document;
  view: TextView;
  canChangeView: boolean;
  onViewChange: (view: TextView) => void;
};

const VIEWS: { value: TextView; label: string }[] = [
  { value: 'pages', label: 'By page' },
  { value: 'whole', label: 'Whole document' },
];

export default function ListHeader({
  document,
  view,
  canChangeView,
  onViewChange,
}: ListHeaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const copy = useCopy();
  const extraction = useAppSelector((state) => selectJob(state, document.id, 'ocr'));
  const canExtract = useCanStart(extractionJob, document.id);
  const unreadCount = unreadPages(document).length;
  // A job that is running, or offers Retry, already speaks for the unread pages.
  const shouldOfferRest = unreadCount > 0 && !isActive(extraction) && extraction?.status !== 'failed';
  const hasText = Object.values(document.texts).some(hasWords);

  return (
    <View style={styles.header}>
      <Card style={styles.toolbar}>
        <View style={styles.views}>
          <ChipRow
            label="Show the text"
            options={VIEWS}
            value={view}
            isDisabled={!canChangeView || !hasText}
            onChange={onViewChange}
          />
        </View>
        <IconButton
          icon={Copy}
          label="Copy all text"
          tone="primary"
          isDisabled={!hasText}
          onPress={() => copy(fullTextOf(document).text)}
        />
      </Card>
      {shouldOfferRest && (
        <Notice
          kind="info"
          message={`${countOf(unreadCount, 'page is', 'pages are')} still to be read.`}
          action={{
            label: 'Extract text',
            isDisabled: !canExtract,
            onPress: () => void dispatch(extractText(document.id)),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, paddingTop: spacing.sm, paddingBottom: spacing.cardGap },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.sm },
  views: { flex: 1 },
});
