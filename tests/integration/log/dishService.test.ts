import { loadAttempt } from '@services/log/comparisonService';
import {
  deleteDish,
  loadDish,
  loadDishOverview,
  saveDishForm,
  setDishReference,
  updateDish,
} from '@services/log/dishService';

import { createTestPhone } from '../../support/createTestPhone';
import { addDish, addRemake } from '../../support/logFixtures';

let kitchen;
let dish;
let first;
let second;
let third;

beforeEach(async () => {
  ({ kitchen } = await createTestPhone());
  dish = await addDish(kitchen);
  second = await addRemake(kitchen, dish.id, { cookedOn: '2027-01-02' });
  first = await addRemake(kitchen, dish.id, { cookedOn: '2027-01-01' });
  third = await addRemake(kitchen, dish.id, {
    cookedOn: '2027-01-03',
    referenceRemakeId: second.id,
  });
});

it('gives the overview the first and the latest attempt by date', async () => {
  expect(await loadDishOverview(kitchen, dish.id)).toMatchObject({
    remakeCount: 3,
    firstAttempt: { id: first.id },
    latestAttempt: { id: third.id },
  });
});

it('compares the newest remake with a newly set reference', async () => {
  await setDishReference(kitchen, dish.id, first.id);

  expect((await loadAttempt(kitchen, third.id)).referenceRemakeId).toBe(first.id);
});

it('keeps the reference of the newest remake when that remake becomes the dish reference', async () => {
  await setDishReference(kitchen, dish.id, third.id);

  expect((await loadAttempt(kitchen, third.id)).referenceRemakeId).toBe(second.id);
});

it('deletes the remakes with their dish', async () => {
  await deleteDish(kitchen, dish.id);

  expect(await loadAttempt(kitchen, first.id)).toBeNull();
});

it('keeps a name that changed while the form was open when only the cover is saved', async () => {
  const coverPhoto = { fileName: 'cover.jpg', thumbnailFileName: 'thumbnail.jpg' };
  await updateDish(kitchen, dish.id, { name: 'Marinara' });

  await saveDishForm(kitchen, dish, { name: dish.name, coverPhoto });

  expect(await loadDish(kitchen, dish.id)).toMatchObject({ name: 'Marinara', coverPhoto });
});
