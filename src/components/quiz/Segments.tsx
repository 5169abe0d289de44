import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Outcome } from '../../app/study/round';
import { colors, spacing } from '../../styles/theme';

type SegmentsProps = { outcomes: Outcome[] };

const FILLS: Record<Outcome, string> = {
  right: colors.success,
  wrong: colors.danger,
  current: colors.accent,
  waiting: colors.disabled,
};

/** A round's progress, with a segment for each question. */
export default function Segments({ outcomes }: SegmentsProps): ReactElement {
  const count = (wanted: Outcome): number => outcomes.filter((outcome) => outcome === wanted).length;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuetext={`${count('right')} correct and ${count('wrong')} incorrect, of ${outcomes.length}`}
      style={styles.row}
    >
      {outcomes.map((outcome, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: FILLS[outcome] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 10, borderRadius: 3 },
});
