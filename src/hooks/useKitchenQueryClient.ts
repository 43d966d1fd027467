import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Kitchen } from '@services/Kitchen';

import { createQueryClient } from './createQueryClient';

/** One cache per kitchen, so that the next cook on this phone sees none of it. */
export function useKitchenQueryClient(kitchen: Kitchen): QueryClient {
  const { crashReporter, network, lifecycle } = kitchen.adapters;
  const [queryClient] = useState(() => createQueryClient(crashReporter));

  useEffect(() => {
    function refetchStaleQueries(): void {
      if (network.connectivity.isOnline()) {
        void queryClient.refetchQueries({ type: 'active', stale: true });
      }
    }
    const subscriptions = [
      kitchen.changes.subscribe(({ topic }) => {
        void queryClient.invalidateQueries({ queryKey: [topic] });
      }),
      network.connectivity.subscribe(refetchStaleQueries),
      lifecycle.onForeground(refetchStaleQueries),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      queryClient.clear();
    };
  }, [kitchen, network, lifecycle, queryClient]);

  return queryClient;
}
