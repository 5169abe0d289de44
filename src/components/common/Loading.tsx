import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import ProgressBar, { type Progress } from './ProgressBar';
import Text from './Text';

type LoadingProps = { label: string; progress?: Progress | null };

export default function Loading({ label, progress }: LoadingProps): ReactElement {
  return (
    <View accessible={!progress} aria-busy style={styles.loading}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text variant="label" tone="supporting" isCentered>
        {label}
      </Text>
      {progress && progress.total > 1 && (
        <View style={styles.bar}>
          <ProgressBar label={label} {...progress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  bar: { alignSelf: 'stretch' },
});
