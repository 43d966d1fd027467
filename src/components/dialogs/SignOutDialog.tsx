import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@components/molecules/InlineNotice';
import { useSignOut } from '@hooks/useSession';
import { useUnsyncedCount } from '@hooks/useSyncStatus';

import { ConfirmDialog } from './ConfirmDialog';

interface SignOutDialogProps {
  onClose(): void;
}

export function SignOutDialog({ onClose }: SignOutDialogProps): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsyncedCount = useUnsyncedCount();
  const hasUnsyncedWork = unsyncedCount > 0;
  return (
    <ConfirmDialog
      title={t('settings.signOut.title')}
      message={t(hasUnsyncedWork ? 'settings.signOut.unsyncedMessage' : 'settings.signOut.message')}
      confirmLabel={t(
        hasUnsyncedWork ? 'settings.signOut.confirmUnsynced' : 'settings.signOut.action'
      )}
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onClose}
    >
      {hasUnsyncedWork && (
        <InlineNotice
          tone='warning'
          icon='cloud-alert-outline'
          message={t('settings.signOut.unsyncedWarning', { count: unsyncedCount })}
        />
      )}
    </ConfirmDialog>
  );
}
