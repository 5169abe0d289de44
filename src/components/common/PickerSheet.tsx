import { useState, type ReactElement } from 'react';

import Button from './Button';
import type { ChoiceProps } from './choice';
import Sheet from './Sheet';
import SystemPicker from './SystemPicker';

type PickerSheetProps<Value> = ChoiceProps<Value> & {
  title: string;
  onClose: () => void;
};

/** On iOS the picker is a tall wheel that passes many values, so it gets a sheet and a Done button. */
export default function PickerSheet<Value extends string | number>({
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
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <SystemPicker label={title} options={available} value={draft} onChange={setDraft} />
      <Button label="Done" onPress={handleConfirm} />
    </Sheet>
  );
}
