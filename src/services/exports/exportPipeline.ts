import { ApiError } from '@api/ApiError';
import { findExport, listUnfinishedExports } from '@database/repositories/exportRepository';
import { AppError } from '@domain/AppError';
import { findResumableExport, type ExportRecord, type ExportRequest } from '@domain/exports';

import { createKitchenQueue } from '../coins/createKitchenQueue';
import type { Kitchen } from '../Kitchen';
import { getExportNames } from './exportNames';
import { requestCompletion, requestRefund, requestSpend } from './exportPayments';
import { deleteExport, saveExport } from './exportRecords';
import { requireExportSource } from './exportSource';
import { downloadSourcePhotos, renderExport } from './renderExport';

/** The order is store, spend, render, complete. docs/coins.md gives the reasons. */

export type ExportOutcome =
  /** The cook has the file. */
  | { status: 'completed'; record: ExportRecord }
  /** The cook has the coins, and the record is gone. */
  | { status: 'cancelled'; cause: unknown }
  /** Not decided yet; the record stays for another run. */
  | { status: 'interrupted'; record: ExportRecord; cause: unknown };

const MAX_RENDER_COUNT = 2;

/** The codes with which the server says that it holds no coins for the export. */
const UNPAID_CODES: ApiError['code'][] = ['insufficient_coins', 'export_refunded', 'not_found'];

/** A tap and a resumption must not run the same export side by side. */
const enqueueJob = createKitchenQueue();

async function spendCoins(kitchen: Kitchen, record: ExportRecord): Promise<ExportRecord> {
  return { ...record, status: 'spent', coinEntryId: await requestSpend(kitchen, record) };
}

async function renderFile(kitchen: Kitchen, record: ExportRecord): Promise<ExportRecord> {
  if (record.renderCount >= MAX_RENDER_COUNT) {
    throw new AppError('render_failed', `export ${record.id} crashed ${record.renderCount} times`);
  }
  const started = { ...record, renderCount: record.renderCount + 1 };
  await saveExport(kitchen, started);
  await renderExport(kitchen, started, await requireExportSource(kitchen, record.request));
  return { ...started, status: 'rendered' };
}

async function confirmCompletion(kitchen: Kitchen, record: ExportRecord): Promise<ExportRecord> {
  await requestCompletion(kitchen, record.id);
  return { ...record, status: 'completed' };
}

const NEXT_STEPS = { stored: spendCoins, spent: renderFile, rendered: confirmCompletion };

/** Keeps any file until the server answers, because a completion may have arrived unconfirmed. */
async function refundExport(
  kitchen: Kitchen,
  record: ExportRecord,
  cause: unknown
): Promise<ExportOutcome> {
  let isRefunded: boolean;
  try {
    isRefunded = await requestRefund(kitchen, record.id);
  } catch (requestError) {
    const refunding: ExportRecord = { ...record, status: 'refunding' };
    await saveExport(kitchen, refunding);
    return { status: 'interrupted', record: refunding, cause: requestError };
  }
  if (isRefunded) {
    await deleteExport(kitchen, record.id);
    return { status: 'cancelled', cause };
  }
  const completed: ExportRecord = { ...record, status: 'completed' };
  await saveExport(kitchen, completed);
  return { status: 'completed', record: completed };
}

async function handleStepError(
  kitchen: Kitchen,
  record: ExportRecord,
  cause: unknown
): Promise<ExportOutcome> {
  if (!(cause instanceof ApiError || cause instanceof AppError)) {
    kitchen.adapters.crashReporter.captureError(cause);
  }
  if (record.status === 'spent') {
    return refundExport(kitchen, record, cause);
  }
  if (cause instanceof ApiError && UNPAID_CODES.includes(cause.code)) {
    await deleteExport(kitchen, record.id);
    return { status: 'cancelled', cause };
  }
  return { status: 'interrupted', record, cause };
}

async function runRemainingSteps(kitchen: Kitchen, record: ExportRecord): Promise<ExportOutcome> {
  if (record.status === 'completed') {
    return { status: 'completed', record };
  }
  if (record.status === 'refunding') {
    return refundExport(kitchen, record, null);
  }
  let advanced: ExportRecord;
  try {
    advanced = await NEXT_STEPS[record.status](kitchen, record);
    await saveExport(kitchen, advanced);
  } catch (cause) {
    return handleStepError(kitchen, record, cause);
  }
  return runRemainingSteps(kitchen, advanced);
}

async function createRecord(kitchen: Kitchen, request: ExportRequest): Promise<ExportRecord> {
  const source = await requireExportSource(kitchen, request);
  await downloadSourcePhotos(kitchen, source);
  const record: ExportRecord = {
    ...getExportNames(source),
    id: kitchen.adapters.createId(),
    request,
    status: 'stored',
    renderCount: 0,
    coinEntryId: null,
    createdAt: kitchen.adapters.getCurrentTime().toISOString(),
  };
  await saveExport(kitchen, record);
  return record;
}

/**
 * Records the export without spending, and rejects when it has nothing to show. An unfinished
 * export of the same request is returned instead, so that asking again never pays twice.
 */
export async function storeExport(kitchen: Kitchen, request: ExportRequest): Promise<ExportRecord> {
  const findRecord = async () =>
    findResumableExport(await kitchen.database.read(listUnfinishedExports), request);
  // Outside the queue, because a resumption that is ahead in it would complete the record first.
  const resumable = await findRecord();
  // Inside it too, because a double tap may have stored one meanwhile.
  return (
    resumable ??
    enqueueJob(kitchen, async () => (await findRecord()) ?? createRecord(kitchen, request))
  );
}

export function finishExport(kitchen: Kitchen, exportId: string): Promise<ExportOutcome> {
  return enqueueJob(kitchen, async () => {
    const record = await kitchen.database.read(executor => findExport(executor, exportId));
    return record ? runRemainingSteps(kitchen, record) : { status: 'cancelled', cause: null };
  });
}

/** Asks for the coins back. The outcome is `completed` when the export finished first. */
export function cancelExport(kitchen: Kitchen, exportId: string): Promise<ExportOutcome> {
  return enqueueJob(kitchen, async () => {
    const record = await kitchen.database.read(executor => findExport(executor, exportId));
    if (record?.status === 'completed') {
      return { status: 'completed', record };
    }
    return record ? refundExport(kitchen, record, null) : { status: 'cancelled', cause: null };
  });
}

export function resumeExports(kitchen: Kitchen): Promise<ExportOutcome[]> {
  return enqueueJob(kitchen, async () => {
    const outcomes: ExportOutcome[] = [];
    for (const record of await kitchen.database.read(listUnfinishedExports)) {
      outcomes.push(await runRemainingSteps(kitchen, record));
    }
    return outcomes;
  });
}
