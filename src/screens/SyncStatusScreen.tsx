import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { BackupActions } from '@components/organisms/sync/BackupActions';
import { BackupDetails } from '@components/organisms/sync/BackupDetails';
import { BackupStatusCard } from '@components/organisms/sync/BackupStatusCard';
import { Screen } from '@components/templates/Screen';
import { layout } from '@styles/layout';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('sync.title')} />
      <ScrollView tabIndex={0} contentContainerStyle={layout.scrollContent}>
        <BackupStatusCard />
        <BackupDetails />
        <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.gutter}>
          {t('sync.privacyNote')}
        </AppText>
      </ScrollView>
      <BackupActions />
    </Screen>
  );
}
