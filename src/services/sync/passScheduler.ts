import { createJobQueue } from '@domain/jobQueue';

/** Lets a burst of edits or hints share one pass. */
const DEBOUNCE_DELAY_MS = 250;

export interface PassScheduler {
  /** Resolves when a pass that started after this call has ended. */
  runNow(options: { isRetry: boolean }): Promise<void>;
  runSoon(): void;
  /** Cancels the pass that `runSoon` scheduled, and waits for the queued ones. */
  drain(): Promise<void>;
}

/** Runs passes one at a time. Requests that arrive during a pass share the next one. */
export function createPassScheduler(runPass: (isRetry: boolean) => Promise<void>): PassScheduler {
  const enqueueJob = createJobQueue();
  let nextPass: Promise<void> | null = null;
  let isNextPassRetry = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function startNextPass(): Promise<void> {
    const isRetry = isNextPassRetry;
    nextPass = null;
    isNextPassRetry = false;
    cancelTimer();
    return runPass(isRetry);
  }

  function runNow({ isRetry }: { isRetry: boolean }): Promise<void> {
    isNextPassRetry ||= isRetry;
    nextPass ??= enqueueJob(startNextPass);
    return nextPass;
  }

  return {
    runNow,
    runSoon() {
      timer ??= setTimeout(() => void runNow({ isRetry: false }), DEBOUNCE_DELAY_MS);
    },
    drain() {
      cancelTimer();
      return enqueueJob(() => Promise.resolve());
    },
  };
}
