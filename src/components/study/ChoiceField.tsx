import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import ChipRow from '../common/ChipRow';
import type { ChoiceProps } from '../common/choice';
import Text from '../common/Text';

type ChoiceFieldProps<Value> = ChoiceProps<Value> & { label: string };

/** A row of chips under its label. */
export default function ChoiceField<Value extends string | number>(
  props: ChoiceFieldProps<Value>,
): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" tone="supporting">
        {props.label}
      </Text>
      <ChipRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
