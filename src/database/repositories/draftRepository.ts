import { desc, eq } from 'drizzle-orm';

import type { RemakeDraft, RemakeFormTarget } from '@domain/remakeForm';

import type { Executor } from '../Database';
import { drafts } from '../schema/drafts';

/** A dish has at most one draft of a new remake, and a remake at most one draft of an edit. */
function getDraftKey({ dishId, remakeId }: RemakeFormTarget): string {
  return remakeId ? `remake:${remakeId}` : `dish:${dishId}`;
}

export async function findDraft(
  executor: Executor,
  target: RemakeFormTarget
): Promise<RemakeDraft | null> {
  const row = await executor
    .select()
    .from(drafts)
    .where(eq(drafts.key, getDraftKey(target)))
    .get();
  return row?.values ?? null;
}

/** Lists the most recently edited draft first. */
export async function listDrafts(executor: Executor): Promise<RemakeDraft[]> {
  const rows = await executor.select().from(drafts).orderBy(desc(drafts.updatedAt));
  return rows.map(row => row.values);
}

export async function upsertDraft(
  executor: Executor,
  draft: RemakeDraft,
  updatedAt: string
): Promise<void> {
  const { photo } = draft.values;
  const content = {
    values: draft,
    photoFileName: photo?.fileName ?? null,
    thumbnailFileName: photo?.thumbnailFileName ?? null,
    updatedAt,
  };
  await executor
    .insert(drafts)
    .values({ key: getDraftKey(draft.target), ...content })
    .onConflictDoUpdate({ target: drafts.key, set: content });
}

export async function deleteDraft(executor: Executor, target: RemakeFormTarget): Promise<void> {
  await executor.delete(drafts).where(eq(drafts.key, getDraftKey(target)));
}
