import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@components/molecules/ListRow';
import type { Dish } from '@domain/entities';
import { useDeleteDish } from '@hooks/useDish';
import { GUTTER } from '@styles/metrics';

import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';

interface DishMenuProps {
  dish: Pick<Dish, 'id' | 'name'>;
  remakeCount: number;
  onClose(): void;
  onDeleted?(): void;
}

/** A dish's actions. Delete replaces the sheet with its confirmation. */
export function DishMenu({ dish, remakeCount, onClose, onDeleted }: DishMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDish = useDeleteDish();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function openForm(routeName: 'RemakeForm' | 'DishForm'): void {
    onClose();
    navigation.navigate(routeName, { dishId: dish.id });
  }

  if (isConfirmingDeletion) {
    return (
      <ConfirmDialog
        title={t('dishes.deleteDialog.title', { name: dish.name })}
        message={t('dishes.deleteDialog.message', { count: remakeCount })}
        confirmLabel={t('dishes.delete')}
        isDestructive
        isLoading={deleteDish.isPending}
        onConfirm={() => deleteDish.mutate(dish.id, { onSuccess: onDeleted, onSettled: onClose })}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title={dish.name} onClose={onClose}>
      <View style={styles.rows}>
        <ListRow
          icon='camera-plus-outline'
          title={t('remakes.add')}
          onPress={() => openForm('RemakeForm')}
        />
        <ListRow
          icon='pencil-outline'
          title={t('dishes.edit')}
          onPress={() => openForm('DishForm')}
        />
        <ListRow
          icon='trash-can-outline'
          title={t('dishes.delete')}
          isDestructive
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -GUTTER },
});
