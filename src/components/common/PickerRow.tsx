import { useState, type ReactElement } from 'react';

import type { ChoiceProps } from './choice';
import PickerSheet from './PickerSheet';
import type { RowProps } from './Row';
import SettingsRow from './SettingsRow';

type PickerRowProps<Value> = ChoiceProps<Value> & Omit<RowProps, 'onPress' | 'isDestructive'>;

/** A row that shows the chosen value, and opens a picker to change it. */
export default function PickerRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...row
}: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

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
