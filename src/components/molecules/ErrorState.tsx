import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { getErrorMessage } from '@translations/errorMessages';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icons={['pot-steam-outline', 'alert-circle-outline']}
      title={t('common.errorTitle')}
      message={getErrorMessage(error)}
    >
      <PillButton icon='refresh' label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
