import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SwitchStore } from '../switches/switchStore';
import { PanelSection } from './PanelSection';
import { PermissionSwitches } from './PermissionSwitches';
import { SwitchRow } from './SwitchRow';

const SWITCH_LABELS = [
  ['isOffline', 'Offline'],
  ['isStorageFull', 'Storage full'],
  ['isPrinterFailing', 'PDF printing fails'],
] as const;

export function DeviceSection({ switches }: { switches: SwitchStore }): ReactElement {
  const state = useStore(switches);
  return (
    <PanelSection title='Device'>
      {SWITCH_LABELS.map(([name, label]) => (
        <SwitchRow
          key={name}
          label={label}
          isOn={state[name]}
          onChange={isOn => switches.setState({ [name]: isOn })}
        />
      ))}
      <PermissionSwitches switches={switches} />
    </PanelSection>
  );
}
