import type { Executor } from '@database/Database';

import type { KitchenContext } from '../Kitchen';

/** Runs a local edit of the log in one transaction, then notifies the screens and sync. */
export async function editLog<T>(
  kitchen: KitchenContext,
  edit: (executor: Executor, timestamp: string) => Promise<T>
): Promise<T> {
  const timestamp = kitchen.adapters.getCurrentTime().toISOString();
  const result = await kitchen.database.write(executor => edit(executor, timestamp));
  kitchen.changes.emit({ topic: 'log', origin: 'local' });
  return result;
}
