import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Permission } from '@adapters/system';
import { useAdapters } from '@hooks/useServices';

import { InlineNotice } from './InlineNotice';

const ICONS = {
  camera: 'camera-off-outline',
  microphone: 'microphone-off',
  savePhotos: 'image-off-outline',
} as const;

interface PermissionNoticeProps {
  permission: Permission;
}

export function PermissionNotice({ permission }: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  return (
    <InlineNotice
      tone='warning'
      icon={ICONS[permission]}
      message={t(`common.permissionDenied.${permission}`)}
      action={{ label: t('common.openSettings'), onPress: () => void permissions.openSettings() }}
    />
  );
}
