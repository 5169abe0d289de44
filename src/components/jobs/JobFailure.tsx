import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/theme';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

type JobFailureProps = {
  reason: string;
  note: string;
  canRetry: boolean;
  onRetry: () => void;
  onDismiss: () => void;
};

export default function JobFailure({
  reason,
  note,
  canRetry,
  onRetry,
  onDismiss,
}: JobFailureProps): ReactElement {
  return (
    <View style={styles.failure}>
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <Text variant="label" tone="danger">
          {reason}
        </Text>
        <Text variant="caption" tone="supporting">
          {note}
        </Text>
      </View>
      <Button
        label="Retry"
        variant="plain"
        isCompact
        isDisabled={!canRetry}
        onPress={onRetry}
        style={styles.retry}
      />
      <IconButton icon={X} label="Dismiss" tone="supporting" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.dangerTint,
  },
  texts: { flex: 1, paddingHorizontal: spacing.md },
  retry: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
});
