import { unwrapResponse, type ApiSchemas } from '@api/ApiClient';
import { readSetting, writeSetting, type Setting } from '@database/repositories/settingRepository';

import type { KitchenContext } from '../Kitchen';

export type LedgerEntry = ApiSchemas['CoinEntry'];
export type LedgerPage = ApiSchemas['CoinLedgerPage'];

/** The newest page that this phone has seen. It is only shown: the server decides every spend. */
const CACHED_LEDGER: Setting<LedgerPage | null> = { key: 'coinLedger', defaultValue: null };

export function loadCachedLedger(kitchen: KitchenContext): Promise<LedgerPage | null> {
  return kitchen.database.read(executor => readSetting(executor, CACHED_LEDGER));
}

export async function fetchLedgerPage(
  kitchen: KitchenContext,
  cursor: LedgerPage['nextCursor']
): Promise<LedgerPage> {
  const page = await unwrapResponse(
    kitchen.api.GET('/coins', { params: { query: { cursor: cursor ?? undefined } } })
  );
  if (cursor === null) {
    await kitchen.database.write(executor => writeSetting(executor, CACHED_LEDGER, page));
  }
  return page;
}
