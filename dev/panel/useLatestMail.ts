import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { DevTools } from '../createDevTools';
import type { SignInMail } from '../devServerClient';

const POLL_INTERVAL_MS = 1000;

/** Polls from the app's first request for a mail until the cook is signed in. */
export function useLatestMail(tools: DevTools): UseQueryResult<SignInMail | null> {
  const mailRequestCount = useStore(tools.mailRequestCount);
  const isSignedOut = useStore(tools.services.session.store, state => state.status === 'signedOut');
  return useQuery({
    queryKey: ['latestMail', mailRequestCount],
    queryFn: () => tools.devServer.getLatestMail(),
    enabled: mailRequestCount > 0 && isSignedOut,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
