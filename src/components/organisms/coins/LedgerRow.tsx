import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atomic/AppText';
import { ListRow } from '@components/molecules/ListRow';
import { toCalendarDate } from '@domain/calendarDates';
import { useLedgerEntryTitle } from '@hooks/useCoinLedger';
import { useToday } from '@hooks/useToday';
import type { LedgerEntry } from '@services/coins/ledgerService';
import { formatDate } from '@translations/dateLabels';

interface LedgerRowProps {
  entry: LedgerEntry;
}

function getEntryName({ kind, exportType }: LedgerEntry, t: TFunction): string {
  if (exportType) {
    const type = t(`exportFiles.types.${exportType}`);
    return kind === 'export' ? type : t('coins.history.refund', { type });
  }
  return kind === 'purchase' ? t('coins.history.purchase') : t('coins.history.welcome');
}

export function LedgerRow({ entry }: LedgerRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const sourceTitle = useLedgerEntryTitle(entry);
  const date = toCalendarDate(new Date(entry.createdAt));
  const dateLabel = date === today ? t('dates.today') : formatDate(date, 'short', today);
  const isCredit = entry.delta > 0;
  return (
    <ListRow
      title={getEntryName(entry, t)}
      description={sourceTitle ? `${sourceTitle} · ${dateLabel}` : dateLabel}
      trailing={
        <AppText variant='labelLarge' color={isCredit ? 'primary' : 'onSurface'}>
          {`${isCredit ? '+' : '−'}${Math.abs(entry.delta)}`}
        </AppText>
      }
    />
  );
}
