import { eq } from 'drizzle-orm';

import type { Executor } from '../Database';
import { settings } from '../schema/settings';

/** A setting's key and its value until one is written. Declared beside the code that uses it. */
export interface Setting<T> {
  key: string;
  defaultValue: T;
}

export async function readSetting<T>(executor: Executor, setting: Setting<T>): Promise<T> {
  const row = await executor.select().from(settings).where(eq(settings.key, setting.key)).get();
  return row ? (row.value as T) : setting.defaultValue;
}

/** Writing null deletes the setting. */
export async function writeSetting<T>(
  executor: Executor,
  { key }: Setting<T>,
  value: T
): Promise<void> {
  if (value === null) {
    await executor.delete(settings).where(eq(settings.key, key));
    return;
  }
  await executor
    .insert(settings)
    .values({ key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } });
}
