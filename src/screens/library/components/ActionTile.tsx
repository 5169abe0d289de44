import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { colors, radii, shadows, spacing } from '../../../styles/theme';

type ActionTileProps = { icon: LucideIcon; label: string; onPress: () => void };

const ICON_SIZE = 28;

/** A large way to start something. Tiles in a row share its width. */
export default function ActionTile({ icon: Icon, label, onPress }: ActionTileProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon size={ICON_SIZE} color={colors.inverse} />
      <Text variant="button" tone="inverse" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...shadows.raised,
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.primary,
  },
});
