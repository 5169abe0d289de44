import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/theme';
import Text from './Text';

export type Progress = { done: number; total: number; unit?: string };

type ProgressBarProps = Progress & { label: string };

export default function ProgressBar({ label, done, total, unit = '' }: ProgressBarProps): ReactElement {
  const count = `${done} of ${total} ${unit}`.trim();

  return (
    <View accessible role="progressbar" aria-label={label} aria-valuetext={count} style={styles.row}>
      <Text variant="strongLabel" tone="supporting" style={styles.count}>
        {count}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { flex: done }]} />
        <View style={{ flex: total - done }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  count: { fontVariant: ['tabular-nums'] },
  track: {
    flex: 1,
    height: spacing.sm,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { borderRadius: radii.pill, backgroundColor: colors.primary },
});
