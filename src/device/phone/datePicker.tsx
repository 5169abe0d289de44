import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '../../styles/theme';
import type { CalendarProps, DateChoice, DatePicker } from '../datePicker';

function askInDialog(choice: DateChoice): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...choice,
      mode: 'date',
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function Calendar({ onChange, ...choice }: CalendarProps): ReactElement {
  return (
    <DateTimePicker
      {...choice}
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={colors.primary}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const phoneDatePicker: DatePicker =
  Platform.OS === 'android' ? { kind: 'dialog', ask: askInDialog } : { kind: 'view', Calendar };
