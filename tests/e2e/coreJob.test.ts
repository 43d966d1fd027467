import { getPointIn } from '../support/e2e/gestures';
import { addDish, addPin, getButton, getPane, logRemake } from '../support/e2e/logSteps';
import { openPhone } from '../support/e2e/openPhone';
import { createJpeg } from '../support/images';
import { getSamplePhotoPath } from '../support/repositoryPaths';

it('keeps two remakes with their crop, pin and adopted ghost across a restart', async () => {
  const phone = await openPhone();
  const { page } = phone;
  const locatePin = (label: string) => getPointIn(getButton(page, `${label} pin`).last());
  await phone.signIn();
  await addDish(phone, 'Pancakes');

  await logRemake(phone, getSamplePhotoPath('pancakes-1'));
  await getButton(page, 'Pins').click();
  await addPin(page, 'Crisp', 0.4, 0.4);
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();

  await logRemake(phone, await createJpeg({ width: 1644, height: 1251 }));
  await getButton(page, 'Crop').click();
  await getButton(page, 'Increase Zoom').click({ clickCount: 2 });
  await getButton(page, 'Use this crop').click();
  await getButton(page, 'Pins').click();
  await addPin(page, 'Fluffy', 0.6, 0.7);
  await getButton(page, 'Adopt Crisp').click();
  await page.getByText('2 of 12').waitFor();
  await getButton(page, 'Done').click();
  await getButton(page, 'Edit Crisp').waitFor();
  const positionsBeforeRestart = [await locatePin('Fluffy'), await locatePin('Crisp')];

  await phone.reload();
  await getButton(page, /^Pancakes/).click();
  await getButton(page, /open the latest try/).click();
  await getPane(page, 'Reference').waitFor();

  expect([await locatePin('Fluffy'), await locatePin('Crisp')]).toEqual(positionsBeforeRestart);
});
