import { loadAccount } from '@services/accountService';
import { loadTrackingConsent, setTrackingConsent } from '@services/trackingConsentService';

import { createTestPhone } from '../support/createTestPhone';
import { startTestServer } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';

let server;
beforeAll(async () => {
  server = await startTestServer();
});

async function createConsentingPhone() {
  const phone = await createTestPhone({ server });
  await setTrackingConsent(phone.kitchen, 'granted');
  return phone;
}

function waitForUploadedConsent(phone) {
  return waitUntil(async () => {
    const { trackingConsent } = await loadAccount(phone.kitchen);
    return trackingConsent !== 'unknown' && trackingConsent;
  });
}

describe('the install id of crash reports', () => {
  it('is absent before the cook answers', async () => {
    const { device } = await createTestPhone({ server });

    expect(device.installId).toBeNull();
  });

  it('is the same at every launch once tracking is allowed', async () => {
    const phone = await createConsentingPhone();
    const { installId } = phone.device;

    const restarted = await phone.restart({ switches: { isOffline: true } });

    expect(installId).toEqual(expect.any(String));
    expect(restarted.device.installId).toBe(installId);
  });

  it('is removed when the cook withdraws consent', async () => {
    const phone = await createConsentingPhone();

    await setTrackingConsent(phone.kitchen, 'denied');

    expect(phone.device.installId).toBeNull();
  });

  it('is removed at launch when consent was withdrawn in the system’s settings', async () => {
    const phone = await createConsentingPhone();
    const trackingPrompt = { requestConsent: jest.fn(), isConsentGranted: async () => false };

    const restarted = await phone.restart({ overrides: { trackingPrompt } });

    expect(restarted.device.installId).toBeNull();
    expect(await loadTrackingConsent(restarted.kitchen)).toBe('denied');
  });

  it('does not pass to the next cook on the phone', async () => {
    const phone = await createConsentingPhone();

    await phone.services.session.signInWithToken(
      await server.createSignInToken(`next-${phone.email}`)
    );

    expect(phone.device.installId).toBeNull();
  });
});

describe('the tracking answer', () => {
  it('reaches the server', async () => {
    expect(await waitForUploadedConsent(await createConsentingPhone())).toBe('granted');
  });

  it('reaches the server on reconnection when given offline', async () => {
    const phone = await createTestPhone({ server });
    phone.device.setSwitches({ isOffline: true });
    await setTrackingConsent(phone.kitchen, 'denied');

    phone.device.setSwitches({ isOffline: false });

    expect(await waitForUploadedConsent(phone)).toBe('denied');
  });

  it('reaches the server at the next launch when the app closed offline', async () => {
    const phone = await createTestPhone({ server });
    phone.device.setSwitches({ isOffline: true });
    await setTrackingConsent(phone.kitchen, 'granted');

    const restarted = await phone.restart({ switches: { isOffline: false } });

    expect(await waitForUploadedConsent(restarted)).toBe('granted');
  });
});
