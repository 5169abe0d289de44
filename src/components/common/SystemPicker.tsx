import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, textStyles } from '../../styles/theme';
import type { ChoiceProps } from './choice';
import { useImmediateValue } from './hooks/useImmediateValue';

type SystemPickerProps<Value> = ChoiceProps<Value> & { label: string; value: Value };

/** A dropdown on Android, and a wheel on iOS. */
export default function SystemPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SystemPickerProps<Value>): ReactElement {
  const [shown, handleChange] = useImmediateValue(value, onChange);

  return (
    <View style={styles.field}>
      <Picker
        testID="picker"
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={shown}
        // Android reports -1 when nothing is selected.
        onValueChange={(_, index) => index >= 0 && handleChange(options[index].value)}
        dropdownIconColor={colors.supporting}
        style={styles.picker}
        itemStyle={styles.item}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.sm, borderRadius: radii.md, backgroundColor: colors.field },
  picker: {
    ...textStyles.reading,
    minHeight: sizes.button,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.transparent,
  },
  item: { fontFamily: textStyles.label.fontFamily, color: colors.text },
});
