import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { SearchField } from '@components/molecules/SearchField';
import { DishRow } from '@components/organisms/dishes/DishRow';
import { normalizeSearchText } from '@domain/text';
import { fetchNextPage } from '@hooks/paging';
import { useSaveDish } from '@hooks/useDish';
import { useDishList } from '@hooks/useDishList';
import { dishFormSchema } from '@schemas/dishFormSchema';

import { Sheet } from './Sheet';

interface DishPickerSheetProps {
  onClose(): void;
}

/** Opens the remake form for a listed dish, or for a new one named as the search text. */
export function DishPickerSheet({ onClose }: DishPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const dishes = useDishList({ searchText: searchText.trim(), sortOrder: 'lastCooked' });
  const saveDish = useSaveDish(null);

  const searchName = normalizeSearchText(searchText.trim());
  const isNameTaken = dishes.data?.some(dish => normalizeSearchText(dish.name) === searchName);
  const typedDish = dishFormSchema.safeParse({ name: searchText, coverPhoto: null }).data;
  const newDish = isNameTaken ? undefined : typedDish;

  function openRemakeForm(dishId: string): void {
    onClose();
    navigation.navigate('RemakeForm', { dishId });
  }

  function addDish(): void {
    if (newDish) {
      saveDish.mutate(newDish, { onSuccess: openRemakeForm });
    } else {
      onClose();
      navigation.navigate('DishForm', { opensRemakeForm: true });
    }
  }

  return (
    <Sheet title={t('remakes.dishPicker.title')} onClose={onClose}>
      <SearchField
        label={t('remakes.dishPicker.search')}
        value={searchText}
        onChangeText={setSearchText}
        isInSheet
      />
      {dishes.isError && <ErrorNotice error={dishes.error} onRetry={() => void dishes.refetch()} />}
      {dishes.data?.map(dish => (
        <DishRow key={dish.id} dish={dish} onPress={() => openRemakeForm(dish.id)} />
      ))}
      {dishes.hasNextPage && (
        <PillButton
          variant='text'
          label={t('remakes.dishPicker.showMore')}
          onPress={() => fetchNextPage(dishes)}
        />
      )}
      {saveDish.isError && <ErrorNotice error={saveDish.error} />}
      <PillButton
        variant='tonal'
        icon='plus'
        label={
          newDish
            ? t('remakes.dishPicker.addNamedDish', { name: newDish.name })
            : t('remakes.dishPicker.addDish')
        }
        isLoading={saveDish.isPending}
        onPress={addDish}
      />
    </Sheet>
  );
}
