import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { CoinIcon } from '@components/atomic/CoinIcon';
import { PillButton } from '@components/atomic/PillButton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { InlineNotice } from '@components/molecules/InlineNotice';
import { useCoinBalance } from '@hooks/useCoinBalance';
import { useIsOnline } from '@hooks/useIsOnline';
import { useDeleteAccount } from '@hooks/useSession';
import { layout } from '@styles/layout';

import { AppDialog } from './AppDialog';

interface DeleteAccountDialogProps {
  onClose(): void;
}

export function DeleteAccountDialog({ onClose }: DeleteAccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const balance = useCoinBalance();
  const deleteAccount = useDeleteAccount();
  return (
    <AppDialog
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      // A request that has been sent cannot be cancelled.
      onDismiss={() => !deleteAccount.isPending && onClose()}
      actions={
        <>
          <PillButton
            variant='danger'
            label={t('settings.deleteAccount.confirm')}
            isDisabled={!isOnline}
            isLoading={deleteAccount.isPending}
            onPress={() => deleteAccount.mutate()}
          />
          <PillButton
            variant='tonal'
            label={t('settings.deleteAccount.cancel')}
            isDisabled={deleteAccount.isPending}
            onPress={onClose}
          />
        </>
      }
    >
      {balance !== 0 && (
        <View style={layout.row}>
          <CoinIcon size={20} />
          <AppText variant='labelLarge' style={layout.fill}>
            {balance === null
              ? t('settings.deleteAccount.forfeitedCoinsUnknown')
              : t('settings.deleteAccount.forfeitedCoins', { count: balance })}
          </AppText>
        </View>
      )}
      {!isOnline && (
        <InlineNotice icon='cloud-off-outline' message={t('settings.deleteAccount.offline')} />
      )}
      {isOnline && deleteAccount.isError && <ErrorNotice error={deleteAccount.error} />}
    </AppDialog>
  );
}
