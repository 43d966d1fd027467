import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloatingButton } from '@components/atomic/FloatingButton';
import { PillButton } from '@components/atomic/PillButton';
import { EmptyState } from '@components/molecules/EmptyState';
import { ErrorState } from '@components/molecules/ErrorState';
import { NoMatchState } from '@components/molecules/NoMatchState';
import { SearchField } from '@components/molecules/SearchField';
import type { DishSortOrder } from '@domain/dishList';
import { fetchNextPage } from '@hooks/paging';
import { useDishList } from '@hooks/useDishList';
import { useIsRestoring } from '@hooks/useSyncStatus';
import { GUTTER, SPACING } from '@styles/metrics';

import { DishGrid } from './DishGrid';
import { DishGridSkeleton } from './DishGridSkeleton';

interface DishListContentProps {
  sortOrder: DishSortOrder;
}

export function DishListContent({ sortOrder }: DishListContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const filter = { searchText: searchText.trim(), sortOrder };
  const dishes = useDishList(filter);
  const isRestoring = useIsRestoring();
  const isSearching = filter.searchText !== '';
  const openDishForm = () => navigation.navigate('DishForm', {});
  const hasNoDishes = dishes.data?.length === 0 && !isSearching && !dishes.isPlaceholderData;

  if (dishes.isPending || (hasNoDishes && isRestoring)) {
    return <DishGridSkeleton />;
  }
  if (hasNoDishes) {
    return (
      <EmptyState
        icons={['silverware-variant', 'camera-plus-outline']}
        title={t('dishes.emptyTitle')}
        message={t('dishes.emptyMessage')}
      >
        <PillButton icon='plus' label={t('dishes.add')} onPress={openDishForm} />
      </EmptyState>
    );
  }

  function renderResults(): ReactElement {
    if (!dishes.isSuccess) {
      return <ErrorState error={dishes.error} onRetry={() => void dishes.refetch()} />;
    }
    if (dishes.data.length === 0 && isSearching) {
      return <NoMatchState searchText={searchText} />;
    }
    return (
      <DishGrid dishes={dishes.data} filter={filter} onEndReached={() => fetchNextPage(dishes)} />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('dishes.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      {renderResults()}
      {dishes.isSuccess && (
        <FloatingButton icon='plus' label={t('dishes.add')} onPress={openDishForm} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
