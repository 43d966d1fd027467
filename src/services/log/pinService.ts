import { listNewestPinLabels } from '@database/repositories/pinRepository';
import { deduplicateLabels } from '@domain/pins';

import type { KitchenContext } from '../Kitchen';

const SCANNED_PIN_COUNT = 200;
const MAX_RECENT_LABEL_COUNT = 6;

/** Returns the newest labels that are not among `presetLabels`. */
export async function loadRecentCustomLabels(
  kitchen: KitchenContext,
  presetLabels: readonly string[]
): Promise<string[]> {
  const labels = await kitchen.database.read(executor =>
    listNewestPinLabels(executor, SCANNED_PIN_COUNT)
  );
  return deduplicateLabels([...presetLabels, ...labels])
    .slice(presetLabels.length)
    .slice(0, MAX_RECENT_LABEL_COUNT);
}
