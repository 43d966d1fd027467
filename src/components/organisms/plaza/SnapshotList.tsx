import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { PillButton } from '@components/atomic/PillButton';
import { EmptyState } from '@components/molecules/EmptyState';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { ErrorState } from '@components/molecules/ErrorState';
import { InlineNotice } from '@components/molecules/InlineNotice';
import { LoadingState } from '@components/molecules/LoadingState';
import type { Snapshot, SnapshotListState } from '@hooks/useSnapshotList';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { SnapshotListFooter } from './SnapshotListFooter';

interface SnapshotListProps {
  ref?: Ref<FlashListRef<Snapshot>>;
  list: SnapshotListState;
  skeleton: ReactNode;
  emptyTitle: string;
  emptyMessage: string;
  /** Shown after the last page. */
  endMessage?: string;
  renderSnapshot(snapshot: Snapshot): ReactElement;
}

/** A paged list of posts, with its loading, offline, error and empty states. */
export function SnapshotList({
  ref,
  list,
  skeleton,
  emptyTitle,
  emptyMessage,
  endMessage,
  renderSnapshot,
}: SnapshotListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { query, snapshots, isOffline, isRefreshing, refresh } = list;
  const retry = { label: t('common.retry'), onPress: refresh };

  if (query.isPending) {
    return <LoadingState>{skeleton}</LoadingState>;
  }
  if (snapshots.length === 0 && isOffline) {
    return (
      <EmptyState
        icons={['storefront-outline', 'cloud-off-outline']}
        title={t('common.offline')}
        message={t('plaza.offlineMessage')}
      >
        <PillButton {...retry} variant='tonal' icon='refresh' isLoading={isRefreshing} />
      </EmptyState>
    );
  }
  if (snapshots.length === 0 && query.isError) {
    return <ErrorState error={query.error} onRetry={refresh} />;
  }
  if (snapshots.length === 0 && !query.hasNextPage) {
    return (
      <EmptyState
        icons={['storefront-outline', 'image-multiple-outline']}
        title={emptyTitle}
        message={emptyMessage}
      >
        <PillButton
          label={t('plaza.chooseRemake')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Remakes' }, { pop: true })}
        />
      </EmptyState>
    );
  }

  function loadNextPage(): void {
    // A second fetch would cancel a reload in progress; after a failure the footer offers the retry.
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <>
      {isOffline && (
        <View style={styles.banner}>
          <InlineNotice icon='cloud-off-outline' message={t('plaza.offline')} action={retry} />
        </View>
      )}
      {!isOffline && query.isRefetchError && (
        <View style={styles.banner}>
          <ErrorNotice error={query.error} onRetry={refresh} />
        </View>
      )}
      <FlashList
        ref={ref}
        data={snapshots}
        keyExtractor={snapshot => snapshot.id}
        renderItem={({ item }) => <View style={styles.item}>{renderSnapshot(item)}</View>}
        // Keeping the position would leave the posts that a refresh brings above the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListFooterComponent={
          <SnapshotListFooter query={query} endMessage={isOffline ? undefined : endMessage} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { ...layout.gutter, paddingBottom: SPACING.md },
  item: { ...layout.gutter, paddingBottom: SPACING.lg },
});
