import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { ACTION_BAR_ITEM, ActionBar } from '@components/molecules/ActionBar';
import { useRunSync, useSyncPhase } from '@hooks/useSyncStatus';
import { showPostponedConflicts } from '@stores/postponedConflictStore';

export function BackupActions(): ReactElement {
  const { t } = useTranslation();
  const phase = useSyncPhase();
  const syncRun = useRunSync();
  const hasFailed = phase === 'failed' || phase === 'quotaExceeded';
  return (
    <ActionBar>
      {phase === 'conflict' ? (
        <PillButton
          icon='compare-horizontal'
          label={t('sync.chooseVersions')}
          onPress={showPostponedConflicts}
          style={ACTION_BAR_ITEM}
        />
      ) : (
        <PillButton
          variant={hasFailed ? 'filled' : 'tonal'}
          icon='refresh'
          label={t(hasFailed ? 'sync.retry' : 'sync.backUpNow')}
          isLoading={syncRun.isPending}
          isDisabled={phase === 'offline'}
          onPress={() => syncRun.mutate()}
          style={ACTION_BAR_ITEM}
        />
      )}
    </ActionBar>
  );
}
