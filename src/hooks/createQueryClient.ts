import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { CrashReporter } from '@adapters/system';
import { ApiError } from '@api/ApiError';
import { AppError } from '@domain/AppError';
import { showSnackbar } from '@stores/snackbarStore';
import { getErrorMessage } from '@translations/errorMessages';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Set when the screen renders the mutation's error. Otherwise a snackbar shows it. */
      showsErrorInline?: boolean;
    };
  }
}

/**
 * Queries stay fresh until a change of their topic invalidates them, and run offline too.
 * A query that reads the server sets its own `staleTime`.
 */
export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof AppError || error instanceof ApiError)) {
      crashReporter.captureError(error);
    }
  }

  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        reportUnexpectedError(error);
        if (!mutation.meta?.showsErrorInline) {
          showSnackbar({ text: getErrorMessage(error) });
        }
      },
    }),
  });
}
