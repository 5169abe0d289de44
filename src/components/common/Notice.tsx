import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/theme';
import Button from './Button';
import { useTextRoom } from './hooks/useTextRoom';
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

/** With less room than this for its words, the action moves below them. */
const MIN_WIDTHS = { untitled: 160, titled: 200 };

export default function Notice({ kind, title, message, action }: NoticeProps): ReactElement {
  const { icon: Icon, fill, tone } = LOOKS[kind];
  const textRoom = useTextRoom(title === undefined ? MIN_WIDTHS.untitled : MIN_WIDTHS.titled);

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: fill }]}>
      <View style={[styles.statement, textRoom]}>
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
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  statement: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
  action: { marginStart: 'auto', paddingHorizontal: spacing.lg, backgroundColor: colors.card },
});
