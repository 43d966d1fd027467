import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native-gesture-handler';

import type { Attempt } from '@domain/entities';

interface AttemptFilmstripProps {
  attempts: Attempt[];
  /** The query that loads older attempts at the end of the strip. */
  pages: UseInfiniteQueryResult;
  renderAttempt(attempt: Attempt): ReactElement;
}

/** A horizontal list that fills its parent's height. */
export function AttemptFilmstrip({
  attempts,
  pages,
  renderAttempt,
}: AttemptFilmstripProps): ReactElement {
  return (
    <FlashList
      horizontal
      data={attempts}
      keyExtractor={attempt => attempt.id}
      renderItem={({ item }) => renderAttempt(item)}
      // On Android, only Gesture Handler's scroll view scrolls inside a bottom sheet.
      renderScrollComponent={ScrollView}
      showsHorizontalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => pages.hasNextPage && void pages.fetchNextPage()}
    />
  );
}
