/** After the last delay, that delay repeats. */
export const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

export interface RetryTimer {
  /** Does nothing while a retry is already scheduled. */
  schedule(): void;
  /** Cancels the scheduled retry and returns to the first delay. */
  reset(): void;
}

export function createRetryTimer(delaysMs: number[], retry: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function runRetry(): void {
    timer = undefined;
    retryCount++;
    retry();
  }

  return {
    schedule() {
      timer ??= setTimeout(runRetry, delaysMs[retryCount] ?? delaysMs.at(-1));
    },
    reset() {
      clearTimeout(timer);
      timer = undefined;
      retryCount = 0;
    },
  };
}
