import { useSyncExternalStore } from 'react';

import { useAdapters } from './useServices';

export function useIsOnline(): boolean {
  const { connectivity } = useAdapters().network;
  return useSyncExternalStore(
    listener => connectivity.subscribe(listener),
    () => connectivity.isOnline()
  );
}
