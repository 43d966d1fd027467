import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useKitchen } from '@hooks/useKitchen';
import { useSignInLink, useSwitchAccount } from '@hooks/useSignIn';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before a sign-in link for another account replaces the current session. */
export function AccountSwitchDialog(): ReactElement | null {
  const { t } = useTranslation();
  const kitchen = useKitchen();
  const { link, actions } = useSignInLink();
  const switchAccount = useSwitchAccount();

  if (link.status !== 'otherAccount') {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('signIn.switchTitle')}
      message={t('signIn.switchMessage', {
        newEmail: link.credentials.email,
        currentEmail: kitchen.email,
      })}
      confirmLabel={t('signIn.switchConfirm')}
      cancelLabel={t('signIn.switchCancel')}
      onConfirm={() => switchAccount.mutate()}
      onCancel={() => actions.dismiss()}
    />
  );
}
