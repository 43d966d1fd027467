import type { ApiSchemas } from '@api/ApiClient';
import { readSetting, writeSetting } from '@database/repositories/settingRepository';
import { resetForRestoredServer } from '@database/repositories/syncEntryRepository';

import { applyPage } from './applyPage';
import { sendRequest, type SyncContext } from './SyncContext';
import { SYNC_CURSOR, type SyncCursor } from './syncSettings';

type SyncPage = ApiSchemas['SyncPage'];

/** Discards `page`, whose `since` belongs to the old epoch, and rewinds the cursor. */
async function startEpoch(context: SyncContext, cursor: SyncCursor, page: SyncPage): Promise<void> {
  await context.database.write(async executor => {
    await resetForRestoredServer(executor, page.restoredRevision);
    await writeSetting(executor, SYNC_CURSOR, { ...cursor, revision: 0, epoch: page.syncEpoch });
  });
  context.reportProgress(true);
}

async function storePage(context: SyncContext, cursor: SyncCursor, page: SyncPage): Promise<void> {
  const currentTime = context.adapters.getCurrentTime().toISOString();
  const { isLogChanged, missingFiles } = await context.database.write(async executor => {
    await writeSetting(executor, SYNC_CURSOR, {
      revision: page.revision,
      epoch: page.syncEpoch,
      completedAt: page.hasMore ? cursor.completedAt : currentTime,
    });
    return applyPage(executor, context, page);
  });
  context.reportMissingFiles(missingFiles);
  context.reportProgress(isLogChanged);
}

/** Applies the server's changes since the cursor, one transaction a page. */
export async function pullChanges(context: SyncContext): Promise<void> {
  for (;;) {
    const cursor = await context.database.read(executor => readSetting(executor, SYNC_CURSOR));
    const page = await sendRequest(context.signal, options =>
      context.api.GET('/sync', { ...options, params: { query: { since: cursor.revision } } })
    );
    if (cursor.epoch !== null && cursor.epoch !== page.syncEpoch) {
      await startEpoch(context, cursor, page);
      continue;
    }
    await storePage(context, cursor, page);
    if (!page.hasMore) {
      return;
    }
  }
}
