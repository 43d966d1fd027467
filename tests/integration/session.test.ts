import { loadAccount } from '@services/accountService';
import { loadAttempt } from '@services/log/comparisonService';
import {
  requestAppleCredentials,
  requestCredentials,
  requestSignInMail,
  revokeCredentials,
} from '@services/session/credentialRequests';

import { createTestPhone, launchTestPhone } from '../support/createTestPhone';
import { addRemakeWithPhoto } from '../support/logRecords';
import { startTestServer } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.setFault('none'));

const getSession = phone => phone.services.session.store.getState();

/** Makes a request that the server refuses, and waits until the phone has dropped its token. */
async function waitForRefusal(phone) {
  await Promise.allSettled([getSession(phone).kitchen && loadAccount(phone.kitchen)]);
  await waitUntil(() => phone.device.storage.secrets.size === 0 && !getSession(phone).kitchen);
}

async function signInAgain(phone) {
  await phone.services.session.signInWithToken(await server.createSignInToken(phone.email));
}

function countStoredData({ device: { storage } }) {
  return { databaseCount: storage.databases.size, fileCount: storage.files.size };
}

describe('signing in', () => {
  it('opens a new kitchen with the code from the mail', async () => {
    const { adapters, services, email } = await launchTestPhone({ server });
    await requestSignInMail(adapters, email);
    const { verificationCode } = await server.getLatestMail(email);

    await services.session.signIn(await requestCredentials(adapters, { email, verificationCode }));

    expect(await loadAccount(services.session.store.getState().kitchen)).toMatchObject({
      email,
      coins: 61,
    });
  });

  it('reaches the email’s kitchen through an Apple account with the same address', async () => {
    const phone = await createTestPhone({ server, email: 'apple-cook@example.com' });

    const credentials = await requestAppleCredentials(phone.adapters, phone.adapters.appleSignIn);

    expect(credentials.kitchenId).toBe(phone.kitchen.id);
  });

  it('returns no credentials when Apple’s sheet is cancelled', async () => {
    const { adapters } = await launchTestPhone({ server });
    const appleSignIn = { ...adapters.appleSignIn, requestCredential: async () => null };

    expect(await requestAppleCredentials(adapters, appleSignIn)).toBeNull();
  });

  it('keeps the session token out of the preferences', async () => {
    const { device, kitchen } = await createTestPhone({ server });

    expect([...device.storage.secrets.values()].join()).toContain(kitchen.sessionToken);
    expect([...device.storage.preferences.values()].join()).not.toContain(kitchen.sessionToken);
  });

  it('opens the kitchen offline at the next launch', async () => {
    const phone = await createTestPhone({ server });
    const remake = await addRemakeWithPhoto(phone.kitchen);

    const restarted = await phone.restart({ switches: { isOffline: true } });

    expect(await loadAttempt(restarted.kitchen, remake.id)).toMatchObject({ id: remake.id });
  });
});

describe('signing out', () => {
  it('makes the server refuse the token', async () => {
    const phone = await createTestPhone({ server });
    const headers = { Authorization: `Bearer ${phone.kitchen.sessionToken}` };
    const getStatus = async () => (await fetch(`${server.url}/account`, { headers })).status;

    await phone.services.session.signOut();

    await waitUntil(async () => (await getStatus()) !== 200);
    expect(await getStatus()).toBe(401);
  });

  it('lasts through a restart when done offline', async () => {
    const phone = await createTestPhone({ server });
    phone.device.setSwitches({ isOffline: true });

    await phone.services.session.signOut();

    expect(getSession(await phone.restart()).status).toBe('signedOut');
  });

  it('keeps unsynced work for the next sign-in', async () => {
    const phone = await createTestPhone({ server });
    phone.device.setSwitches({ isOffline: true });
    const remake = await addRemakeWithPhoto(phone.kitchen);

    await phone.services.session.signOut();
    phone.device.setSwitches({ isOffline: false });
    await signInAgain(phone);

    expect(await loadAttempt(phone.kitchen, remake.id)).toMatchObject({ id: remake.id });
  });
});

describe('a 401', () => {
  it('ends the session and keeps the kitchen’s data', async () => {
    const phone = await createTestPhone({ server });
    await addRemakeWithPhoto(phone.kitchen);
    await revokeCredentials(phone.adapters, phone.kitchen);

    await waitForRefusal(phone);

    expect(getSession(phone).reason).toBe('sessionExpired');
    expect(countStoredData(phone)).toEqual({ databaseCount: 1, fileCount: 2 });
  });

  it('for an earlier session leaves the current one open', async () => {
    const phone = await createTestPhone({ server });
    const earlierKitchen = phone.kitchen;
    await signInAgain(phone);
    await revokeCredentials(phone.adapters, earlierKitchen);

    await expect(loadAccount(earlierKitchen)).rejects.toMatchObject({ status: 401 });
    // Transitions run in order, so this one ends after the 401's.
    await phone.services.session.start();

    expect(getSession(phone).status).toBe('signedIn');
  });
});

describe('deleting the account', () => {
  it('clears the phone', async () => {
    const phone = await createTestPhone({ server });
    await addRemakeWithPhoto(phone.kitchen);

    await phone.services.session.deleteAccount();

    expect(getSession(phone).reason).toBe('accountDeleted');
    expect(countStoredData(phone)).toEqual({ databaseCount: 0, fileCount: 0 });
  });

  it('clears another phone at its next request', async () => {
    const phone = await createTestPhone({ server });
    const otherPhone = await createTestPhone({ server, email: phone.email });
    await addRemakeWithPhoto(otherPhone.kitchen);

    await phone.services.session.deleteAccount();
    await waitForRefusal(otherPhone);

    expect(countStoredData(otherPhone)).toEqual({ databaseCount: 0, fileCount: 0 });
  });

  it('leaves another cook’s kitchen on the same phone', async () => {
    const phone = await createTestPhone({ server });
    await addRemakeWithPhoto(phone.kitchen);
    await phone.services.session.signInWithToken(
      await server.createSignInToken(`other-${phone.email}`)
    );

    await phone.services.session.deleteAccount();

    expect(countStoredData(phone)).toEqual({ databaseCount: 1, fileCount: 2 });
  });

  it('changes nothing when the server fails', async () => {
    const phone = await createTestPhone({ server });
    const remake = await addRemakeWithPhoto(phone.kitchen);
    await server.setFault('serverError', '/account');

    await expect(phone.services.session.deleteAccount()).rejects.toMatchObject({ status: 500 });

    expect(await loadAttempt(phone.kitchen, remake.id)).toMatchObject({ id: remake.id });
  });
});
