import { unwrapResponse } from '@api/ApiClient';
import { requestSignInMail } from '@services/session/credentialRequests';

import { createTestPhone, launchTestPhone, type TestPhone } from '../../support/createTestPhone';
import { createUniqueEmail } from '../../support/emails';
import { addRemakeWithPhoto, listRemakes } from '../../support/logRecords';
import { startTestServer, type TestServer } from '../../support/startTestServer';
import { openSyncPhone } from '../../support/syncPhone';
import { waitUntil } from '../../support/waitUntil';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.setFault('none'));

const getSession = (phone: TestPhone) => phone.services.session.store.getState();

async function signInAndSync(phone: TestPhone, email: string) {
  await phone.services.session.signInWithToken(await server.createSignInToken(email));
  await phone.kitchen.sync.runSync();
}

async function listServerRemakes(email: string) {
  const phone = await openSyncPhone(server, email);
  await phone.runSync();
  return listRemakes(phone.kitchen);
}

describe('unsynced remakes after a 401', () => {
  async function expireSessionWithUnsyncedRemake() {
    const phone = await createTestPhone({ server });
    await phone.kitchen.sync.runSync();
    phone.device.setSwitches({ isOffline: true });
    const remake = await addRemakeWithPhoto(phone.kitchen);
    await server.setFault('unauthorized');
    phone.device.setSwitches({ isOffline: false });
    await waitUntil(() => getSession(phone).status === 'signedOut');
    await server.setFault('none');
    return { phone, remake };
  }

  it('are neither shown to nor uploaded by the next cook', async () => {
    const { phone } = await expireSessionWithUnsyncedRemake();
    const otherEmail = createUniqueEmail();
    await signInAndSync(phone, otherEmail);
    expect(await listRemakes(phone.kitchen)).toEqual([]);
    expect(await listServerRemakes(otherEmail)).toEqual([]);
    expect(await listServerRemakes(phone.email)).toEqual([]);
  });

  it('are uploaded when their cook returns', async () => {
    const { phone, remake } = await expireSessionWithUnsyncedRemake();
    await signInAndSync(phone, createUniqueEmail());
    await signInAndSync(phone, phone.email);
    expect(await listServerRemakes(phone.email)).toMatchObject([{ id: remake.id }]);
  });
});

it('signs out during a hanging upload, and keeps the remake for the next sign-in', async () => {
  const phone = await createTestPhone({ server });
  await server.setFault('timeout', '/media');
  const remake = await addRemakeWithPhoto(phone.kitchen);
  await waitUntil(async () => (await listRemakes(phone.kitchen))[0].syncState === 'syncing');
  await phone.services.session.signOut();
  await server.setFault('none');
  await signInAndSync(phone, phone.email);
  expect(await listServerRemakes(phone.email)).toMatchObject([{ id: remake.id }]);
});

it('clears a phone when the account is deleted on another', async () => {
  const phone = await createTestPhone({ server });
  await addRemakeWithPhoto(phone.kitchen);
  await phone.kitchen.sync.runSync();
  const other = await openSyncPhone(server, phone.email);
  await unwrapResponse(other.kitchen.api.DELETE('/account'));
  const { databases, files, secrets } = phone.device.storage;
  await waitUntil(() => secrets.size === 0);
  expect([databases.size, files.size]).toEqual([0, 0]);
});

it('signs in with a link that a mail scanner has fetched twice', async () => {
  const phone = await launchTestPhone({ server });
  await requestSignInMail(phone.adapters, phone.email);
  const mail = await waitUntil(() => server.getLatestMail(phone.email));
  const scanUrl = `${server.url}${new URL(mail.link).pathname}`;
  expect([(await fetch(scanUrl)).status, (await fetch(scanUrl)).status]).toEqual([200, 200]);
  await phone.services.signInLinks.redeemToken(mail.token);
  expect(getSession(phone).status).toBe('signedIn');
});
