import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DishMenu } from '@components/dialogs/DishMenu';
import type { DishFilter, DishSummary } from '@domain/dishList';
import { layout } from '@styles/layout';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, SPACING } from '@styles/metrics';

import { DishCard } from './DishCard';

const MIN_THREE_COLUMN_WIDTH = 600;

/** The last row ends in empty cells. */
type GridRow = (DishSummary | undefined)[];

interface DishGridProps {
  dishes: DishSummary[];
  filter: DishFilter;
  onEndReached(): void;
}

/** FlashList's own `numColumns` overlaps two rows when the tallest card moves to another column. */
function splitIntoRows(dishes: DishSummary[], columnCount: number): GridRow[] {
  return Array.from({ length: Math.ceil(dishes.length / columnCount) }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, index) => dishes[rowIndex * columnCount + index])
  );
}

export function DishGrid({ dishes, filter, onEndReached }: DishGridProps): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const [menuDish, setMenuDish] = useState<DishSummary | null>(null);
  const { searchText, sortOrder } = filter;

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [searchText, sortOrder]);

  const renderCell = (dish: DishSummary | undefined, columnIndex: number) => (
    <View key={columnIndex} style={layout.fill}>
      {dish && (
        <DishCard
          dish={dish}
          searchText={searchText}
          onPress={() => navigation.navigate('DishDetail', { dishId: dish.id })}
          onLongPress={() => setMenuDish(dish)}
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={splitIntoRows(dishes, width < MIN_THREE_COLUMN_WIDTH ? 2 : 3)}
        renderItem={({ item: row }) => <View style={styles.row}>{row.map(renderCell)}</View>}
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
  content: { paddingHorizontal: GUTTER, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  row: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.lg },
});
