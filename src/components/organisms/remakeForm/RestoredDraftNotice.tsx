import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@components/dialogs/ConfirmDialog';
import { InlineNotice } from '@components/molecules/InlineNotice';

interface RestoredDraftNoticeProps {
  onDiscard(): void;
}

export function RestoredDraftNotice({ onDiscard }: RestoredDraftNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const [step, setStep] = useState<'offered' | 'confirming' | 'discarded'>('offered');
  if (step === 'discarded') {
    return null;
  }
  return (
    <>
      <InlineNotice
        tone='success'
        icon='pencil-outline'
        message={t('remakeForm.draft.restored')}
        action={{ label: t('remakeForm.draft.startOver'), onPress: () => setStep('confirming') }}
      />
      {step === 'confirming' && (
        <ConfirmDialog
          title={t('remakeForm.draft.startOverTitle')}
          message={t('remakeForm.draft.startOverMessage')}
          confirmLabel={t('remakeForm.draft.discard')}
          isDestructive
          onConfirm={() => {
            setStep('discarded');
            onDiscard();
          }}
          onCancel={() => setStep('offered')}
        />
      )}
    </>
  );
}
