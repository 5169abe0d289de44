import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import Button from './Button';
import Card from './Card';
import ProgressBar from './ProgressBar';
import type { Progress } from './ProgressBar';
import Text from './Text';

export type ProgressCardProps = {
  title: string;
  message?: string;
  /** Real counts only. Work that cannot be counted shows just the spinner. */
  progress?: Progress | null;
  onCancel?: () => void;
};

export default function ProgressCard({
  title,
  message,
  progress,
  onCancel,
}: ProgressCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <View aria-live="polite" style={styles.texts}>
          <Text variant="cardTitle">{title}</Text>
          {message !== undefined && <Text tone="supporting">{message}</Text>}
        </View>
        {onCancel && <Button label="Cancel" variant="neutral" isCompact onPress={onCancel} />}
      </View>
      {progress && <ProgressBar label={title} done={progress.done} total={progress.total} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
