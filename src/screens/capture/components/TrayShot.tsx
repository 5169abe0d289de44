import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Shot } from '../../../app/scan/scanSlice';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import StoredImage from '../../../components/documents/StoredImage';
import { colors, radii, sizes, spacing } from '../../../styles/theme';

type TrayShotProps = { shot: Shot; pageNumber: number; onOpen: () => void; onRemove: () => void };

const THUMBNAIL_SIZE = { width: 56, height: 72 };
const BADGE_SIZE = 22;
const CROSS_SIZE = 14;

export const TRAY_SHOT_HEIGHT = THUMBNAIL_SIZE.height + spacing.lg;

export default function TrayShot({ shot, pageNumber, onOpen, onRemove }: TrayShotProps): ReactElement {
  return (
    <View style={styles.shot}>
      <Touchable aria-label={`Page ${pageNumber}`} onPress={onOpen} style={styles.thumbnail}>
        <StoredImage uri={shot.page?.thumbnailUri ?? shot.photoUri} contentFit="cover" />
        <View style={styles.number}>
          <Text variant="caption" tone="inverse">
            {pageNumber}
          </Text>
        </View>
      </Touchable>
      <Touchable aria-label={`Remove page ${pageNumber}`} onPress={onRemove} style={styles.removeTarget}>
        <View style={styles.removeBadge}>
          <X size={CROSS_SIZE} strokeWidth={3} color={colors.inverse} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  shot: { paddingTop: spacing.lg, paddingEnd: spacing.lg },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    borderRadius: radii.sm,
    backgroundColor: colors.nightControl,
    overflow: 'hidden',
  },
  number: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    minWidth: BADGE_SIZE,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderTopEndRadius: radii.sm,
    backgroundColor: colors.nightControl,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  removeBadge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.supporting,
  },
});
