import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { TrackingPrompt } from '@adapters/system';
import {
  loadTrackingConsent,
  setTrackingConsent,
  type TrackingAnswer,
  type TrackingConsent,
} from '@services/trackingConsentService';

import { useKitchen } from './useKitchen';

export function useTrackingConsent(): UseQueryResult<TrackingConsent> {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: ['account', 'trackingConsent'],
    queryFn: () => loadTrackingConsent(kitchen),
  });
}

export function useSetTrackingConsent(): UseMutationResult<void, Error, TrackingAnswer> {
  const kitchen = useKitchen();
  return useMutation({
    mutationFn: (answer: TrackingAnswer) => setTrackingConsent(kitchen, answer),
  });
}

/** Shows the system's prompt and stores its answer. */
export function useRequestSystemConsent(): UseMutationResult<void, Error, TrackingPrompt> {
  const kitchen = useKitchen();
  return useMutation({
    mutationFn: async (prompt: TrackingPrompt) =>
      setTrackingConsent(kitchen, (await prompt.requestConsent()) ? 'granted' : 'denied'),
  });
}
