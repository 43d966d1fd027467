import { findDish } from '@database/repositories/dishRepository';
import { findAttemptsById, listDishAttempts } from '@database/repositories/remakeRepository';
import { AppError } from '@domain/AppError';
import type { CalendarDate } from '@domain/calendarDates';
import type { Attempt, Comparison, Dish } from '@domain/entities';
import { MAX_STRIP_ATTEMPT_COUNT, type ExportRequest } from '@domain/exports';

import type { KitchenContext } from '../Kitchen';
import { loadAttempt, loadComparison } from '../log/comparisonService';
import { loadWeek } from '../log/weekService';

/** Everything that an export is drawn from. It shows at least one attempt. */
export type ExportSource =
  /** `ratedAttempt` is the attempt that the quality ratings compare with. */
  | { type: 'remakeSheet'; comparison: Comparison; ratedAttempt: Attempt | null }
  | { type: 'pair'; comparison: Comparison }
  | { type: 'chapterStrip'; dish: Dish; attempts: Attempt[] }
  | { type: 'weekBoard'; weekStart: CalendarDate; comparisons: Comparison[] };

/** Why a request has nothing to show. */
export type ExportRefusal = 'deleted' | 'noReference' | 'noAttempts' | 'emptyWeek';

export type ExportContent = ExportSource | { type: 'refusal'; refusal: ExportRefusal };

function createRefusal(refusal: ExportRefusal): ExportContent {
  return { type: 'refusal', refusal };
}

async function loadRemakeContent(
  kitchen: KitchenContext,
  type: 'remakeSheet' | 'pair',
  remakeId: string
): Promise<ExportContent> {
  const comparison = await loadComparison(kitchen, remakeId);
  if (!comparison) {
    return createRefusal('deleted');
  }
  if (type === 'pair') {
    return comparison.reference ? { type, comparison } : createRefusal('noReference');
  }
  const ratedRemakeId = comparison.remake.qualityRatings?.comparedRemakeId ?? null;
  return { type, comparison, ratedAttempt: await loadAttempt(kitchen, ratedRemakeId) };
}

function loadStripContent(
  kitchen: KitchenContext,
  dishId: string,
  remakeIds: string[] | undefined
): Promise<ExportContent> {
  return kitchen.database.read(async executor => {
    const dish = await findDish(executor, dishId);
    if (!dish) {
      return createRefusal('deleted');
    }
    const attempts = remakeIds
      ? [...(await findAttemptsById(executor, remakeIds)).values()]
      : await listDishAttempts(executor, dishId, { limit: MAX_STRIP_ATTEMPT_COUNT });
    return attempts.length > 0
      ? { type: 'chapterStrip', dish, attempts }
      : createRefusal('noAttempts');
  });
}

async function loadWeekContent(
  kitchen: KitchenContext,
  weekStart: CalendarDate
): Promise<ExportContent> {
  const entries = (await loadWeek(kitchen, weekStart)).flatMap(day => day.entries);
  if (entries.length === 0) {
    return createRefusal('emptyWeek');
  }
  const referenceIds = entries.map(({ remake }) => remake.referenceRemakeId);
  const references = await kitchen.database.read(executor =>
    findAttemptsById(executor, referenceIds)
  );
  const comparisons = entries.map(({ dish, remake }) => ({
    dish,
    remake,
    reference: references.get(remake.referenceRemakeId ?? '') ?? null,
  }));
  return { type: 'weekBoard', weekStart, comparisons };
}

export function loadExportContent(
  kitchen: KitchenContext,
  request: ExportRequest
): Promise<ExportContent> {
  switch (request.type) {
    case 'remakeSheet':
    case 'pair':
      return loadRemakeContent(kitchen, request.type, request.remakeId);
    case 'chapterStrip':
      return loadStripContent(kitchen, request.dishId, request.remakeIds);
    case 'weekBoard':
      return loadWeekContent(kitchen, request.weekStart);
  }
}

export async function requireExportSource(
  kitchen: KitchenContext,
  request: ExportRequest
): Promise<ExportSource> {
  const content = await loadExportContent(kitchen, request);
  if (content.type === 'refusal') {
    throw new AppError('record_not_found', `${request.type} export refused: ${content.refusal}`);
  }
  return content;
}

/** Returns the attempts whose photos the file shows. The first one stands for the export. */
export function listSourceAttempts(source: ExportSource): Attempt[] {
  if (source.type === 'chapterStrip') {
    return source.attempts;
  }
  const comparisons = source.type === 'weekBoard' ? source.comparisons : [source.comparison];
  return comparisons.flatMap(({ remake, reference }) =>
    reference ? [remake, reference] : [remake]
  );
}
