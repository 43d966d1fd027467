import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '@components/atomic/PillButton';
import type { RemakeListRow } from '@domain/remakeList';
import { fetchNextPage } from '@hooks/paging';
import type { RemakeList } from '@hooks/useRemakeList';
import { FLOATING_BUTTON_CLEARANCE, GUTTER } from '@styles/metrics';

import { DateHeader } from './DateHeader';
import { RemakeCard } from './RemakeCard';

interface RemakeRowsProps {
  list: RemakeList;
  searchText: string;
}

export function RemakeRows({ list, searchText }: RemakeRowsProps): ReactElement {
  const { t } = useTranslation();
  const { query, windowKey, showNewer, showOlder } = list;
  const listRef = useRef<FlashListRef<RemakeListRow>>(null);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [windowKey]);

  return (
    <FlashList
      ref={listRef}
      data={query.data?.rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item: row }) =>
        row.type === 'date' ? (
          <DateHeader date={row.date} />
        ) : (
          <RemakeCard comparison={row.comparison} searchText={searchText} />
        )
      }
      ListHeaderComponent={
        showNewer && (
          <PillButton
            variant='tonal'
            icon='arrow-up'
            label={t('remakes.showNewer')}
            onPress={showNewer}
          />
        )
      }
      ListFooterComponent={
        showOlder && (
          <PillButton
            variant='tonal'
            icon='arrow-down'
            label={t('remakes.showOlder')}
            onPress={showOlder}
          />
        )
      }
      onEndReached={() => fetchNextPage(query)}
      onEndReachedThreshold={2}
      // Otherwise a new remake would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
