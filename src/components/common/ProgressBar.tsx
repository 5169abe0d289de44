import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/theme';
import Text from './Text';

export type Progress = { done: number; total: number };

type ProgressBarProps = Progress & { label: string };

export default function ProgressBar({ label, done, total }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={`${done} of ${total}`}
      style={styles.row}
    >
      <Text variant="strongLabel" tone="supporting" style={styles.count}>{`${done} of ${total}`}</Text>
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
