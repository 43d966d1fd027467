import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attempt, Dish } from '@domain/entities';
import { useSetBestRemake, useSetDishReference } from '@hooks/useDish';
import { useDeleteRemake } from '@hooks/useRemake';
import { useToday } from '@hooks/useToday';
import { formatAttemptLabel } from '@translations/dateLabels';

import { ActionSheet } from './ActionSheet';

interface AttemptMenuProps {
  dish: Dish;
  attempt: Attempt;
  onClose(): void;
}

export function AttemptMenu({ dish, attempt, onClose }: AttemptMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const setReference = useSetDishReference(dish.id);
  const setBest = useSetBestRemake(dish.id);
  const deleteRemake = useDeleteRemake();
  const isReference = attempt.id === dish.referenceRemakeId;
  const isBest = attempt.id === dish.bestRemakeId;
  const referenceAction = isReference ? 'clearReference' : 'setReference';
  return (
    <ActionSheet
      title={formatAttemptLabel(attempt, today)}
      onClose={onClose}
      actions={[
        {
          icon: isReference ? 'bookmark-off-outline' : 'bookmark-outline',
          title: t(`dishes.detail.${referenceAction}`),
          description: t(`dishes.detail.${referenceAction}Hint`),
          onPress: () => setReference.mutate(isReference ? null : attempt.id),
        },
        {
          icon: isBest ? 'star-off-outline' : 'star-outline',
          title: t(isBest ? 'dishes.detail.unmarkBest' : 'dishes.detail.markBest'),
          onPress: () => setBest.mutate(isBest ? null : attempt.id),
        },
        {
          icon: 'pencil-outline',
          title: t('dishes.detail.editRemake'),
          onPress: () =>
            navigation.navigate('RemakeForm', { dishId: dish.id, remakeId: attempt.id }),
        },
        {
          icon: 'trash-can-outline',
          title: t('dishes.detail.deleteRemake'),
          isDestructive: true,
          onPress: () => deleteRemake.mutate(attempt.id),
        },
      ]}
    />
  );
}
