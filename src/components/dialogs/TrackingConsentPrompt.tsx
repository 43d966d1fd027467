import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAdapters } from '@hooks/useServices';
import {
  useRequestSystemConsent,
  useSetTrackingConsent,
  useTrackingConsent,
} from '@hooks/useTrackingConsent';
import { clearTrackingPromptRequest, trackingPromptStore } from '@stores/trackingPromptStore';

import { TrackingConsentDialog } from './TrackingConsentDialog';

/** Asks for tracking consent after `requestTrackingPrompt`, unless the cook has already answered. */
export function TrackingConsentPrompt(): ReactElement | null {
  const { trackingPrompt } = useAdapters();
  const { data: consent } = useTrackingConsent();
  const { mutate: setConsent } = useSetTrackingConsent();
  const { mutate: requestSystemConsent } = useRequestSystemConsent();
  const isRequested = useStore(trackingPromptStore, state => state.isRequested);
  const isDue = isRequested && consent === 'unknown';

  useEffect(() => {
    if (isDue && trackingPrompt) {
      clearTrackingPromptRequest();
      requestSystemConsent(trackingPrompt);
    }
  }, [isDue, trackingPrompt, requestSystemConsent]);

  // A request belongs to one session.
  useEffect(() => clearTrackingPromptRequest, []);

  function storeAnswer(answer: 'granted' | 'denied'): void {
    setConsent(answer, { onSettled: clearTrackingPromptRequest });
  }

  if (!isDue || trackingPrompt) {
    return null;
  }
  return <TrackingConsentDialog onAnswer={storeAnswer} onDismiss={() => storeAnswer('denied')} />;
}
