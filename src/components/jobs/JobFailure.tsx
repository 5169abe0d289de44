import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/theme';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Text from '../common/Text';

type JobFailureProps = {
  reason: string;
  note: string | null;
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
      <View style={styles.statement}>
        <CircleAlert size={sizes.smallIcon} color={colors.danger} />
        <View accessible role="alert" aria-live="polite" style={styles.texts}>
          <Text variant="strongLabel" tone="danger">
            {reason}
          </Text>
          {note !== null && <Text tone="supporting">{note}</Text>}
        </View>
      </View>
      <ButtonRow>
        <Button label="Dismiss" variant="neutral" isCompact onPress={onDismiss} style={styles.dismiss} />
        <Button label="Retry" isCompact isDisabled={!canRetry} onPress={onRetry} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.dangerTint,
  },
  statement: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
  dismiss: { backgroundColor: colors.card },
});
