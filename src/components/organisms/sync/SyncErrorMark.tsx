import type { ReactElement } from 'react';

import type { SyncState } from '@domain/entities';

import { SyncRetryButton } from './SyncRetryButton';

interface SyncErrorMarkProps {
  syncState: SyncState;
}

/** Marks a remake whose upload failed. It is pressable, so it must not be inside another control. */
export function SyncErrorMark({ syncState }: SyncErrorMarkProps): ReactElement | null {
  return syncState === 'error' ? <SyncRetryButton /> : null;
}
