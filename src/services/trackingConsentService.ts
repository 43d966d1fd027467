import type { Unsubscribe } from '@adapters/network';
import { unwrapResponse } from '@api/ApiClient';
import { readSetting, writeSetting, type Setting } from '@database/repositories/settingRepository';
import { createJobQueue } from '@domain/jobQueue';

import type { KitchenContext } from './Kitchen';

export type TrackingConsent = 'unknown' | 'granted' | 'denied';
export type TrackingAnswer = Exclude<TrackingConsent, 'unknown'>;

interface TrackingRecord {
  consent: TrackingConsent;
  /** Exists only while `consent` is `granted`, so that a later grant starts a new identity. */
  installId: string | null;
}

/** In the kitchen's database, so that one cook's answer never applies to the next on this phone. */
const TRACKING_RECORD: Setting<TrackingRecord> = {
  key: 'trackingRecord',
  defaultValue: { consent: 'unknown', installId: null },
};
const UPLOADED_CONSENT: Setting<TrackingConsent> = {
  key: 'uploadedTrackingConsent',
  defaultValue: 'unknown',
};

function loadSetting<T>(kitchen: KitchenContext, setting: Setting<T>): Promise<T> {
  return kitchen.database.read(executor => readSetting(executor, setting));
}

export async function loadTrackingConsent(kitchen: KitchenContext): Promise<TrackingConsent> {
  return (await loadSetting(kitchen, TRACKING_RECORD)).consent;
}

/** Stores and applies the answer without the network. `watchTrackingConsent` uploads it. */
export async function setTrackingConsent(
  kitchen: KitchenContext,
  consent: TrackingAnswer
): Promise<void> {
  const { adapters } = kitchen;
  if (consent === (await loadTrackingConsent(kitchen))) {
    return;
  }
  const installId = consent === 'granted' ? adapters.createId() : null;
  await kitchen.database.write(executor =>
    writeSetting(executor, TRACKING_RECORD, { consent, installId })
  );
  adapters.crashReporter.setInstallId(installId);
  kitchen.changes.emit({ topic: 'account', origin: 'local' });
}

/** On iOS the cook can change the answer in the system's settings. */
async function adoptSystemConsent(kitchen: KitchenContext): Promise<void> {
  const { trackingPrompt } = kitchen.adapters;
  if (trackingPrompt && (await loadTrackingConsent(kitchen)) !== 'unknown') {
    const isGranted = await trackingPrompt.isConsentGranted();
    await setTrackingConsent(kitchen, isGranted ? 'granted' : 'denied');
  }
}

/** Gives the crash reporter the kitchen's install id, or none. Makes no request. */
export async function applyTrackingConsent(kitchen: KitchenContext): Promise<void> {
  await adoptSystemConsent(kitchen);
  const { installId } = await loadSetting(kitchen, TRACKING_RECORD);
  kitchen.adapters.crashReporter.setInstallId(installId);
}

async function uploadTrackingConsent(kitchen: KitchenContext): Promise<void> {
  const trackingConsent = await loadTrackingConsent(kitchen);
  if (trackingConsent !== (await loadSetting(kitchen, UPLOADED_CONSENT))) {
    await unwrapResponse(kitchen.api.PATCH('/account', { body: { trackingConsent } }));
    await kitchen.database.write(executor =>
      writeSetting(executor, UPLOADED_CONSENT, trackingConsent)
    );
  }
}

/** Keeps the system's answer, the stored answer and the server's copy equal. */
export function watchTrackingConsent(kitchen: KitchenContext): Unsubscribe {
  const { network, lifecycle, crashReporter } = kitchen.adapters;
  // Uploads run in order, so that an earlier answer never overwrites a later one.
  const enqueueUpload = createJobQueue();

  function scheduleUpload(): void {
    // A failed upload stays pending until the next launch, foreground or reconnection.
    void Promise.allSettled([enqueueUpload(() => uploadTrackingConsent(kitchen))]);
  }

  const subscriptions = [
    kitchen.changes.subscribe(({ topic }) => topic === 'account' && scheduleUpload()),
    network.connectivity.subscribe(scheduleUpload),
    lifecycle.onForeground(() => {
      adoptSystemConsent(kitchen).catch(crashReporter.captureError);
      scheduleUpload();
    }),
  ];
  scheduleUpload();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    crashReporter.setInstallId(null);
  };
}
