import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { InlineNotice } from '@components/molecules/InlineNotice';
import type { ExportRun } from '@hooks/useExportRun';

interface ExportFailureNoticeProps {
  run: ExportRun;
  cost: number;
}

/** Says why the last run gave no file, and where the coins are. */
export function ExportFailureNotice({ run, cost }: ExportFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { outcome, cancellationCode, error } = run;

  if (error) {
    return <ErrorNotice error={error} />;
  }
  if (outcome?.status === 'interrupted') {
    const key = outcome.record.status === 'refunding' ? 'refundInterrupted' : 'interrupted';
    const message = t(`exportFiles.${key}`, { cost });
    return <InlineNotice tone='warning' icon='progress-clock' message={message} />;
  }
  // The checkout explains a refused spend.
  if (outcome?.status !== 'cancelled' || cancellationCode === 'insufficient_coins') {
    return null;
  }
  const key = cancellationCode === 'storage_full' ? 'refundedStorageFull' : 'refunded';
  return <ErrorNotice error={outcome.cause} message={t(`exportFiles.${key}`, { cost })} />;
}
