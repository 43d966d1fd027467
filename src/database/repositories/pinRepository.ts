import { asc, desc, inArray } from 'drizzle-orm';

import type { Pin, Remake } from '@domain/entities';

import type { Executor } from '../Database';
import { pins } from '../schema/log';
import { splitIntoBatches } from '../statements';

/** Returns each remake's pins in their stored order. A remake without pins has no entry. */
export async function listPinsByRemake(
  executor: Executor,
  remakeIds: string[]
): Promise<Map<string, Pin[]>> {
  const pinsByRemakeId = new Map<string, Pin[]>();
  for (const batch of splitIntoBatches(remakeIds)) {
    const rows = await executor
      .select()
      .from(pins)
      .where(inArray(pins.remakeId, batch))
      .orderBy(asc(pins.remakeId), asc(pins.sortIndex));
    for (const { remakeId, id, label, x, y, note, voiceFileName, createdAt } of rows) {
      const pin = { id, label, x, y, note, voiceFileName, createdAt };
      pinsByRemakeId.set(remakeId, [...(pinsByRemakeId.get(remakeId) ?? []), pin]);
    }
  }
  return pinsByRemakeId;
}

export async function replacePins(executor: Executor, records: Remake[]): Promise<void> {
  for (const batch of splitIntoBatches(records.map(remake => remake.id))) {
    await executor.delete(pins).where(inArray(pins.remakeId, batch));
  }
  const rows = records.flatMap(remake =>
    remake.pins.map((pin, sortIndex) => ({ ...pin, remakeId: remake.id, sortIndex }))
  );
  for (const batch of splitIntoBatches(rows)) {
    await executor.insert(pins).values(batch);
  }
}

/** Returns the labels of the newest `pinCount` pins, newest first, with repeats. */
export async function listNewestPinLabels(executor: Executor, pinCount: number): Promise<string[]> {
  const rows = await executor
    .select({ label: pins.label })
    .from(pins)
    .orderBy(desc(pins.createdAt))
    .limit(pinCount);
  return rows.map(row => row.label);
}
