import type { Setting } from '@database/repositories/settingRepository';

export interface SyncCursor {
  /** Every change up to this revision has been applied. */
  revision: number;
  /** Null before the first page. */
  epoch: string | null;
  /** When a pull last reached the final page. For display only. */
  completedAt: string | null;
}

export const SYNC_CURSOR: Setting<SyncCursor> = {
  key: 'syncCursor',
  defaultValue: { revision: 0, epoch: null, completedAt: null },
};

/** Explains why a deleted dish is back. */
export interface SyncNotice {
  type: 'deletionRefused' | 'remakesRecovered';
  dishId: string;
  dishName: string;
}

/** The notices that the cook has not dismissed, oldest first. */
export const SYNC_NOTICES: Setting<SyncNotice[]> = { key: 'syncNotices', defaultValue: [] };
