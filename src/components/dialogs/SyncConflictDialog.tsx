import type { ReactElement } from 'react';

import { useNextConflict } from '@hooks/useSyncPrompts';

import { RecordConflictDialog } from './RecordConflictDialog';

/** Opens by itself when two phones changed a record in ways that cannot both be kept. */
export function SyncConflictDialog(): ReactElement | null {
  const { record, postpone } = useNextConflict();
  // A new version discards the choices made for the old one.
  return (
    record && <RecordConflictDialog key={record.versionKey} record={record} onPostpone={postpone} />
  );
}
