import type { ReactElement } from 'react';

import { DishForm } from '@components/organisms/dishes/DishForm';
import { RecordScreen } from '@components/templates/RecordScreen';
import { Screen } from '@components/templates/Screen';
import { useDish } from '@hooks/useDish';
import type { ScreenProps } from '@navigation/routes';

export function DishFormScreen({ route, navigation }: ScreenProps<'DishForm'>): ReactElement {
  const { dishId, opensRemakeForm } = route.params;
  const query = useDish(dishId ?? null);

  function handleSaved(savedDishId: string): void {
    if (opensRemakeForm) {
      navigation.replace('RemakeForm', { dishId: savedDishId });
    } else {
      navigation.goBack();
    }
  }

  if (dishId === undefined) {
    return (
      <Screen>
        <DishForm dish={null} onSaved={handleSaved} />
      </Screen>
    );
  }
  return (
    <RecordScreen query={query}>
      {dish => <DishForm dish={dish} onSaved={handleSaved} />}
    </RecordScreen>
  );
}
