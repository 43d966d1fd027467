import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';

import { AppDialog } from './AppDialog';

interface TrackingConsentDialogProps {
  onAnswer(answer: 'granted' | 'denied'): void;
  onDismiss(): void;
}

/** For systems without a tracking prompt. Both answers have the same weight. */
export function TrackingConsentDialog({
  onAnswer,
  onDismiss,
}: TrackingConsentDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t('settings.tracking.promptTitle')}
      message={t('settings.tracking.promptMessage')}
      onDismiss={onDismiss}
      actions={
        <>
          <PillButton
            variant='tonal'
            label={t('settings.tracking.allow')}
            onPress={() => onAnswer('granted')}
          />
          <PillButton
            variant='tonal'
            label={t('settings.tracking.deny')}
            onPress={() => onAnswer('denied')}
          />
        </>
      }
    />
  );
}
