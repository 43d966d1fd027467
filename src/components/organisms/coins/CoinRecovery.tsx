import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@components/dialogs/ConfirmDialog';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { EXPORT_COSTS } from '@domain/exports';
import { useCoinRecovery, useRefundSpends, useUnrecordedSpends } from '@hooks/useCoinRecovery';

/** Settles unfinished exports and purchases, and offers to refund spends without a record here. */
export function CoinRecovery(): ReactElement | null {
  const { t } = useTranslation();
  const spends = useUnrecordedSpends();
  const refund = useRefundSpends();
  const [isDeclined, setIsDeclined] = useState(false);
  useCoinRecovery();

  if (spends.length === 0 || isDeclined || refund.isSuccess) {
    return null;
  }
  const coinCount = spends.reduce((total, spend) => total + EXPORT_COSTS[spend.type], 0);
  return (
    <ConfirmDialog
      title={t('exportFiles.recovery.offerTitle', { count: spends.length })}
      message={t('exportFiles.recovery.offerMessage', { coinCount })}
      confirmLabel={t('exportFiles.recovery.offerConfirm', { coinCount })}
      cancelLabel={t('exportFiles.recovery.offerCancel')}
      isLoading={refund.isPending}
      onConfirm={() => refund.mutate(spends)}
      onCancel={() => setIsDeclined(true)}
    >
      {refund.isError && <ErrorNotice error={refund.error} />}
    </ConfirmDialog>
  );
}
