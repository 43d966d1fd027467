import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Skeleton } from '@components/atomic/Skeleton';
import { AttemptMenu } from '@components/dialogs/AttemptMenu';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import type { DishOverview } from '@domain/dishList';
import type { Attempt } from '@domain/entities';
import { fetchNextPage } from '@hooks/paging';
import { GUTTER, SPACING } from '@styles/metrics';

import { DishHeading } from './DishHeading';
import { FirstLatestPair } from './FirstLatestPair';
import { TimelineRow } from './TimelineRow';

interface DishTimelineProps {
  overview: DishOverview;
  attempts: UseInfiniteQueryResult<Attempt[]>;
}

export function DishTimeline({ overview, attempts }: DishTimelineProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dish, firstAttempt, latestAttempt } = overview;
  const [menuAttempt, setMenuAttempt] = useState<Attempt | null>(null);

  return (
    <>
      <FlashList
        data={attempts.data}
        keyExtractor={attempt => attempt.id}
        renderItem={({ item: attempt }) => (
          <TimelineRow
            dish={dish}
            attempt={attempt}
            onPress={() => navigation.navigate('TwinFrame', { remakeId: attempt.id })}
            onOpenMenu={() => setMenuAttempt(attempt)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <DishHeading overview={overview} />
            {firstAttempt && latestAttempt && (
              <FirstLatestPair first={firstAttempt} latest={latestAttempt} />
            )}
            <AppText role='heading' variant='titleLarge'>
              {t('dishes.detail.timeline')}
            </AppText>
          </View>
        }
        ListFooterComponent={
          <>
            {attempts.isPending && <Skeleton style={styles.skeletonRow} />}
            {attempts.isError && (
              <ErrorNotice error={attempts.error} onRetry={() => void attempts.refetch()} />
            )}
          </>
        }
        onEndReached={() => fetchNextPage(attempts)}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {menuAttempt && (
        <AttemptMenu dish={dish} attempt={menuAttempt} onClose={() => setMenuAttempt(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  header: { gap: SPACING.lg, paddingBottom: SPACING.xs },
  skeletonRow: { height: 104, marginTop: SPACING.sm },
});
