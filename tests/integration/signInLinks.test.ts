import { revokeCredentials } from '@services/session/credentialRequests';

import { createFakeLinks } from '../../dev/stand-ins/createFakeLinks';
import { createTestPhone, launchTestPhone } from '../support/createTestPhone';
import { createUniqueEmail } from '../support/emails';
import { startTestServer } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';

let server;
beforeAll(async () => {
  server = await startTestServer();
});

const getLinkUrl = token => `twinplate://sign-in?token=${token}`;
const getLink = phone => phone.services.signInLinks.store.getState();
const getEmail = phone => phone.services.session.store.getState().kitchen?.email;

async function openLink(phone, token) {
  phone.services.signInLinks.listen();
  phone.device.deliverUrl(getLinkUrl(token));
  await waitUntil(() => getLink(phone).status !== 'verifying');
}

/** Returns a signed-in phone that has opened a link for `otherEmail`. */
async function openLinkForOtherAccount() {
  const phone = await createTestPhone({ server });
  const otherEmail = createUniqueEmail();
  await openLink(phone, await server.createSignInToken(otherEmail));
  return { phone, otherEmail };
}

describe('a sign-in link', () => {
  it('signs in when it launches the app', async () => {
    const email = createUniqueEmail();
    const links = createFakeLinks(getLinkUrl(await server.createSignInToken(email)), jest.fn());
    const phone = await launchTestPhone({ server, overrides: { links } });

    phone.services.signInLinks.listen();

    expect(await waitUntil(() => getEmail(phone))).toBe(email);
  });

  it('works only once', async () => {
    const token = await server.createSignInToken(createUniqueEmail());
    await openLink(await launchTestPhone({ server }), token);
    const secondPhone = await launchTestPhone({ server });

    await openLink(secondPhone, token);

    expect(getLink(secondPhone)).toMatchObject({ status: 'failed', error: { status: 401 } });
  });

  it('can be retried after it was opened offline', async () => {
    const phone = await launchTestPhone({ server, switches: { isOffline: true } });
    await openLink(phone, await server.createSignInToken(phone.email));
    phone.device.setSwitches({ isOffline: false });

    await phone.services.signInLinks.redeemToken(getLink(phone).token);

    expect(getEmail(phone)).toBe(phone.email);
  });

  it('reports no failure when a used launch URL is delivered to a signed-in phone', async () => {
    const links = createFakeLinks(getLinkUrl('used'), jest.fn());
    const phone = await createTestPhone({ server, overrides: { links } });
    const statuses = [];
    phone.services.signInLinks.store.subscribe(link => statuses.push(link.status));

    phone.services.signInLinks.listen();
    await waitUntil(() => statuses.includes('failed'));

    expect(getLink(phone).status).toBe('idle');
  });

  it('stops reporting its failure after another way of signing in', async () => {
    const phone = await launchTestPhone({ server });
    await openLink(phone, 'expired');

    await phone.services.session.signInWithToken(await server.createSignInToken(phone.email));

    expect(getLink(phone).status).toBe('idle');
  });

  it.each(['twinplate://', 'twinplate://%%?token=', 'twinplate://sign-in?other=1'])(
    'is not read from %s',
    async url => {
      const phone = await launchTestPhone({ server });
      phone.services.signInLinks.listen();

      phone.device.deliverUrl(url);

      expect(getLink(phone).status).toBe('idle');
    }
  );
});

describe('a sign-in link for another account', () => {
  it('leaves the current session open when declined', async () => {
    const { phone } = await openLinkForOtherAccount();

    phone.services.signInLinks.dismissLink();

    expect(getEmail(phone)).toBe(phone.email);
  });

  it('replaces the session when accepted', async () => {
    const { phone, otherEmail } = await openLinkForOtherAccount();

    await phone.services.signInLinks.switchAccount();

    expect(getEmail(phone)).toBe(otherEmail);
  });

  it('signs in when the current session expires before the answer', async () => {
    const { phone, otherEmail } = await openLinkForOtherAccount();
    const { kitchen, adapters } = phone;

    await revokeCredentials(adapters, kitchen);
    await Promise.allSettled([kitchen.api.GET('/account')]);

    await waitUntil(() => ![undefined, phone.email].includes(getEmail(phone)));
    expect(getEmail(phone)).toBe(otherEmail);
  });
});
