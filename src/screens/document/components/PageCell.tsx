import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Page } from '../../../app/documents/records';
import type { SheetAction } from '../../../components/common/ActionSheet';
import IconButton from '../../../components/common/IconButton';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import PageThumbnail from '../../../components/documents/PageThumbnail';
import type { Size } from '../../../lib/geometry';
import { useAppNavigation } from '../../../navigation/routes';
import { colors, radii, spacing } from '../../../styles/theme';
import { CELL_PADDING } from '../logic/gridLayout';

type PageCellProps = {
  documentId: string;
  page: Page;
  pageNumber: number;
  pictureSize: Size;
  isDragged: boolean;
  editAction: SheetAction;
  onOpenMenu: () => void;
};

export default function PageCell({
  documentId,
  page,
  pageNumber,
  pictureSize,
  isDragged,
  editAction,
  onOpenMenu,
}: PageCellProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <>
      <Touchable
        aria-label={`Page ${pageNumber}`}
        disabled={isDragged}
        onPress={() => navigation.navigate('PagePreview', { documentId, pageId: page.id })}
        style={styles.picture}
      >
        <PageThumbnail page={page} bounds={pictureSize} />
      </Touchable>
      <View style={styles.caption}>
        <Text aria-hidden variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.number}>
          {pageNumber}
        </Text>
        <IconButton
          icon={editAction.icon}
          label={page.kind === 'image' ? `Edit page ${pageNumber}` : `Add page ${pageNumber} as image`}
          tone="supporting"
          isSmall
          onPress={editAction.onPress}
        />
        <IconButton
          icon={Ellipsis}
          label={`Options for page ${pageNumber}`}
          tone="supporting"
          isSmall
          onPress={onOpenMenu}
        />
      </View>
      <View style={[styles.outline, isDragged && styles.draggedOutline]} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingTop: CELL_PADDING },
  caption: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.lg },
  number: { flex: 1 },
  // Drawn over the cell, so that its change of width moves nothing.
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    pointerEvents: 'none',
  },
  draggedOutline: { borderWidth: 3, borderColor: colors.primary },
});
