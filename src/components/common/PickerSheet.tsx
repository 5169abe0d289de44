import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, textStyles } from '../../styles/theme';
import Button from './Button';
import type { ChoiceProps } from './choice';
import Sheet from './Sheet';

type PickerSheetProps<Value> = ChoiceProps<Value> & {
  title: string;
  onClose: () => void;
};

/** A wheel passes many values on its way, so the choice only counts once it is confirmed. */
function PickerForm<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: PickerSheetProps<Value>): ReactElement {
  const available = options.filter((option) => !option.isDisabled);
  const [draft, setDraft] = useState(value ?? available[0].value);

  function handleConfirm(): void {
    onClose();
    if (draft !== value) onChange(draft);
  }

  return (
    <>
      <View style={styles.field}>
        <Picker
          testID="picker"
          accessibilityLabel={title}
          mode="dropdown"
          selectedValue={draft}
          onValueChange={(_, index) => setDraft(available[index].value)}
          dropdownIconColor={colors.supporting}
          style={styles.picker}
          itemStyle={styles.item}
        >
          {available.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
      <Button label="Done" onPress={handleConfirm} />
    </>
  );
}

/** The system's picker. It needs a sheet because on iOS it is a wheel, 216 points tall. */
export default function PickerSheet<Value extends string | number>(
  props: PickerSheetProps<Value>,
): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose} isScrollable={false}>
      <PickerForm {...props} />
    </Sheet>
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
