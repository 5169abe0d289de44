import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/theme';
import Text from './Text';
import type { Tone } from './Text';

type BadgeKind = 'info' | 'neutral' | 'success' | 'warning' | 'danger';

export type BadgeProps = { label: string; kind?: BadgeKind; icon?: LucideIcon };

const LOOKS: Record<BadgeKind, { fill: string; tone: Tone }> = {
  info: { fill: colors.tint, tone: 'badge' },
  neutral: { fill: colors.field, tone: 'supporting' },
  success: { fill: colors.successTint, tone: 'success' },
  warning: { fill: colors.warningTint, tone: 'warning' },
  danger: { fill: colors.dangerTint, tone: 'danger' },
};

const ICON_SIZE = 14;

export default function Badge({ label, kind = 'info', icon: Icon }: BadgeProps): ReactElement {
  const { fill, tone } = LOOKS[kind];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {Icon && <Icon size={ICON_SIZE} color={colors[tone]} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
