import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card } from '@components/atomic/Card';
import { ListRow } from '@components/molecules/ListRow';
import { TabHeader } from '@components/molecules/TabHeader';
import { CoinBalancePill } from '@components/organisms/account/CoinBalancePill';
import { WeekBoard } from '@components/organisms/account/WeekBoard';
import { PHASE_ICONS } from '@components/organisms/sync/phaseIcons';
import { Screen } from '@components/templates/Screen';
import { useAccount } from '@hooks/useAccount';
import { useCoinBalance } from '@hooks/useCoinBalance';
import { useExportCount } from '@hooks/useExportCount';
import { useSyncPhase, useSyncStatusLabel } from '@hooks/useSyncStatus';
import { layout } from '@styles/layout';

/** Counts that come from the server are left out until they arrive; nothing here waits for them. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useCoinBalance();
  const snapshotCount = useAccount().data?.snapshotCount;
  const exportCount = useExportCount();
  const syncPhase = useSyncPhase();
  const syncStatusLabel = useSyncStatusLabel();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const openCoinBalance = () => navigation.navigate('CoinBalance');

  return (
    <Screen extendsToBottom>
      <TabHeader title={t('common.tabs.Account')}>
        {balance !== null && <CoinBalancePill balance={balance} onPress={openCoinBalance} />}
      </TabHeader>
      <ScrollView ref={scrollRef} contentContainerStyle={layout.scrollContent}>
        <WeekBoard />
        <Card>
          <ListRow
            icon='circle-multiple-outline'
            title={t('account.coinBalance')}
            value={balance === null ? undefined : t('coins.count', { count: balance })}
            isLink
            onPress={openCoinBalance}
          />
          <ListRow
            icon='storefront-outline'
            title={t('account.snapshots')}
            value={snapshotCount ? t('account.snapshotCount', { count: snapshotCount }) : undefined}
            isLink
            onPress={() => navigation.navigate('AccountSnapshots')}
          />
          <ListRow
            icon='file-document-outline'
            title={t('account.exports')}
            value={exportCount ? String(exportCount) : undefined}
            isLink
            onPress={() => navigation.navigate('ExportList')}
          />
        </Card>
        <Card>
          <ListRow
            icon={PHASE_ICONS[syncPhase].name}
            title={t('account.syncStatus')}
            value={syncStatusLabel}
            isLink
            onPress={() => navigation.navigate('SyncStatus')}
          />
          <ListRow
            icon='cog-outline'
            title={t('settings.title')}
            isLink
            onPress={() => navigation.navigate('Settings')}
          />
          <ListRow
            icon='scale-balance'
            title={t('legal.title')}
            isLink
            onPress={() => navigation.navigate('LegalIndex')}
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}
