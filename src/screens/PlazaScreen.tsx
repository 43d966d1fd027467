import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconAction } from '@components/atomic/IconAction';
import { Skeleton } from '@components/atomic/Skeleton';
import { TabHeader } from '@components/molecules/TabHeader';
import { SnapshotCard } from '@components/organisms/plaza/SnapshotCard';
import { SnapshotList } from '@components/organisms/plaza/SnapshotList';
import {
  SnapshotOverlays,
  type SnapshotOverlay,
} from '@components/organisms/plaza/SnapshotOverlays';
import { Screen } from '@components/templates/Screen';
import { useSnapshotList, type Snapshot } from '@hooks/useSnapshotList';
import { RADII } from '@styles/metrics';

export function PlazaScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useSnapshotList('feed');
  const [overlay, setOverlay] = useState<SnapshotOverlay | null>(null);
  const listRef = useRef<FlashListRef<Snapshot>>(null);
  useScrollToTop(listRef);

  function showNewestPosts(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    list.refresh();
  }

  return (
    <Screen extendsToBottom>
      <TabHeader title={t('common.tabs.Plaza')}>
        <IconAction
          icon='refresh'
          label={t('plaza.refresh')}
          isDisabled={list.isRefreshing}
          onPress={showNewestPosts}
        />
      </TabHeader>
      <SnapshotList
        ref={listRef}
        list={list}
        skeleton={
          <>
            <Skeleton style={styles.imageSkeleton} />
            <Skeleton style={styles.nameSkeleton} />
            <Skeleton style={styles.captionSkeleton} />
            <Skeleton style={styles.imageSkeleton} />
          </>
        }
        emptyTitle={t('plaza.feed.emptyTitle')}
        emptyMessage={t('plaza.feed.emptyMessage')}
        endMessage={t('plaza.feed.end')}
        renderSnapshot={snapshot => (
          <SnapshotCard
            snapshot={snapshot}
            onEnlarge={() => setOverlay({ type: 'viewer', snapshot })}
            onOpenActions={() => setOverlay({ type: 'actions', snapshot })}
          />
        )}
      />
      {overlay && <SnapshotOverlays overlay={overlay} onChange={setOverlay} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  imageSkeleton: { width: '100%', aspectRatio: 1, borderRadius: RADII.card },
  nameSkeleton: { width: '45%', height: 16 },
  captionSkeleton: { width: '80%', height: 16, marginBottom: 20 },
});
