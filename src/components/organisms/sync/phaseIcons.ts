import type { IconName } from '@components/atomic/AppIcon';
import type { SyncPhase } from '@domain/syncPhase';

interface PhaseIcon {
  name: IconName;
  tone: 'normal' | 'paused' | 'warning';
}

export const PHASE_ICONS: Record<SyncPhase, PhaseIcon> = {
  upToDate: { name: 'cloud-check-outline', tone: 'normal' },
  uploading: { name: 'cloud-arrow-up-outline', tone: 'normal' },
  restoring: { name: 'cloud-arrow-down-outline', tone: 'normal' },
  offline: { name: 'cloud-off-outline', tone: 'paused' },
  conflict: { name: 'cloud-question-outline', tone: 'warning' },
  quotaExceeded: { name: 'cloud-alert-outline', tone: 'warning' },
  failed: { name: 'cloud-alert-outline', tone: 'warning' },
};
