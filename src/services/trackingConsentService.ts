import { readSetting, writeSetting, type Setting } from '@database/repositories/settingRepository';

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
  const installId = consent === 'granted' ? adapters.createId() : null;
  await kitchen.database.write(executor =>
    writeSetting(executor, TRACKING_RECORD, { consent, installId })
  );
  adapters.crashReporter.setInstallId(installId);
  kitchen.changes.emit({ topic: 'account', origin: 'local' });
}
