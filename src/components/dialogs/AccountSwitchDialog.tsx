import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { useKitchen } from '@hooks/useKitchen';
import { isProofRejected, useSignInLink, useSwitchAccount } from '@hooks/useSignIn';
import { getErrorMessage } from '@translations/errorMessages';

import { AppDialog } from './AppDialog';
import { ConfirmDialog } from './ConfirmDialog';

/** Answers a sign-in link that is opened while signed in: asks before switching, or says why it failed. */
export function AccountSwitchDialog(): ReactElement | null {
  const { t } = useTranslation();
  const kitchen = useKitchen();
  const { link, actions } = useSignInLink();
  const switchAccount = useSwitchAccount();
  const dismissLink = () => actions.dismissLink();

  if (link.status === 'failed') {
    return (
      <AppDialog
        title={t('signIn.linkFailedTitle')}
        message={
          isProofRejected(link.error)
            ? t('signIn.linkExpiredWhileSignedIn')
            : getErrorMessage(link.error)
        }
        onDismiss={dismissLink}
        actions={<PillButton variant='tonal' label={t('common.close')} onPress={dismissLink} />}
      />
    );
  }
  if (link.status !== 'otherAccount') {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('signIn.switchTitle')}
      message={t('signIn.switchMessage', {
        newEmail: link.credentials.email ?? t('signIn.appleAccount'),
        currentEmail: kitchen.email ?? t('signIn.appleAccount'),
      })}
      confirmLabel={t('signIn.switchConfirm')}
      cancelLabel={t('signIn.switchCancel')}
      onConfirm={() => switchAccount.mutate()}
      onCancel={dismissLink}
    />
  );
}
