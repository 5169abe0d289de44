import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../../app/documents/records';
import { fullTextOf } from '../../../app/text/fullText';
import { hasWords } from '../../../app/text/textRecords';
import ChipRow from '../../../components/common/ChipRow';
import { useCopy } from '../../../components/common/hooks/useCopy';
import IconButton from '../../../components/common/IconButton';
import UnreadPagesNotice from '../../../components/text/UnreadPagesNotice';
import { spacing } from '../../../styles/theme';
import DoubtfulPagesNotice from './DoubtfulPagesNotice';
import SidewaysPagesNotice from './SidewaysPagesNotice';

export type TextView = 'pages' | 'whole';

type ListHeaderProps = {
  document: Document;
  view: TextView;
  canChangeView: boolean;
  onViewChange: (view: TextView) => void;
  onShowPage: (pageId: string) => void;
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
  onShowPage,
}: ListHeaderProps): ReactElement {
  const copy = useCopy();
  const hasText = Object.values(document.texts).some(hasWords);

  return (
    <View style={styles.header}>
      <View style={styles.toolbar}>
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
          tone="supporting"
          isDisabled={!hasText}
          onPress={() => copy(fullTextOf(document).text)}
        />
      </View>
      <UnreadPagesNotice document={document} />
      <DoubtfulPagesNotice document={document} onShow={onShowPage} />
      <SidewaysPagesNotice document={document} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, paddingTop: spacing.sm, paddingBottom: spacing.cardGap },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
  views: { flex: 1 },
});
