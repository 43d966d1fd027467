import { getButton } from '../support/e2e/logSteps';
import { openPhone } from '../support/e2e/openPhone';
import { createUniqueEmail } from '../support/emails';

const waitForDishes = page => page.getByRole('heading', { name: 'No dishes yet' }).waitFor();

async function requestMail(page, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Email me a sign-in link').click();
}

async function submitCode(page, code) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await getButton(page, 'Sign in').click();
}

describe('sign-in', () => {
  it('signs in with the mailed link', async () => {
    const { page, server, deliverSignInLink } = await openPhone();
    const email = createUniqueEmail();
    await requestMail(page, email);
    await page.getByText(`We sent a link to ${email}`).waitFor();

    await deliverSignInLink((await server.getLatestMail(email)).token);

    await waitForDishes(page);
  });

  it('accepts the right code, typed in lower case, after a wrong one', async () => {
    const { page, server } = await openPhone();
    const email = createUniqueEmail();
    await requestMail(page, email);
    await submitCode(page, 'AAAAAAAA');
    await page.getByText('That code is wrong or has expired').waitFor();

    await submitCode(page, (await server.getLatestMail(email)).verificationCode.toLowerCase());

    await waitForDishes(page);
  });

  it('sends another mail once the countdown has ended', async () => {
    const { page, server } = await openPhone();
    const email = createUniqueEmail();
    await page.clock.install();
    await requestMail(page, email);
    await page.getByText(/Send it again in \d+ s/).waitFor();
    const firstMail = await server.getLatestMail(email);

    while (!(await getButton(page, 'Send it again').isVisible()))
      await page.clock.fastForward(1000);
    await getButton(page, 'Send it again').click();

    await page.getByText('We sent a new link.').waitFor();
    expect((await server.getLatestMail(email)).token).not.toBe(firstMail.token);
  });

  it('offers a retry while the server is unreachable', async () => {
    const { page, setSwitches } = await openPhone();
    await setSwitches({ isOffline: true });
    await requestMail(page, createUniqueEmail());
    await page.getByText('Twinplate can’t be reached').waitFor();

    await setSwitches({ isOffline: false });
    await getButton(page, 'Try again').click();

    await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  });

  it('offers the last mail’s code when the address has reached its mail limit', async () => {
    const { page, server } = await openPhone();
    const email = createUniqueEmail();
    for (let mailCount = 0; mailCount < 5; mailCount++) {
      await page.request.post(`${server.url}/auth/magic-link`, { data: { email } });
    }
    await requestMail(page, email);
    await page.getByText(/ask again at \d\d:\d\d/).waitFor();

    await getButton(page, 'Enter code').click();
    await submitCode(page, (await server.getLatestMail(email)).verificationCode);

    await waitForDishes(page);
  });

  it('explains an expired link', async () => {
    const { page, deliverSignInLink } = await openPhone();

    await deliverSignInLink('expired');

    await page.getByText('That link has expired or was already used').waitFor();
  });

  it('signs in with Apple', async () => {
    const { page } = await openPhone();

    await getButton(page, 'Sign in with Apple').click();

    await waitForDishes(page);
  });

  it('asks before a link for another account replaces the session', async () => {
    const { page, server, signIn, deliverSignInLink } = await openPhone();
    await signIn();
    const otherEmail = createUniqueEmail();
    await deliverSignInLink(await server.createSignInToken(otherEmail));

    await getButton(page.getByRole('dialog', { name: 'Switch account?' }), 'Switch').click();

    await page.waitForFunction(
      email => window.previewTools.services.session.store.getState().kitchen?.email === email,
      otherEmail
    );
    await waitForDishes(page);
  });

  it('returns to sign-in after a 401', async () => {
    const { page, server, signIn, reload } = await openPhone();
    await signIn();
    await server.setFault('unauthorized');

    try {
      await reload();
      await page.getByText('Please sign in again').waitFor();
    } finally {
      await server.setFault('none');
    }
  });
});
