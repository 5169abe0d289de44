import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import Button from './Button';
import ProgressBar, { type Progress } from './ProgressBar';
import Text from './Text';

export type ProgressProps = {
  title: string;
  message?: string;
  /** Real counts only. Work that cannot be counted shows just the spinner. */
  progress?: Progress | null;
  onCancel?: () => void;
};

export default function ProgressRow({ title, message, progress, onCancel }: ProgressProps): ReactElement {
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <View style={styles.texts}>
        <View aria-live="polite">
          <Text variant="cardTitle">{title}</Text>
          {message !== undefined && <Text tone="supporting">{message}</Text>}
        </View>
        {progress && <ProgressBar label={title} {...progress} />}
      </View>
      {onCancel && <Button label="Cancel" variant="neutral" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
