import type { components } from './generated/schema';

export type ApiErrorBody = components['schemas']['ErrorBody'];

/** A reply with a status other than 2xx. `body` is null when a proxy answered instead of the server. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ApiErrorBody | null
  ) {
    super(`request failed with status ${status} and code ${body?.code ?? 'none'}`);
    this.name = 'ApiError';
  }

  get code(): ApiErrorBody['code'] | null {
    return this.body?.code ?? null;
  }
}
