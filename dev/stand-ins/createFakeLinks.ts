import type { Links } from '@adapters/system';

export interface FakeLinks extends Links {
  /** Simulates a tap on a link that opens the running app. */
  deliverUrl(url: string): void;
}

export function createFakeLinks(initialUrl: string | null, openUrl: Links['openUrl']): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl,
    deliverUrl: url => listeners.forEach(listener => listener(url)),
  };
}
