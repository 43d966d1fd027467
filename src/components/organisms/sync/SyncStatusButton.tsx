import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@components/atomic/IconAction';
import { useSyncPhase } from '@hooks/useSyncStatus';

import { PHASE_ICONS } from './phaseIcons';

/** The cloud icon of a tab's header. Opens the Backup screen. */
export function SyncStatusButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = useSyncPhase();
  const { name, tone } = PHASE_ICONS[phase];
  return (
    <IconAction
      icon={name}
      color={tone === 'warning' ? 'secondary' : 'onSurfaceVariant'}
      label={t('sync.statusButton', { status: t(`sync.phases.${phase}`) })}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
