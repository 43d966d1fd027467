export function SyncConflictDialog(): null {
  return null;
}
