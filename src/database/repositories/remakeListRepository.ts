import type { Comparison } from '@domain/entities';
import { parseSearchTerms } from '@domain/search';

import type { Executor } from '../Database';
import { buildRemakeMatch } from '../searchConditions';
import { findDishesById } from './dishListRepository';
import { findAttemptsById, listAttempts, type AttemptQuery } from './remakeRepository';

/** Lists the remakes of all dishes, newest first, each with its dish and its reference. */
export async function listComparisons(
  executor: Executor,
  searchText: string,
  page: Omit<AttemptQuery, 'where'>
): Promise<Comparison[]> {
  const remakes = await listAttempts(executor, {
    ...page,
    where: buildRemakeMatch(parseSearchTerms(searchText)),
  });
  const dishes = await findDishesById(
    executor,
    remakes.map(remake => remake.dishId)
  );
  const references = await findAttemptsById(
    executor,
    remakes.map(remake => remake.referenceRemakeId)
  );
  return remakes.flatMap(remake => {
    const dish = dishes.get(remake.dishId);
    const reference = references.get(remake.referenceRemakeId ?? '') ?? null;
    return dish ? [{ dish, remake, reference }] : [];
  });
}
