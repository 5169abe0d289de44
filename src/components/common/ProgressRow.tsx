import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import Button from './Button';
import { useTextRoom } from './hooks/useTextRoom';
import ProgressBar, { type Progress } from './ProgressBar';
import Text from './Text';

export type ProgressProps = {
  title: string;
  message?: string;
  /** Real counts only. Work that cannot be counted shows just the spinner. */
  progress?: Progress | null;
  onCancel?: () => void;
};

const MIN_TEXT_WIDTH = 120;

export default function ProgressRow({ title, message, progress, onCancel }: ProgressProps): ReactElement {
  const textRoom = useTextRoom(MIN_TEXT_WIDTH);

  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <View style={[styles.texts, textRoom]}>
        <View aria-live="polite">
          <Text variant="cardTitle">{title}</Text>
          {message !== undefined && <Text tone="supporting">{message}</Text>}
        </View>
        {progress && <ProgressBar label={title} {...progress} />}
      </View>
      {onCancel && <Button label="Cancel" variant="neutral" onPress={onCancel} style={styles.cancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { gap: spacing.xs },
  cancel: { marginStart: 'auto' },
});
