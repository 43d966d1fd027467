import { createJobQueue, type EnqueueJob } from '@domain/jobQueue';

import type { KitchenContext } from '../Kitchen';

type EnqueueKitchenJob = <T>(kitchen: KitchenContext, job: () => Promise<T>) => Promise<T>;

/** Runs each open kitchen's jobs one at a time. A closed kitchen's jobs never delay the next one. */
export function createKitchenQueue(): EnqueueKitchenJob {
  const queues = new WeakMap<KitchenContext, EnqueueJob>();
  return (kitchen, job) => {
    const enqueueJob = queues.get(kitchen) ?? createJobQueue();
    queues.set(kitchen, enqueueJob);
    return enqueueJob(job);
  };
}
