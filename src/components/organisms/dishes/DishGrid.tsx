import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DishMenu } from '@components/dialogs/DishMenu';
import type { DishFilter, DishSummary } from '@domain/dishList';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, SPACING } from '@styles/metrics';

import { DishCard } from './DishCard';

const MIN_THREE_COLUMN_WIDTH = 600;
const CELL_PADDING = SPACING.md / 2;

interface DishGridProps {
  dishes: DishSummary[];
  filter: DishFilter;
  onEndReached(): void;
}

export function DishGrid({ dishes, filter, onEndReached }: DishGridProps): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlashListRef<DishSummary>>(null);
  const [menuDish, setMenuDish] = useState<DishSummary | null>(null);
  const { searchText, sortOrder } = filter;

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [searchText, sortOrder]);

  return (
    <>
      <FlashList
        ref={listRef}
        data={dishes}
        numColumns={width < MIN_THREE_COLUMN_WIDTH ? 2 : 3}
        keyExtractor={dish => dish.id}
        renderItem={({ item: dish }) => (
          <View style={styles.cell}>
            <DishCard
              dish={dish}
              searchText={searchText}
              onPress={() => navigation.navigate('DishDetail', { dishId: dish.id })}
              onLongPress={() => setMenuDish(dish)}
            />
          </View>
        )}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        // Otherwise a dish that moves to the top would be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode='on-drag'
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.content}
      />
      {menuDish && (
        <DishMenu
          dish={menuDish}
          remakeCount={menuDish.remakeCount}
          onClose={() => setMenuDish(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER - CELL_PADDING, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.lg },
});
