import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { ListRow } from '@components/molecules/ListRow';
import { useReportSnapshot, type ReportReason } from '@hooks/useSnapshotActions';
import { GUTTER } from '@styles/metrics';
import { getSnapshotErrorMessage } from '@translations/plazaLabels';

import { Sheet } from './Sheet';

const REASONS: ReportReason[] = ['spam', 'offensive', 'other'];

interface ReportSheetProps {
  snapshotId: string;
  onClose(): void;
}

export function ReportSheet({ snapshotId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const report = useReportSnapshot(snapshotId);
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);

  return (
    <Sheet title={t('plaza.report.title')} isDismissible={!report.isPending} onClose={onClose}>
      <AppText color='onSurfaceVariant'>{t('plaza.report.message')}</AppText>
      <View role='radiogroup' aria-label={t('plaza.report.reasonLabel')} style={styles.rows}>
        {REASONS.map(reason => (
          <ListRow
            key={reason}
            icon={reason === selectedReason ? 'radiobox-marked' : 'radiobox-blank'}
            title={t(`plaza.report.reasons.${reason}.title`)}
            description={t(`plaza.report.reasons.${reason}.description`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      {report.error && (
        <ErrorNotice error={report.error} message={getSnapshotErrorMessage(report.error)} />
      )}
      <PillButton
        label={t('plaza.report.confirm')}
        isDisabled={selectedReason === null}
        isLoading={report.isPending}
        onPress={() => selectedReason && report.mutate(selectedReason, { onSuccess: onClose })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -GUTTER },
});
