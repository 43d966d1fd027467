import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { EmptyState } from '@components/molecules/EmptyState';
import { useDishList } from '@hooks/useDishList';
import { useIsRestoring } from '@hooks/useSyncStatus';

import { RemakeListSkeleton } from './RemakeListSkeleton';

interface RemakeListEmptyStateProps {
  onPickDish(): void;
}

export function RemakeListEmptyState({ onPickDish }: RemakeListEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dishes = useDishList({ searchText: '', sortOrder: 'lastCooked' });
  const isRestoring = useIsRestoring();
  const hasNoDishes = dishes.data?.length === 0;

  if (dishes.isPending || isRestoring) {
    return <RemakeListSkeleton />;
  }
  return (
    <EmptyState
      icons={['weather-night', 'camera-plus-outline']}
      title={t('remakes.emptyTitle')}
      message={t(hasNoDishes ? 'remakes.emptyMessageWithoutDishes' : 'remakes.emptyMessage')}
    >
      {hasNoDishes ? (
        <PillButton
          icon='plus'
          label={t('remakes.addDish')}
          onPress={() => navigation.navigate('DishForm', { opensRemakeForm: true })}
        />
      ) : (
        <PillButton icon='camera-plus-outline' label={t('remakes.add')} onPress={onPickDish} />
      )}
    </EmptyState>
  );
}
