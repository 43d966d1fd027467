import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@components/molecules/InlineNotice';
import type { CalendarDate } from '@domain/calendarDates';
import { suggestDate, type DateHints } from '@domain/remakeForm';
import { useToday } from '@hooks/useToday';
import { formatDate } from '@translations/dateLabels';

interface DateOfferProps extends DateHints {
  cookedOn: CalendarDate;
  onAccept(date: CalendarDate): void;
}

export function DateOffer({ cookedOn, onAccept, ...hints }: DateOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const date = suggestDate(cookedOn, today, hints);

  if (date === null) {
    return null;
  }
  if (date === hints.lastNightDate) {
    return (
      <InlineNotice
        icon='weather-night'
        message={t('remakeForm.lastNightOffer')}
        action={{ label: t('dates.lastNight'), onPress: () => onAccept(date) }}
      />
    );
  }
  return (
    <InlineNotice
      icon='calendar-outline'
      message={t('remakeForm.captureDateOffer', { date: formatDate(date, 'medium', today) })}
      action={{ label: t('remakeForm.useCaptureDate'), onPress: () => onAccept(date) }}
    />
  );
}
