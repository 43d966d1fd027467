import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@components/molecules/ErrorState';
import { TabHeader } from '@components/molecules/TabHeader';
import { DishGridSkeleton } from '@components/organisms/dishes/DishGridSkeleton';
import { DishListContent } from '@components/organisms/dishes/DishListContent';
import { DishSortButton } from '@components/organisms/dishes/DishSortButton';
import { DraftNotice } from '@components/organisms/remakeForm/DraftNotice';
import { SyncStatusButton } from '@components/organisms/sync/SyncStatusButton';
import { Screen } from '@components/templates/Screen';
import { useDishSortOrder } from '@hooks/useDishList';
import { useDraftRecovery } from '@hooks/useRemakeDraft';

export function DishListScreen(): ReactElement {
  const { t } = useTranslation();
  const sortOrder = useDishSortOrder();
  // Every launch opens on this screen.
  useDraftRecovery();
  return (
    <Screen extendsToBottom>
      <TabHeader title={t('common.tabs.Dishes')}>
        <SyncStatusButton />
        {sortOrder.data && <DishSortButton sortOrder={sortOrder.data} />}
      </TabHeader>
      <DraftNotice />
      {sortOrder.isPending && <DishGridSkeleton />}
      {sortOrder.isError && (
        <ErrorState error={sortOrder.error} onRetry={() => void sortOrder.refetch()} />
      )}
      {sortOrder.isSuccess && <DishListContent sortOrder={sortOrder.data} />}
    </Screen>
  );
}
