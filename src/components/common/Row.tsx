import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '../../styles/theme';
import { useTextRoom } from './hooks/useTextRoom';
import Text from './Text';
import Touchable from './Touchable';

export type RowProps = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

const MIN_TEXT_WIDTH = 84;

/** The line that menus, settings and tick lists are made of. Its children sit at its far end. */
export default function Row({
  label,
  description,
  icon: Icon,
  onPress,
  isDestructive = false,
  isDisabled = false,
  children,
  ...accessibility
}: RowProps & AccessibilityProps & { children?: ReactNode }): ReactElement {
  const textRoom = useTextRoom(MIN_TEXT_WIDTH);
  const labelTone = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      {Icon && (
        <View style={[styles.icon, isDestructive && styles.destructiveIcon, isDisabled && styles.disabled]}>
          <Icon size={sizes.smallIcon} color={isDestructive ? colors.danger : colors.primary} />
        </View>
      )}
      <View style={styles.body}>
        <View style={textRoom}>
          <Text variant="button" tone={isDisabled ? 'muted' : labelTone} numberOfLines={3}>
            {label}
          </Text>
          {description !== undefined && <Text tone="muted">{description}</Text>}
        </View>
        {children}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
      {...accessibility}
    >
      {content}
    </Touchable>
  );
}

const ICON_TILE_SIZE = 40;

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  icon: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.tint,
  },
  destructiveIcon: { backgroundColor: colors.dangerTint },
  disabled: { opacity: opacities.disabled },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
