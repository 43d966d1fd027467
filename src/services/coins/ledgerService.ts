import { unwrapResponse, type ApiSchemas } from '@api/ApiClient';
import type { Executor } from '@database/Database';
import { findDish } from '@database/repositories/dishRepository';
import { findExportTitle } from '@database/repositories/exportRepository';
import { findAttempt } from '@database/repositories/remakeRepository';
import { readSetting, writeSetting, type Setting } from '@database/repositories/settingRepository';
import { toCalendarDate, toLocalDate } from '@domain/calendarDates';
import { formatWeekRange } from '@translations/weekLabels';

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

async function findDishName(executor: Executor, sourceId: string): Promise<string | null> {
  const attempt = await findAttempt(executor, sourceId);
  const dish = await findDish(executor, attempt?.dishId ?? sourceId);
  return dish?.name ?? findExportTitle(executor, sourceId);
}

/** Returns the dish's name or the week's dates; null when the entry has no source on this phone. */
export async function loadEntryTitle(
  kitchen: KitchenContext,
  { exportType, sourceId }: LedgerEntry
): Promise<string | null> {
  if (sourceId === null) {
    return null;
  }
  // An ISO week, such as `2027-W01`, parses as its Monday.
  return exportType === 'weekBoard'
    ? formatWeekRange(toCalendarDate(toLocalDate(sourceId)))
    : kitchen.database.read(executor => findDishName(executor, sourceId));
}
