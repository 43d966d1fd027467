import type { Executor } from '@database/Database';
import { findDish } from '@database/repositories/dishRepository';
import { findAttempt } from '@database/repositories/remakeRepository';
import { AppError } from '@domain/AppError';
import type { Attempt, Dish } from '@domain/entities';

export async function requireDish(executor: Executor, dishId: string): Promise<Dish> {
  const dish = await findDish(executor, dishId);
  if (!dish) {
    throw new AppError('record_not_found', `dish ${dishId} does not exist`);
  }
  return dish;
}

export async function requireAttempt(executor: Executor, remakeId: string): Promise<Attempt> {
  const attempt = await findAttempt(executor, remakeId);
  if (!attempt) {
    throw new AppError('record_not_found', `remake ${remakeId} does not exist`);
  }
  return attempt;
}
