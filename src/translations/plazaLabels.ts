import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { ApiError } from '@api/ApiError';
import { toCalendarDate } from '@domain/calendarDates';

import { formatDate } from './dateLabels';
import { getErrorMessage } from './errorMessages';
import { i18n } from './i18n';

/** `Just now`, `5 min ago`, `2 h ago`, and from 24 hours the date. `createdAt` is in Unix milliseconds. */
export function formatSnapshotAge(createdAt: number, now: Date): string {
  const minuteCount = differenceInMinutes(now, createdAt);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) {
    return i18n.t('plaza.age.now');
  }
  if (hourCount < 1) {
    return i18n.t('plaza.age.minutes', { count: minuteCount });
  }
  return hourCount < 24
    ? i18n.t('plaza.age.hours', { count: hourCount })
    : formatDate(toCalendarDate(new Date(createdAt)), 'short', toCalendarDate(now));
}

function formatDailyLimit(retryAt: number, now: Date): string {
  // Rounded up, so that a post at the stated minute succeeds.
  const retryTime = roundToNearestMinutes(retryAt, { roundingMethod: 'ceil' });
  const time = retryTime.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return isSameDay(retryTime, now)
    ? i18n.t('plaza.errors.dailyLimitToday', { time })
    : i18n.t('plaza.errors.dailyLimitTomorrow', { time });
}

export function getPostErrorMessage(error: unknown, now: Date): string {
  const body = error instanceof ApiError ? error.body : null;
  if (body?.code === 'daily_post_limit' && body.retryAt !== undefined) {
    return formatDailyLimit(body.retryAt, now);
  }
  if (body?.code === 'prohibited_word' && body.word !== undefined) {
    return i18n.t('plaza.errors.prohibitedWord', { word: body.word });
  }
  return body?.code === 'posting_barred' ? i18n.t('plaza.errors.barred') : getErrorMessage(error);
}

/** For a failed report, block or deletion. */
export function getSnapshotErrorMessage(error: unknown): string {
  const isGone = error instanceof ApiError && error.code === 'not_found';
  return isGone ? i18n.t('plaza.errors.gone') : getErrorMessage(error);
}
