import type { ReactElement } from 'react';

import type { CalendarProps, DatePicker } from '../../src/device/datePicker';
import { dayOf, startOfDay } from '../../src/lib/calendarDays';

function Calendar({ value, minimumDate, onChange }: CalendarProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={dayOf(value)}
      min={dayOf(minimumDate)}
      onChange={({ target }) => target.value && onChange(startOfDay(target.value))}
      style={{ padding: 12, fontSize: 18 }}
    />
  );
}

export const browserDatePicker: DatePicker = { kind: 'view', Calendar };
