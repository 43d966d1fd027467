import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Card } from '@components/atomic/Card';
import { Skeleton } from '@components/atomic/Skeleton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { ListRow } from '@components/molecules/ListRow';
import { useBackupSummary, useSyncStatus } from '@hooks/useSyncStatus';
import { useToday } from '@hooks/useToday';
import { RADII, SPACING } from '@styles/metrics';
import { formatSyncTime } from '@translations/syncLabels';

import { FailedRecordRow } from './FailedRecordRow';

export function BackupDetails(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { unsyncedCount, lastSyncedAt } = useSyncStatus();
  const summary = useBackupSummary();

  if (summary.isPending) {
    return <Skeleton style={styles.skeleton} />;
  }
  if (summary.isError) {
    return <ErrorNotice error={summary.error} onRetry={() => void summary.refetch()} />;
  }
  const { dishCount, remakeCount, failedRecords } = summary.data;
  return (
    <>
      {failedRecords.length > 0 && (
        <Card style={styles.failures}>
          <AppText role='heading' variant='titleMedium' style={styles.heading}>
            {t('sync.errorMark')}
          </AppText>
          {failedRecords.map(record => (
            <FailedRecordRow key={record.remake?.id ?? record.dish.id} record={record} />
          ))}
        </Card>
      )}
      <Card>
        <ListRow icon='silverware-variant' title={t('sync.rows.dishes')} value={`${dishCount}`} />
        <ListRow icon='weather-night' title={t('sync.rows.remakes')} value={`${remakeCount}`} />
        <ListRow
          icon='tray-arrow-up'
          title={t('sync.rows.unsynced')}
          value={unsyncedCount === 0 ? t('sync.nothing') : `${unsyncedCount}`}
        />
        <ListRow
          icon='clock-outline'
          title={t('sync.rows.lastSynced')}
          value={formatSyncTime(lastSyncedAt, today)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 218, borderRadius: RADII.card },
  failures: { paddingBottom: SPACING.sm },
  heading: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
