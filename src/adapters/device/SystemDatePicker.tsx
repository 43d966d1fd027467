import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useTheme } from 'react-native-paper';

import { toCalendarDate, toLocalDate } from '@domain/calendarDates';

import type { DatePickerProps } from '../system';

export function SystemDatePicker(props: DatePickerProps): ReactElement {
  const theme = useTheme();
  return (
    <DateTimePickerModal
      mode='date'
      isVisible={props.isVisible}
      date={toLocalDate(props.date)}
      maximumDate={toLocalDate(props.maximumDate)}
      isDarkModeEnabled={theme.dark}
      themeVariant={theme.dark ? 'dark' : 'light'}
      buttonTextColorIOS={theme.colors.primary}
      onConfirm={date => props.onConfirm(toCalendarDate(date))}
      onCancel={props.onCancel}
    />
  );
}
