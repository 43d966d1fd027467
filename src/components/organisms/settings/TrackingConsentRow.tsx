import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrackingConsentDialog } from '@components/dialogs/TrackingConsentDialog';
import { ListRow } from '@components/molecules/ListRow';
import { useAdapters } from '@hooks/useServices';
import {
  useRequestSystemConsent,
  useSetTrackingConsent,
  useTrackingConsent,
} from '@hooks/useTrackingConsent';

export function TrackingConsentRow(): ReactElement {
  const { t } = useTranslation();
  const { trackingPrompt, permissions } = useAdapters();
  const { data: consent } = useTrackingConsent();
  const setConsent = useSetTrackingConsent();
  const requestSystemConsent = useRequestSystemConsent();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function changeConsent(): void {
    if (!trackingPrompt) {
      setIsDialogOpen(true);
    } else if (consent === 'unknown') {
      requestSystemConsent.mutate(trackingPrompt);
    } else {
      // The system shows its prompt only once.
      void permissions.openSettings();
    }
  }

  return (
    <>
      <ListRow
        icon='shield-account-outline'
        title={t('settings.tracking.title')}
        value={consent && t(`settings.tracking.states.${consent}`)}
        isLink
        onPress={changeConsent}
      />
      {isDialogOpen && (
        <TrackingConsentDialog
          onAnswer={answer => {
            setIsDialogOpen(false);
            setConsent.mutate(answer);
          }}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
