import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import type { ChoiceProps } from './choice';
import PickerSheet from './PickerSheet';
import Row, { type RowProps } from './Row';
import SettingsRow from './SettingsRow';
import SystemPicker from './SystemPicker';

type PickerRowProps<Value> = ChoiceProps<Value> & Pick<RowProps, 'label' | 'icon'> & { value: Value };

/** One choice among many. Android's dropdown stands under the row, and the wheel of iOS opens from it. */
export default function PickerRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...row
}: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  if (Platform.OS !== 'ios') {
    return (
      <View style={styles.withDropdown}>
        <Row {...row} />
        <SystemPicker label={row.label} options={options} value={value} onChange={onChange} />
      </View>
    );
  }

  return (
    <>
      <SettingsRow {...row} value={chosen?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={row.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  withDropdown: { paddingBottom: spacing.md },
});
