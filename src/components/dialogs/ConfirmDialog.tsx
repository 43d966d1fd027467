import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';

import { AppDialog } from './AppDialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  ...content
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog
      {...content}
      onDismiss={onCancel}
      actions={
        <>
          <PillButton
            variant={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <PillButton
            variant='tonal'
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
        </>
      }
    />
  );
}
