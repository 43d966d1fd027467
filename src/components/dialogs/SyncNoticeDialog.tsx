import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDismissSyncNotice, useNextConflict, useNextSyncNotice } from '@hooks/useSyncPrompts';

import { ConfirmDialog } from './ConfirmDialog';

/** Explains why a deleted dish is back. Waits while the conflict dialog is open. */
export function SyncNoticeDialog(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notice = useNextSyncNotice();
  const dismissNotice = useDismissSyncNotice();
  const conflict = useNextConflict();

  if (!notice || conflict.record) {
    return null;
  }
  const { type, dishId, dishName } = notice;
  return (
    <ConfirmDialog
      title={t(`sync.notices.${type}.title`, { dishName })}
      message={t(`sync.notices.${type}.message`, { dishName })}
      confirmLabel={t('sync.notices.openDish')}
      cancelLabel={t('common.close')}
      onConfirm={() => {
        dismissNotice.mutate(dishId);
        navigation.navigate('DishDetail', { dishId });
      }}
      onCancel={() => dismissNotice.mutate(dishId)}
    />
  );
}
