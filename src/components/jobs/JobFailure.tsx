import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/theme';
import Button from '../common/Button';
import ErrorText from '../common/ErrorText';
import { useTextRoom } from '../common/hooks/useTextRoom';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

type JobFailureProps = {
  reason: string;
  note: string;
  canRetry: boolean;
  onRetry: () => void;
  onDismiss: () => void;
};

const MIN_TEXT_WIDTH = 160;

export default function JobFailure({
  reason,
  note,
  canRetry,
  onRetry,
  onDismiss,
}: JobFailureProps): ReactElement {
  const textRoom = useTextRoom(MIN_TEXT_WIDTH);

  return (
    <View style={styles.failure}>
      <View accessible style={[styles.texts, textRoom]}>
        <ErrorText>{reason}</ErrorText>
        <Text variant="caption" tone="supporting">
          {note}
        </Text>
      </View>
      <View style={styles.buttons}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.dangerTint,
  },
  texts: { paddingHorizontal: spacing.md },
  buttons: { flexDirection: 'row', alignItems: 'center', marginStart: 'auto' },
  retry: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
});
