export type EnqueueJob = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in order. A job that awaits a later job of its queue never ends. */
export function createJobQueue(): EnqueueJob {
  let tail: Promise<unknown> = Promise.resolve();
  return job => {
    const result = tail.then(job);
    tail = Promise.allSettled([result]);
    return result;
  };
}
