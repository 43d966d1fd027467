import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@components/dialogs/ConfirmDialog';
import { ListRow } from '@components/molecules/ListRow';
import { useAccount } from '@hooks/useAccount';
import { useIsOnline } from '@hooks/useIsOnline';
import { useUnblockAuthors } from '@hooks/useUnblockAuthors';

/** Blocked authors are anonymous, so they can only be counted and unblocked together. */
export function BlockedAuthorsRow(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const unblockAuthors = useUnblockAuthors();
  const [isConfirming, setIsConfirming] = useState(false);
  const row = { icon: 'eye-off-outline', title: t('settings.blockedAuthors.title') } as const;

  if (!isOnline) {
    return <ListRow {...row} description={t('settings.blockedAuthors.offline')} />;
  }
  if (!account.data) {
    return account.isFetching ? (
      <ListRow {...row} value={t('settings.blockedAuthors.loading')} />
    ) : (
      <ListRow
        {...row}
        description={t('settings.blockedAuthors.failed')}
        onPress={() => void account.refetch()}
      />
    );
  }

  const count = account.data.blockedAuthorCount;
  return (
    <>
      <ListRow
        {...row}
        value={t('settings.blockedAuthors.count', { count })}
        isLink={count > 0}
        onPress={count > 0 ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.blockedAuthors.confirmTitle')}
          message={t('settings.blockedAuthors.confirmMessage', { count })}
          confirmLabel={t('settings.blockedAuthors.confirm')}
          isLoading={unblockAuthors.isPending}
          onConfirm={() =>
            unblockAuthors.mutate(undefined, { onSuccess: () => setIsConfirming(false) })
          }
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
