import { unwrapResponse, type ApiSchemas } from '@api/ApiClient';

import type { KitchenContext } from './Kitchen';

export type Account = ApiSchemas['Account'];

export function loadAccount(kitchen: KitchenContext): Promise<Account> {
  return unwrapResponse(kitchen.api.GET('/account'));
}
