import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { ChoiceProps } from '../common/choice';
import PickerRow from '../common/PickerRow';
import SystemPicker from '../common/SystemPicker';
import Field from './Field';

type PickerFieldProps<Value> = ChoiceProps<Value> & { label: string; value: Value };

/** One choice among many, in a form. Android's dropdown fits there, and the wheel of iOS opens from a row. */
export default function PickerField<Value extends string | number>(
  props: PickerFieldProps<Value>,
): ReactElement {
  if (Platform.OS === 'ios') return <PickerRow {...props} />;

  return (
    <Field label={props.label}>
      <SystemPicker {...props} />
    </Field>
  );
}
