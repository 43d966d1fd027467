import createClient, { type Client } from 'openapi-fetch';

import type { Adapters } from '@adapters/Adapters';
import { AppError } from '@domain/AppError';

import { ApiError, type ApiErrorBody } from './ApiError';
import type { components, paths } from './generated/schema';

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

interface ApiSession {
  sessionToken: string;
  onUnauthorized?(error: ApiError): void;
}

const REQUEST_TIMEOUT_MS = 15_000;
const MEDIA_TIMEOUT_MS = 120_000;

async function readApiError(response: Response): Promise<ApiError> {
  const isJson = response.headers.get('Content-Type')?.includes('application/json');
  return new ApiError(response.status, isJson ? ((await response.json()) as ApiErrorBody) : null);
}

/** Pass each call's promise to `unwrapResponse`. */
export function createApiClient(adapters: Adapters, session?: ApiSession): ApiClient {
  const { apiUrl } = adapters.configuration;
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: session && { Authorization: `Bearer ${session.sessionToken}` },
    async fetch(request) {
      const isMedia = request.url.startsWith(`${apiUrl}/media`);
      const timeout = AbortSignal.timeout(isMedia ? MEDIA_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
      const signal = AbortSignal.any([request.signal, timeout]);
      const response = await adapters.network.fetch(request, { signal });
      if (response.ok) {
        return response;
      }
      const error = await readApiError(response);
      if (error.status === 401) {
        session?.onUnauthorized?.(error);
      }
      throw error;
    },
  });
}

/** Returns the reply's body. Rejects with an `ApiError`, or `network_unreachable` without a whole reply. */
export async function unwrapResponse<T>(call: Promise<{ data?: T }>): Promise<T> {
  try {
    return (await call).data as T;
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new AppError('network_unreachable', 'request received no complete reply', { cause: error });
  }
}
