import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { countDaysBetween, type CalendarDate } from '@domain/calendarDates';
import { useAdapters } from '@hooks/useServices';
import { useToday } from '@hooks/useToday';
import { formatDate, formatRelativeDate } from '@translations/dateLabels';

import { PickerField } from './PickerField';

interface CookedOnFieldProps {
  value: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function CookedOnField({ value, onChange }: CookedOnFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isTodayOrLastNight = [0, 1].includes(countDaysBetween(value, today));
  const dateLabel = isTodayOrLastNight
    ? t('remakeForm.dateWithName', {
        name: formatRelativeDate(value, today),
        date: formatDate(value, 'short', today),
      })
    : formatDate(value, 'medium', today);
  return (
    <>
      <PickerField
        label={t('remakeForm.cookedOn')}
        value={dateLabel}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      <DatePicker
        isVisible={isPickerOpen}
        date={value}
        maximumDate={today}
        onConfirm={date => {
          setIsPickerOpen(false);
          onChange(date);
        }}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}
