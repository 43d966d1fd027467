import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { ActionSheet, type SheetAction } from '@components/dialogs/ActionSheet';
import { ConfirmDialog } from '@components/dialogs/ConfirmDialog';
import { EXPORT_COSTS, type ExportRecord } from '@domain/exports';
import { useDeleteExport, useSettleExport, useShareExport } from '@hooks/useExports';
import { GUTTER, SPACING } from '@styles/metrics';

import { ExportRow } from './ExportRow';

interface ExportListProps {
  records: ExportRecord[];
}

export function ExportList({ records }: ExportListProps): ReactElement {
  const { t } = useTranslation();
  const share = useShareExport();
  const settle = useSettleExport();
  const deletion = useDeleteExport();
  const [menuExportId, setMenuExportId] = useState<string | null>(null);
  const [recordToDelete, setRecordToDelete] = useState<ExportRecord | null>(null);
  const menuRecord = records.find(record => record.id === menuExportId);

  function getMainAction(record: ExportRecord): SheetAction {
    return record.status === 'completed'
      ? {
          title: t('exportFiles.list.share'),
          icon: 'export-variant',
          onPress: () => share.mutate(record),
        }
      : {
          title: t('exportFiles.list.finish'),
          icon: 'refresh',
          onPress: () => settle.mutate({ exportId: record.id, action: 'finish' }),
        };
  }

  /** An unfinished export cannot be deleted, because its record is what brings the coins back. */
  function getRemovalAction(record: ExportRecord): SheetAction {
    return record.status === 'completed'
      ? {
          title: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => setRecordToDelete(record),
        }
      : {
          title: t('exportFiles.list.cancel'),
          icon: 'cash-refund',
          onPress: () => settle.mutate({ exportId: record.id, action: 'cancel' }),
        };
  }

  return (
    <>
      <FlashList
        data={records}
        keyExtractor={record => record.id}
        renderItem={({ item: record }) => (
          <ExportRow
            record={record}
            isBusy={settle.isPending && settle.variables.exportId === record.id}
            onPress={getMainAction(record).onPress}
            onShowActions={() => setMenuExportId(record.id)}
          />
        )}
        ListHeaderComponent={
          <AppText variant='bodySmall' color='onSurfaceVariant' style={styles.hint}>
            {t('exportFiles.list.hint')}
          </AppText>
        }
        contentContainerStyle={styles.content}
      />
      {menuRecord && (
        <ActionSheet
          title={menuRecord.fileName}
          actions={[getMainAction(menuRecord), getRemovalAction(menuRecord)]}
          onClose={() => setMenuExportId(null)}
        />
      )}
      {recordToDelete && (
        <ConfirmDialog
          title={t('exportFiles.list.deleteTitle')}
          message={t('exportFiles.list.deleteMessage', {
            fileName: recordToDelete.fileName,
            cost: EXPORT_COSTS[recordToDelete.request.type],
          })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => {
            deletion.mutate(recordToDelete.id);
            setRecordToDelete(null);
          }}
          onCancel={() => setRecordToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  hint: { marginBottom: SPACING.md },
});
