import type { IconName } from '@components/atomic/AppIcon';
import type { SyncPhase } from '@domain/syncPhase';

export const PHASE_ICONS: Record<SyncPhase, { name: IconName; needsAttention: boolean }> = {
  upToDate: { name: 'cloud-check-outline', needsAttention: false },
  uploading: { name: 'cloud-upload-outline', needsAttention: false },
  restoring: { name: 'cloud-download-outline', needsAttention: false },
  offline: { name: 'cloud-off-outline', needsAttention: false },
  conflict: { name: 'cloud-question-outline', needsAttention: true },
  quotaExceeded: { name: 'cloud-alert-outline', needsAttention: true },
  failed: { name: 'cloud-alert-outline', needsAttention: true },
};
