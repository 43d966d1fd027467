import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@components/atomic/IconAction';
import { ActionSheet } from '@components/dialogs/ActionSheet';
import { DISH_SORT_ORDERS, type DishSortOrder } from '@domain/dishList';
import { useDishList, useSaveDishSortOrder } from '@hooks/useDishList';

const ICONS = {
  lastCooked: 'clock-outline',
  name: 'sort-alphabetical-variant',
  remakeCount: 'repeat',
} as const;

interface DishSortButtonProps {
  sortOrder: DishSortOrder;
}

export function DishSortButton({ sortOrder }: DishSortButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const saveSortOrder = useSaveDishSortOrder();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dishes = useDishList({ searchText: '', sortOrder });

  if (!dishes.data?.length) {
    return null;
  }
  return (
    <>
      <IconAction icon='sort' label={t('dishes.sort')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ActionSheet
          title={t('dishes.sort')}
          actions={DISH_SORT_ORDERS.map(order => ({
            title: t(`dishes.sortOrders.${order}`),
            icon: ICONS[order],
            isSelected: order === sortOrder,
            onPress: () => saveSortOrder.mutate(order),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
