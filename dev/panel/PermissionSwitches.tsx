import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Permission } from '@adapters/system';

import type { SwitchStore } from '../switches/switchStore';
import { SwitchRow } from './SwitchRow';

const PERMISSION_LABELS: [Permission, string][] = [
  ['camera', 'Deny camera'],
  ['microphone', 'Deny microphone'],
  ['savePhotos', 'Deny saving to Photos'],
];

export function PermissionSwitches({ switches }: { switches: SwitchStore }): ReactElement[] {
  const { deniedPermissions } = useStore(switches);

  function setDenied(permission: Permission, isDenied: boolean): void {
    const others = deniedPermissions.filter(denied => denied !== permission);
    switches.setState({ deniedPermissions: isDenied ? [...others, permission] : others });
  }

  return PERMISSION_LABELS.map(([permission, label]) => (
    <SwitchRow
      key={permission}
      label={label}
      isOn={deniedPermissions.includes(permission)}
      onChange={isDenied => setDenied(permission, isDenied)}
    />
  ));
}
