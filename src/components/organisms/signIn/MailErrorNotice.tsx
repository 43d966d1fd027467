import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { InlineNotice } from '@components/molecules/InlineNotice';
import { getMailRetryTime } from '@hooks/useSignIn';

interface MailErrorNoticeProps {
  error: unknown;
  onRetry(): void;
  /** Offered past the mail limit, when the code of an earlier mail is the only way in. */
  onEnterCode?(): void;
}

export function MailErrorNotice({
  error,
  onRetry,
  onEnterCode,
}: MailErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const retryTime = getMailRetryTime(error);
  if (!retryTime) {
    return <ErrorNotice error={error} onRetry={onRetry} />;
  }
  return (
    <InlineNotice
      tone='warning'
      icon='timer-sand'
      message={t('signIn.mailLimitReached', {
        retryTime: format(retryTime, t('signIn.retryTimePattern')),
      })}
      action={onEnterCode && { label: t('signIn.enterCode'), onPress: onEnterCode }}
    />
  );
}
