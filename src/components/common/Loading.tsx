import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import Text from './Text';

type LoadingProps = { label: string };

export default function Loading({ label }: LoadingProps): ReactElement {
  return (
    <View accessible aria-busy style={styles.loading}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text variant="label" tone="supporting" isCentered>
        {label}
      </Text>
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
});
