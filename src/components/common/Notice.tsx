import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/theme';
import Button from './Button';
import Text from './Text';
import type { Tone } from './Text';

type NoticeKind = 'info' | 'warning' | 'outdated' | 'error';

type NoticeProps = {
  kind: NoticeKind;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
};

const LOOKS: Record<NoticeKind, { icon: LucideIcon; fill: string; tone: Tone }> = {
  info: { icon: Info, fill: colors.tint, tone: 'badge' },
  warning: { icon: TriangleAlert, fill: colors.warningTint, tone: 'warning' },
  outdated: { icon: ClockAlert, fill: colors.warningTint, tone: 'warning' },
  error: { icon: CircleAlert, fill: colors.dangerTint, tone: 'danger' },
};

/** With less room than this for the message, the action moves below it. */
const MIN_MESSAGE_WIDTH = 200;

export default function Notice({ kind, title, message, action }: NoticeProps): ReactElement {
  const { icon: Icon, fill, tone } = LOOKS[kind];

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: fill }]}>
      <View style={styles.statement}>
        <Icon size={sizes.smallIcon} color={colors[tone]} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="strongLabel" tone={tone}>
              {title}
            </Text>
          )}
          <Text tone={tone}>{message}</Text>
        </View>
      </View>
      {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  statement: { flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH, flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
  action: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
});
