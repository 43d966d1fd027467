import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@components/atomic/IconAction';
import { ActionSheet } from '@components/dialogs/ActionSheet';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import type { Comparison } from '@domain/entities';
import { useSetBestRemake } from '@hooks/useDish';
import { useDeleteRemake } from '@hooks/useRemake';
import { useToday } from '@hooks/useToday';
import { formatDate } from '@translations/dateLabels';

interface TwinFrameHeaderProps {
  comparison: Comparison;
}

export function TwinFrameHeader({ comparison }: TwinFrameHeaderProps): ReactElement {
  const { dish, remake } = comparison;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const setBestRemake = useSetBestRemake(dish.id);
  const deleteRemake = useDeleteRemake();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const isBest = dish.bestRemakeId === remake.id;
  const subtitle = t('common.attemptWithDate', {
    attemptNumber: remake.attemptNumber,
    date: formatDate(remake.cookedOn, 'medium', today),
  });

  return (
    <ScreenHeader title={dish.name} subtitle={subtitle}>
      <IconAction
        icon={isBest ? 'star' : 'star-outline'}
        color={isBest ? 'coin' : 'onSurface'}
        label={t('twinFrame.markBest')}
        isChecked={isBest}
        onPress={() => setBestRemake.mutate(isBest ? null : remake.id)}
      />
      <IconAction
        icon='dots-vertical'
        label={t('common.moreActions')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={subtitle}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: 'pencil-outline',
              title: t('twinFrame.menu.edit'),
              onPress: () =>
                navigation.navigate('RemakeForm', { dishId: dish.id, remakeId: remake.id }),
            },
            {
              icon: 'timeline-text-outline',
              title: t('twinFrame.menu.openDish'),
              onPress: () =>
                navigation.dispatch(StackActions.popTo('DishDetail', { dishId: dish.id })),
            },
            {
              icon: 'trash-can-outline',
              title: t('twinFrame.menu.delete'),
              isDestructive: true,
              onPress() {
                deleteRemake.mutate(remake.id);
                navigation.goBack();
              },
            },
          ]}
        />
      )}
    </ScreenHeader>
  );
}
