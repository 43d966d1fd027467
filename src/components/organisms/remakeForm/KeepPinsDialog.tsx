import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { AppDialog } from '@components/dialogs/AppDialog';

interface KeepPinsDialogProps {
  pinCount: number;
  /** Dismissing the dialog keeps the pins. */
  onAnswer(keepsPins: boolean): void;
}

export function KeepPinsDialog({ pinCount, onAnswer }: KeepPinsDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t('remakeForm.pins.title', { count: pinCount })}
      message={t('remakeForm.pins.message')}
      onDismiss={() => onAnswer(true)}
      actions={
        <>
          <PillButton label={t('remakeForm.pins.keep')} onPress={() => onAnswer(true)} />
          <PillButton
            variant='tonal'
            label={t('remakeForm.pins.remove')}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    />
  );
}
