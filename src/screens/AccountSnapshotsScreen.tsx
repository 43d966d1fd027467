import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@components/atomic/Skeleton';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { AccountSnapshotRow } from '@components/organisms/plaza/AccountSnapshotRow';
import { SnapshotList } from '@components/organisms/plaza/SnapshotList';
import {
  SnapshotOverlays,
  type SnapshotOverlay,
} from '@components/organisms/plaza/SnapshotOverlays';
import { Screen } from '@components/templates/Screen';
import { useSnapshotList } from '@hooks/useSnapshotList';
import { RADII } from '@styles/metrics';

export function AccountSnapshotsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useSnapshotList('account');
  const [overlay, setOverlay] = useState<SnapshotOverlay | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('plaza.locker.title')} />
      <SnapshotList
        list={list}
        skeleton={[0, 1, 2].map(index => (
          <Skeleton key={index} style={styles.rowSkeleton} />
        ))}
        emptyTitle={t('plaza.locker.emptyTitle')}
        emptyMessage={t('plaza.locker.emptyMessage')}
        renderSnapshot={snapshot => (
          <AccountSnapshotRow
            snapshot={snapshot}
            onEnlarge={() => setOverlay({ type: 'viewer', snapshot })}
            onDelete={() => setOverlay({ type: 'delete', snapshot })}
          />
        )}
      />
      {overlay && <SnapshotOverlays overlay={overlay} onChange={setOverlay} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rowSkeleton: { height: 142, borderRadius: RADII.card },
});
