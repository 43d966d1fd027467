import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@translations/errorMessages';

import { InlineNotice } from './InlineNotice';

interface ErrorNoticeProps {
  error: unknown;
  /** Replaces the error's general message. */
  message?: string;
  onRetry?(): void;
}

export function ErrorNotice({ error, message, onRetry }: ErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineNotice
      tone='error'
      icon='alert-circle-outline'
      message={message ?? getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
