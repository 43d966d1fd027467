import { addDish, getButton, getPane, logRemake } from '../support/e2e/logSteps';
import { openPhone } from '../support/e2e/openPhone';
import { getSamplePhotoPath } from '../support/repositoryPaths';
import { seedServerKitchen } from '../support/seedServerKitchen';

const getPrompt = page => page.getByRole('dialog', { name: 'Allow tracking?' });

async function logFirstRemake(phone) {
  await addDish(phone, 'Pancakes');
  await logRemake(phone, getSamplePhotoPath('pancakes-1'));
}

/** Ends in Twin Frame, on the dish's second remake. */
async function declineAndLogSecondRemake() {
  const phone = await openPhone({ isTrackingAnswered: false });
  await phone.signIn();
  await logFirstRemake(phone);
  await getButton(phone.page, 'Don’t allow').click();
  await getPrompt(phone.page).waitFor({ state: 'hidden' });
  await phone.reload();
  await getButton(phone.page, /^Pancakes/).click();
  await logRemake(phone, getSamplePhotoPath('pancakes-2'));
  return phone;
}

it('keeps Twin Frame and the Plaza working, and does not ask again, after tracking is declined', async () => {
  const { page, reload } = await declineAndLogSecondRemake();
  await getPane(page, 'Reference').waitFor();
  expect(await getPrompt(page).count()).toBe(0);

  await getButton(page, 'Post to Plaza').click();
  await getButton(page, 'Post').click();
  await getButton(page, 'Accept and post').click();
  await page.getByText('Posted to Plaza').waitFor();

  await reload();
  await page.getByRole('tab', { name: 'Plaza' }).click();
  await page.getByRole('article', { name: 'Pancakes' }).waitFor();
});

it('does not ask about tracking when remakes are restored from the backup', async () => {
  const { page, server, signIn } = await openPhone({ isTrackingAnswered: false });
  await signIn(await seedServerKitchen(server, 1));
  await getButton(page, /^Dish 1/).waitFor();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await getButton(page, 'Settings').click();

  await getButton(page, 'Tracking, Not asked yet').waitFor();
  expect(await getPrompt(page).count()).toBe(0);
});

it('shows only the system’s prompt where the system has one', async () => {
  const phone = await openPhone({ isTrackingAnswered: false });
  const { page } = phone;
  await page.evaluate(() => {
    window.promptCount = 0;
    window.previewTools.services.adapters.trackingPrompt = {
      requestConsent: async () => ++window.promptCount > 0,
      isConsentGranted: async () => window.promptCount > 0,
    };
  });
  await phone.signIn();

  await logFirstRemake(phone);

  await page.waitForFunction(() => window.promptCount === 1);
  expect(await getPrompt(page).count()).toBe(0);
});
