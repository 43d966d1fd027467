import type { Adapters } from '@adapters/Adapters';
import type { ApiClient } from '@api/ApiClient';
import type { Database } from '@database/Database';

import type { ChangeEmitter } from './changeEmitter';
import type { SyncService } from './sync/SyncService';

/** The signed-in kitchen's resources. Service functions take it as their first argument. */
export interface KitchenContext {
  id: string;
  /** Null for an Apple account that shares no address. */
  email: string | null;
  adapters: Adapters;
  sessionToken: string;
  /** Sends this kitchen's session token, also after another kitchen has signed in. */
  api: ApiClient;
  database: Database;
  changes: ChangeEmitter;
}

export interface Kitchen extends KitchenContext {
  sync: SyncService;
}
