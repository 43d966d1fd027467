import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@components/molecules/InlineNotice';
import { useDeliverPurchases } from '@hooks/usePurchases';
import { useAdapters } from '@hooks/useServices';
import type { DeliveryProblem } from '@services/coins/purchaseState';

interface DeliveryNoticeProps {
  problem: DeliveryProblem;
}

/** Explains a purchase that the store has charged for and the server has not credited. */
export function DeliveryNotice({ problem }: DeliveryNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { contactEmail } = useAdapters().configuration;
  const delivery = useDeliverPurchases();
  const canRetry = problem !== 'otherKitchen' && !delivery.isPending;
  return (
    <InlineNotice
      tone='warning'
      icon='receipt-text-clock-outline'
      message={t(`coins.purchase.${problem}`, { email: contactEmail })}
      action={canRetry ? { label: t('common.retry'), onPress: () => delivery.mutate() } : undefined}
    />
  );
}
