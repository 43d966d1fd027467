import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Returns the first truthy result of `getValue`. */
export async function waitUntil<T>(getValue: () => T | Promise<T>, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (performance.now() > deadline) {
      throw new Error(`no truthy result within ${timeoutMs} ms from ${getValue}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
