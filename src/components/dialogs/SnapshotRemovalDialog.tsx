import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { useBlockSnapshotAuthor, useDeleteSnapshot } from '@hooks/useSnapshotActions';
import { getSnapshotErrorMessage } from '@translations/plazaLabels';

import { ConfirmDialog } from './ConfirmDialog';

interface SnapshotRemovalDialogProps {
  /** Blocks the snapshot's author, or deletes the cook's own snapshot. */
  action: 'block' | 'delete';
  snapshotId: string;
  onClose(): void;
}

export function SnapshotRemovalDialog({
  action,
  snapshotId,
  onClose,
}: SnapshotRemovalDialogProps): ReactElement {
  const { t } = useTranslation();
  const blockAuthor = useBlockSnapshotAuthor(snapshotId);
  const deleteSnapshot = useDeleteSnapshot(snapshotId);
  const removal = action === 'block' ? blockAuthor : deleteSnapshot;

  return (
    <ConfirmDialog
      title={t(`plaza.${action}.title`)}
      message={t(`plaza.${action}.message`)}
      confirmLabel={t(`plaza.${action}.confirm`)}
      isDestructive={action === 'delete'}
      isLoading={removal.isPending}
      onConfirm={() => removal.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {removal.error && (
        <ErrorNotice error={removal.error} message={getSnapshotErrorMessage(removal.error)} />
      )}
    </ConfirmDialog>
  );
}
