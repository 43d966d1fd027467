import { findAxeViolations } from '../support/e2e/findAxeViolations';
import { getButton } from '../support/e2e/logSteps';
import { openPhone } from '../support/e2e/openPhone';
import { waitForStablePage } from '../support/e2e/waitForStablePage';
import { seedServerKitchen } from '../support/seedServerKitchen';

// `npm run screenshots` checks every screen and state, in both themes.
it('finds no serious axe violation on the main screens', async () => {
  const { page, server, signIn } = await openPhone({ reducedMotion: 'reduce' });
  const openTab = name => page.getByRole('tab', { name, exact: true }).click();
  const steps = {
    signIn: () => getButton(page, 'Email me a sign-in link').waitFor(),
    dishes: async () => {
      await signIn(await seedServerKitchen(server, 2));
      await getButton(page, /^Dish 1/).waitFor();
    },
    remakes: () => openTab('Remakes'),
    plaza: () => openTab('Plaza'),
    account: () => openTab('Me'),
    dishDetail: async () => {
      await openTab('Dishes');
      await getButton(page, /^Dish 1/).click();
    },
    twinFrame: () => getButton(page, /^Try 2/).click(),
    pinEditor: () => getButton(page, 'Pins').click(),
  };

  const violations = [];
  for (const [screen, openScreen] of Object.entries(steps)) {
    await openScreen();
    await waitForStablePage(page);
    violations.push(...(await findAxeViolations(page)).map(violation => `${screen}: ${violation}`));
  }

  expect(violations).toEqual([]);
});
