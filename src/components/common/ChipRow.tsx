import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import Chip from './Chip';
import type { ChoiceProps } from './choice';

type ChipRowProps<Value> = ChoiceProps<Value> & {
  /** What a screen reader calls the group. */
  label: string;
  isDisabled?: boolean;
};

export default function ChipRow<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: ChipRowProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          isDisabled={isDisabled || option.isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
