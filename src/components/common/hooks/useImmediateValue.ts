import { useState } from 'react';

/**
 * Inside a sheet or dialog, a control's new value arrives one render after the user changed it. A native
 * control would undo the change in between, so this gives it the new value at once.
 */
export function useImmediateValue<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [shown, setShown] = useState(value);
  const [given, setGiven] = useState(value);
  if (given !== value) {
    setGiven(value);
    setShown(value);
  }

  function handleChange(changed: Value): void {
    setShown(changed);
    onChange(changed);
  }

  return [shown, handleChange];
}
