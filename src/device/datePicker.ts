import type { ComponentType } from 'react';

export type DateChoice = { value: Date; minimumDate: Date };

export type CalendarProps = DateChoice & { onChange: (date: Date) => void };

/** Android shows its calendar in a dialog of its own. On iOS it is a view, which the app has to place. */
export type DatePicker =
  | { kind: 'dialog'; ask(choice: DateChoice): Promise<Date | null> }
  | { kind: 'view'; Calendar: ComponentType<CalendarProps> };
