import { format } from 'date-fns/format';

import { toCalendarDate, type CalendarDate } from '@domain/calendarDates';
import type { DownloadStatus, SyncPhase, SyncStatus } from '@domain/syncPhase';

import { formatDate } from './dateLabels';
import { sync } from './en/sync';
import { i18n } from './i18n';

function isTranslatedReason(code: string | null): code is keyof typeof sync.reasons {
  return code !== null && code in sync.reasons;
}

export function formatFailureReason(errorCode: string | null): string {
  return i18n.t(`sync.reasons.${isTranslatedReason(errorCode) ? errorCode : 'unknown'}`);
}

export function formatPhaseMessage(
  phase: SyncPhase,
  status: SyncStatus,
  downloads: DownloadStatus
): string {
  switch (phase) {
    case 'uploading':
    case 'offline':
      return i18n.t(`sync.messages.${phase}`, { count: status.unsyncedCount });
    case 'conflict':
      return i18n.t('sync.messages.conflict', { count: status.conflictCount });
    case 'restoring':
      return i18n.t(`sync.messages.restoring${status.isFirstPullPending ? 'Rows' : 'Files'}`);
    case 'failed':
      return i18n.t('sync.messages.failed', {
        reason: formatFailureReason(status.errorCode ?? downloads.errorCode),
      });
    default:
      return i18n.t(`sync.messages.${phase}`);
  }
}

/** `Today, 19:04` or `9 Jan, 19:04`. */
export function formatSyncTime(instant: string | null, today: CalendarDate): string {
  if (instant === null) {
    return i18n.t('sync.never');
  }
  const date = toCalendarDate(new Date(instant));
  const time = format(instant, i18n.t('sync.timePattern'));
  return date === today
    ? i18n.t('sync.todayAt', { time })
    : i18n.t('sync.dateAt', { date: formatDate(date, 'short', today), time });
}
