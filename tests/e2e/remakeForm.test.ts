import { chooseLibraryPhoto, getTextField } from '../support/e2e/formSteps';
import { addDish, getButton, getPane } from '../support/e2e/logSteps';
import { openGeneratedLog } from '../support/e2e/openGeneratedLog';
import { openPhone } from '../support/e2e/openPhone';
import { getSamplePhotoPath } from '../support/repositoryPaths';

async function openFirstRemakeForm(options?) {
  const phone = await openPhone(options);
  await phone.signIn();
  await addDish(phone, 'Pancakes');
  await getButton(phone.page, 'New remake').click();
  return phone;
}

/** The dish has three tries, with 341, 342 and 343 g of water and three pins each. */
async function openDishWithRemakes() {
  const phone = await openPhone();
  await openGeneratedLog(phone, { dishCount: 2, remakeCount: 4, photoCount: 1 });
  await phone.page.getByRole('button', { name: 'Loaf 1' }).click();
  return phone;
}

describe('the photo', () => {
  it('can come from the library while a denied camera shows a Settings link', async () => {
    const phone = await openFirstRemakeForm();
    const { page } = phone;
    await phone.setSwitches({ deniedPermissions: ['camera'] });

    await getButton(page, 'Camera').click();
    expect(await page.getByRole('alert').innerText()).toContain('can’t use the camera');
    await getButton(page, 'Open Settings').click();
    await page.getByRole('dialog', { name: 'System settings' }).waitFor();
    await phone.closeSystemSheet();

    await chooseLibraryPhoto(phone);
    await getButton(page, 'Save remake').click();
    await getPane(page, 'Remake').waitFor();
  });

  it.each([
    ['a file that is no image', Buffer.from('not a photo'), false, 'isn’t a photo'],
    ['a full disk', getSamplePhotoPath('pancakes-1'), true, 'out of storage'],
  ])('names %s as the cause and keeps the notes', async (_cause, photo, isStorageFull, message) => {
    const phone = await openFirstRemakeForm();
    const { page } = phone;
    await getTextField(page, 'Method').fill('Rest 20 min');
    await phone.setSwitches({ isStorageFull });

    await phone.choosePhoto(getButton(page, 'Library'), photo);

    expect(await page.getByRole('alert').innerText()).toContain(message);
    expect(await getTextField(page, 'Method').inputValue()).toBe('Rest 20 min');
  });

  it('can be taken with the last shot over the viewfinder', async () => {
    const { page } = await openDishWithRemakes();
    await getButton(page, 'New remake').click();

    await getButton(page, 'Match last shot').click();
    const camera = page.getByRole('dialog', { name: 'Match last shot' });
    expect(await camera.innerText()).toContain('Try 3');
    await getButton(page, 'Take photo').click();

    await page.getByRole('img', { name: 'Chosen photo' }).waitFor();
    await getButton(page, 'Save and compare').click();
    await getPane(page, 'Remake').waitFor();
  });

  it('asks about the pins when it is replaced', async () => {
    const phone = await openDishWithRemakes();
    const { page } = phone;
    await getButton(page, 'Actions for Try 3').click();
    await getButton(page, 'Edit remake').click();

    await chooseLibraryPhoto(phone);
    await page.getByRole('dialog', { name: 'Keep the 3 pins?' }).waitFor();
    await getButton(page, 'Remove pins').click();
    await getButton(page, 'Save changes').click();
    await getPane(page, 'Remake').waitFor();
    await getButton(page, 'Back').click();

    const row = page.getByRole('button', { name: /^Try 3/ });
    expect(await row.innerText()).not.toContain('Blistered');
  });
});

describe('the draft', () => {
  it('reopens with the typed notes after a kill while the camera is open', async () => {
    const phone = await openFirstRemakeForm();
    const { page } = phone;
    await getTextField(page, 'Pantry').fill('280 ml buttermilk');
    await getButton(page, 'Camera').click();
    await getButton(page, 'Take photo').waitFor();

    await phone.reload();

    expect(await getTextField(page, 'Pantry').inputValue()).toBe('280 ml buttermilk');
  });

  it('is offered again, with its photo, after the cook leaves and keeps it', async () => {
    const phone = await openFirstRemakeForm();
    const { page } = phone;
    await chooseLibraryPhoto(phone);

    await getButton(page, 'Close').click();
    await getButton(page, 'Keep draft').click();
    await getButton(page, 'Continue draft').click();

    await page.getByText('This is your draft').waitFor();
    expect(await page.getByRole('img', { name: 'Chosen photo' }).isVisible()).toBe(true);
  });

  it('is asked about when the cook leaves while the photo is still importing', async () => {
    const { page } = await openFirstRemakeForm();
    await page.evaluate(() => {
      window.previewTools.services.adapters.imageEncoder.encodeJpeg = () => new Promise(() => {});
    });
    await getButton(page, 'Camera').click();
    await getButton(page, 'Take photo').click();

    await getButton(page, 'Close').click();

    expect(await getButton(page, 'Keep draft').getAttribute('aria-busy')).toBe('true');
  });

  it('is gone after the cook leaves and discards it', async () => {
    const { page } = await openFirstRemakeForm();
    await getTextField(page, 'Pantry').fill('280 ml buttermilk');

    await getButton(page, 'Close').click();
    await getButton(page, 'Discard').click();
    await getButton(page, 'New remake').click();

    expect(await getTextField(page, 'Pantry').inputValue()).toBe('');
  });
});

describe('saving', () => {
  it('stores one remake when the button is tapped twice', async () => {
    const phone = await openFirstRemakeForm();
    const { page } = phone;
    await chooseLibraryPhoto(phone);

    await getButton(page, 'Save remake').evaluate(button => [button.click(), button.click()]);
    await getPane(page, 'Remake').waitFor();
    await getButton(page, 'Back').click();

    expect(await page.getByText(/^\d remakes?(,| since)/).innerText()).toMatch(/^1 remake,/);
  });

  it('returns to the Twin Frame that the edit was opened from', async () => {
    const { page } = await openDishWithRemakes();
    await getButton(page, /^Try 3/).click();
    await getButton(page, 'Edit notes').click();
    await getTextField(page, 'Compared with last time').fill('Taller ears');

    await getButton(page, 'Save changes').click();
    await getPane(page, 'Remake').waitFor();
    await getButton(page, 'Back').click();

    expect(await getButton(page, /^Try 3/).innerText()).toContain('Taller ears');
  });
});

describe('the reference', () => {
  it('replaces only the notes that the cook has not touched', async () => {
    const { page } = await openDishWithRemakes();
    await getButton(page, 'New remake').click();
    await getTextField(page, 'Method').fill('My own method');

    await getButton(page, /^Reference, Try 3/).click();
    await page.getByRole('radio', { name: /^Try 1/ }).click();
    await page.getByText('From Try 1').waitFor();

    expect(await getTextField(page, 'Pantry').inputValue()).toContain('341 g water');
    expect(await getTextField(page, 'Method').inputValue()).toBe('My own method');
  });
});

describe('the date', () => {
  it('can be set to last night in the small hours', async () => {
    const phone = await openPhone({ timezoneId: 'UTC' });
    const { page } = phone;
    await phone.signIn();
    await addDish(phone, 'Pancakes');
    await page.clock.setSystemTime('2026-07-18T00:30:00Z');
    await getButton(page, 'New remake').click();

    await getButton(page, 'Last night').click();

    expect(await getButton(page, /^Cooked on, Last night/).innerText()).toContain('17 Jul');
  });

  it('picked in Tokyo reads the same in Los Angeles', async () => {
    const phone = await openPhone({ timezoneId: 'Asia/Tokyo' });
    const { page } = phone;
    const email = await phone.signIn();
    await addDish(phone, 'Pancakes');
    await page.clock.setSystemTime('2026-07-25T03:00:00Z');
    await getButton(page, 'New remake').click();
    await getButton(page, /^Cooked on/).click();
    await getButton(page, '17 July 2026').click();
    await chooseLibraryPhoto(phone);
    await getButton(page, 'Save remake').click();
    await getPane(page, 'Remake').waitFor();

    const otherPhone = await openPhone({ timezoneId: 'America/Los_Angeles' });
    await otherPhone.signIn(email);

    const card = otherPhone.page.getByRole('button', { name: 'Pancakes 1 remake' });
    expect(await card.innerText()).toContain('17 Jul');
  });
});
