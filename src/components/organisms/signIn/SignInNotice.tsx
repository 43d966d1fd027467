import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { InlineNotice } from '@components/molecules/InlineNotice';
import { useSession } from '@hooks/useSession';
import { isProofRejected, useSignInLink } from '@hooks/useSignIn';

/** Reports an opened sign-in link, or else why the last session ended. */
export function SignInNotice(): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const { link, actions } = useSignInLink();

  if (link.status === 'verifying') {
    return <InlineNotice tone='success' icon='login' message={t('signIn.verifying')} />;
  }
  if (link.status === 'failed') {
    return isProofRejected(link.error) ? (
      <InlineNotice tone='warning' icon='timer-sand-complete' message={t('signIn.linkExpired')} />
    ) : (
      <ErrorNotice error={link.error} onRetry={() => void actions.redeemToken(link.token)} />
    );
  }
  if (session.status === 'signedOut' && session.reason && session.reason !== 'requested') {
    return <InlineNotice message={t(`signIn.${session.reason}`)} />;
  }
  return null;
}
