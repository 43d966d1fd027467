import { unwrapResponse, type ApiSchemas } from '@api/ApiClient';

import type { KitchenContext } from '../Kitchen';
import { removeStoredSnapshot } from './storedPages';

export type ReportReason = ApiSchemas['ReportReason'];

/** Reloads the Plaza's lists, and the account's counts of posts and blocked authors. */
export function emitPlazaChange({ changes }: KitchenContext): void {
  changes.emit({ topic: 'plaza', origin: 'local' });
  changes.emit({ topic: 'account', origin: 'local' });
}

export async function reportSnapshot(
  kitchen: KitchenContext,
  id: string,
  reason: ReportReason
): Promise<void> {
  await unwrapResponse(
    kitchen.api.POST('/plaza/{id}/report', { params: { path: { id } }, body: { reason } })
  );
  await kitchen.database.write(executor => removeStoredSnapshot(executor, id));
}

export async function blockSnapshotAuthor(kitchen: KitchenContext, id: string): Promise<void> {
  await unwrapResponse(kitchen.api.POST('/plaza/{id}/block-author', { params: { path: { id } } }));
  await kitchen.database.write(executor => removeStoredSnapshot(executor, id));
  emitPlazaChange(kitchen);
}

export async function unblockAuthors(kitchen: KitchenContext): Promise<void> {
  await unwrapResponse(kitchen.api.DELETE('/plaza/blocks'));
  emitPlazaChange(kitchen);
}

export async function deleteSnapshot(kitchen: KitchenContext, id: string): Promise<void> {
  await unwrapResponse(kitchen.api.DELETE('/plaza/{id}', { params: { path: { id } } }));
  await kitchen.database.write(executor => removeStoredSnapshot(executor, id));
  emitPlazaChange(kitchen);
}
