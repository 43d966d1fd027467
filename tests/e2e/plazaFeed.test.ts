import { dragFingers, getPointIn } from '../support/e2e/gestures';
import { getButton } from '../support/e2e/logSteps';
import { openPhone } from '../support/e2e/openPhone';
import { createCaptions, publishAsOtherCooks } from '../support/plazaFixtures';
import { waitUntil } from '../support/waitUntil';

async function openFeed(dishName: string, captions = [''], phoneOptions = {}) {
  const phone = await openPhone(phoneOptions);
  const { page } = phone;
  await publishAsOtherCooks(phone.server, captions, dishName);
  await phone.signIn();
  await page.getByRole('tab', { name: 'Plaza' }).click();
  const cards = page.getByRole('article', { name: dishName });
  await cards.first().waitFor();
  return { phone, page, cards };
}

async function waitForImageWidth(card) {
  const readWidth = () => card.locator('img').evaluate(image => image.naturalWidth);
  await waitUntil(async () => (await readWidth()) > 0);
  return readWidth();
}

it('shows the last page with its images under the Offline banner after a restart', async () => {
  const { phone, page, cards } = await openFeed('Cached rye');
  await waitForImageWidth(cards);

  await phone.setSwitches({ isOffline: true });
  await phone.reload();
  await page.getByRole('tab', { name: 'Plaza' }).click();

  await page.getByRole('alert').filter({ hasText: 'Offline' }).waitFor();
  expect(await waitForImageWidth(cards)).toBe(1080);
});

it('removes a reported post from the feed', async () => {
  const { page, cards } = await openFeed('Reported rye');

  await getButton(page, 'More actions for Reported rye').click();
  await getButton(page, /^Report,/).click();
  await page.getByRole('radio', { name: /^Spam/ }).click();
  await getButton(page, 'Send report').click();

  await page.getByText('The post has left your feed').waitFor();
  await waitUntil(async () => (await cards.count()) === 0);
});

it('removes every post of a hidden cook from the feed', async () => {
  const { page, cards } = await openFeed('Blocked rye', createCaptions(2));

  await getButton(page, 'More actions for Blocked rye').first().click();
  await getButton(page, /^Hide this cook’s posts/).click();
  await getButton(page, 'Hide posts').click();

  await page.getByText('This cook’s posts are hidden').waitFor();
  await waitUntil(async () => (await cards.count()) === 0);
});

it('shows a newer post at the top after a refresh', async () => {
  const { phone, page, cards } = await openFeed('Older rye');
  await publishAsOtherCooks(phone.server, [''], 'Newer rye');

  await getButton(page, 'Refresh').click();

  const newerCenter = await getPointIn(page.getByRole('article', { name: 'Newer rye' }));
  expect(newerCenter.y).toBeGreaterThan(0);
  expect(newerCenter.y).toBeLessThan((await getPointIn(cards)).y);
});

it('enlarges an image with a pinch', async () => {
  const { page, cards } = await openFeed('Enlarged rye', [''], { hasTouch: true });
  await waitForImageWidth(cards);
  await getButton(page, 'Enlarge Enlarged rye').click();
  const image = page.getByRole('img', { name: /^Enlarged rye, two tries/ });
  const { x, y } = await getPointIn(image);

  await dragFingers(page, [
    { from: { x: x - 40, y }, to: { x: x - 160, y } },
    { from: { x: x + 40, y }, to: { x: x + 160, y } },
  ]);

  expect((await image.boundingBox()).width).toBeGreaterThan(1.5 * page.viewportSize().width);
});

it('loads the second page when the cook scrolls to the end of the first', async () => {
  const { page, cards } = await openFeed('Paged rye', createCaptions(21));
  await cards.first().hover();

  await waitUntil(async () => {
    await page.mouse.wheel(0, 600);
    return page.getByText('Loaf number 1.', { exact: true }).isVisible();
  });

  expect(await cards.count()).toBeLessThan(21);
});
