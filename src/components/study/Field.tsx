import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import Text from '../common/Text';

type FieldProps = { label: string; children: ReactNode };

/** A control under its label. */
export default function Field({ label, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" tone="supporting">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
