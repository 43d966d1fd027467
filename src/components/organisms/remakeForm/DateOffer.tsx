import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@components/molecules/InlineNotice';
import type { CalendarDate } from '@domain/calendarDates';
import { useToday } from '@hooks/useToday';
import { formatDate } from '@translations/dateLabels';

interface DateOfferProps {
  cookedOn: CalendarDate;
  capturedOn: CalendarDate | null;
  lastNightDate: CalendarDate | null;
  onAccept(date: CalendarDate): void;
}

/** Suggests a likelier date than `cookedOn`: the photo's, or last night's in the small hours. */
export function DateOffer({
  cookedOn,
  capturedOn,
  lastNightDate,
  onAccept,
}: DateOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();

  if (lastNightDate && cookedOn === today && (capturedOn ?? today) >= lastNightDate) {
    return (
      <InlineNotice
        icon='weather-night'
        message={t('remakeForm.lastNightOffer')}
        action={{ label: t('dates.lastNight'), onPress: () => onAccept(lastNightDate) }}
      />
    );
  }
  if (capturedOn && capturedOn !== cookedOn) {
    return (
      <InlineNotice
        icon='calendar-outline'
        message={t('remakeForm.captureDateOffer', {
          date: formatDate(capturedOn, 'medium', today),
        })}
        action={{ label: t('remakeForm.useCaptureDate'), onPress: () => onAccept(capturedOn) }}
      />
    );
  }
  return null;
}
