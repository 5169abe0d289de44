import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/theme';
import Text from './Text';
import type { Tone } from './Text';
import Touchable from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'plain';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a label that is only clear beside what surrounds it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

type Look = { fill: string; tone: Tone };

const LOOKS: Record<ButtonVariant, Look> = {
  primary: { fill: colors.primary, tone: 'inverse' },
  secondary: { fill: colors.tint, tone: 'primary' },
  neutral: { fill: colors.field, tone: 'supporting' },
  danger: { fill: colors.danger, tone: 'inverse' },
  plain: { fill: colors.transparent, tone: 'primary' },
};

function disabledLook(variant: ButtonVariant): Look {
  return { fill: variant === 'plain' ? colors.transparent : colors.divider, tone: 'muted' };
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { fill, tone } = isDisabled ? disabledLook(variant) : LOOKS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: fill }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {!isBusy && Icon && <Icon size={sizes.smallIcon} color={colors[tone]} />}
      <Text variant={isCompact ? 'strongLabel' : 'button'} tone={tone} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
