import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '@components/atomic/PillButton';
import { Skeleton } from '@components/atomic/Skeleton';
import { EmptyState } from '@components/molecules/EmptyState';
import { ErrorState } from '@components/molecules/ErrorState';
import { LoadingState } from '@components/molecules/LoadingState';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { ExportList } from '@components/organisms/exports/ExportList';
import { Screen } from '@components/templates/Screen';
import { useExports } from '@hooks/useExports';
import type { ScreenProps } from '@navigation/routes';
import { RADII } from '@styles/metrics';

export function ExportListScreen({ navigation }: ScreenProps<'ExportList'>): ReactElement {
  const { t } = useTranslation();
  const records = useExports();
  return (
    <Screen>
      <ScreenHeader title={t('exportFiles.list.title')} />
      {records.isPending && (
        <LoadingState>
          <Skeleton style={styles.skeleton} />
          <Skeleton style={styles.skeleton} />
          <Skeleton style={styles.skeleton} />
        </LoadingState>
      )}
      {records.isError && (
        <ErrorState error={records.error} onRetry={() => void records.refetch()} />
      )}
      {records.isSuccess && records.data.length > 0 && <ExportList records={records.data} />}
      {records.isSuccess && records.data.length === 0 && (
        <EmptyState
          icons={['file-document-outline', 'export-variant']}
          title={t('exportFiles.list.emptyTitle')}
          message={t('exportFiles.list.emptyMessage')}
        >
          <PillButton
            label={t('exportFiles.list.openDishes')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Dishes' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 106, borderRadius: RADII.card },
});
