/** The props of every control that chooses one of several values. */
export type ChoiceProps<Value> = {
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value | null;
  onChange: (value: Value) => void;
};
