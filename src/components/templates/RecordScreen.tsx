import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { EmptyState } from '@components/molecules/EmptyState';
import { ErrorState } from '@components/molecules/ErrorState';
import { LoadingState } from '@components/molecules/LoadingState';
import { ScreenHeader } from '@components/molecules/ScreenHeader';

import { Screen } from './Screen';

interface RecordScreenProps<T> {
  /** Null data means that the record was deleted. */
  query: UseQueryResult<T | null>;
  skeleton?: ReactNode;
  extendsToBottom?: boolean;
  /** Renders the loaded screen, its header included. */
  children(record: T): ReactNode;
}

/** A screen about one record, with its loading, error and deleted states. */
export function RecordScreen<T>({
  query,
  skeleton,
  extendsToBottom,
  children,
}: RecordScreenProps<T>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query.data) {
    return <Screen extendsToBottom={extendsToBottom}>{children(query.data)}</Screen>;
  }
  return (
    <Screen>
      <ScreenHeader />
      {query.isPending && <LoadingState>{skeleton}</LoadingState>}
      {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <EmptyState
          icons={['silverware-variant', 'trash-can-outline']}
          title={t('common.notFoundTitle')}
          message={t('common.notFoundMessage')}
        >
          <PillButton label={t('common.goBack')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
