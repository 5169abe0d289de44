import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Document } from '../../../app/documents/records';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import ScreenFrame from '../../../components/common/ScreenFrame';
import ScreenHeader from '../../../components/common/ScreenHeader';
import Text from '../../../components/common/Text';
import { usePageActions } from '../../../components/documents/usePageActions';
import { clamp } from '../../../lib/clamp';
import { useAppNavigation } from '../../../navigation/routes';
import { colors, spacing } from '../../../styles/theme';
import PageStage from './PageStage';

type PagePreviewProps = { document: Document; firstPageId: string };

export default function PagePreview({ document, firstPageId }: PagePreviewProps): ReactElement | null {
  const { pages } = document;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { editAction, deleteAction } = usePageActions(document);
  // A position rather than an id: when a page is deleted or replaced, the one in its place is shown.
  const [wantedIndex, setWantedIndex] = useState(() => pages.findIndex(({ id }) => id === firstPageId));
  const isEmpty = pages.length === 0;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  if (isEmpty) return null;
  const index = clamp(wantedIndex, 0, pages.length - 1);
  const page = pages[index];
  const hasPrevious = index > 0;
  const hasNext = index < pages.length - 1;
  const turn = (step: number): void => setWantedIndex(index + step);

  return (
    <ScreenFrame isDark>
      <ScreenHeader
        isDark
        title={`Page ${index + 1} of ${pages.length}`}
        subtitle={document.title}
        actions={<IconButton {...deleteAction(page)} tone="inverse" />}
      />
      <PageStage page={page} hasPrevious={hasPrevious} hasNext={hasNext} onTurn={turn} />
      <Text variant="caption" tone="inverse" isCentered style={styles.hint}>
        {editAction(page).description}
      </Text>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          tone="inverse"
          fill={colors.nightControl}
          isDisabled={!hasPrevious}
          onPress={() => turn(-1)}
        />
        <Button {...editAction(page)} style={styles.edit} />
        <IconButton
          icon={ChevronRight}
          label="Next page"
          tone="inverse"
          fill={colors.nightControl}
          isDisabled={!hasNext}
          onPress={() => turn(1)}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
  edit: { flex: 1 },
});
