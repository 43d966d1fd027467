import type { Executor } from '@database/Database';
import { readSetting, writeSetting } from '@database/repositories/settingRepository';

import type { KitchenContext } from '../Kitchen';
import { SYNC_NOTICES, type SyncNotice } from './syncSettings';

export async function addNotice(executor: Executor, notice: SyncNotice): Promise<void> {
  const notices = await readSetting(executor, SYNC_NOTICES);
  await writeSetting(executor, SYNC_NOTICES, [...notices, notice]);
}

export function loadNotices(kitchen: KitchenContext): Promise<SyncNotice[]> {
  return kitchen.database.read(executor => readSetting(executor, SYNC_NOTICES));
}

export function dismissNotices(kitchen: KitchenContext, dishId: string): Promise<void> {
  return kitchen.database.write(async executor => {
    const notices = await readSetting(executor, SYNC_NOTICES);
    const remainingNotices = notices.filter(notice => notice.dishId !== dishId);
    await writeSetting(executor, SYNC_NOTICES, remainingNotices);
  });
}
