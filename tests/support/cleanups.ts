const cleanups: (() => unknown)[] = [];

export function registerCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

/** Stops what the helpers started, newest first. Jest calls it after each file; a script must. */
export async function runCleanups() {
  const errors = [];
  for (const cleanup of cleanups.splice(0).reverse()) {
    try {
      await cleanup();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
