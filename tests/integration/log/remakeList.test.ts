import { deleteDish } from '@services/log/dishService';
import { loadRemakePage, REMAKE_PAGE_SIZE } from '@services/log/remakeListService';
import { deleteRemake } from '@services/log/remakeService';

import { createTestPhone } from '../../support/createTestPhone';
import { addDish, addRemake } from '../../support/logFixtures';

let phone;
let kitchen;
let dish;

beforeEach(async () => {
  phone = await createTestPhone();
  kitchen = phone.kitchen;
  dish = await addDish(kitchen, 'Margherita');
});

const listIds = page => page.comparisons.map(({ remake }) => remake.id);

async function addRemakes(remakeCount) {
  for (let index = 0; index < remakeCount; index++) await addRemake(kitchen, dish.id);
}

it('orders the remakes of all dishes by date, then by time of entry', async () => {
  const pancakes = await addDish(kitchen, 'Pancakes');
  const addAt = (hour, dishId, cookedOn) => {
    phone.device.currentTime = new Date(2027, 0, 10, hour);
    return addRemake(kitchen, dishId, { cookedOn });
  };
  const lunch = await addAt(13, pancakes.id, '2027-01-10');
  const dinner = await addAt(20, dish.id, '2027-01-10');
  const backdated = await addAt(21, dish.id, '2027-01-03');

  expect(listIds(await loadRemakePage(kitchen, '', null))).toEqual([
    dinner.id,
    lunch.id,
    backdated.id,
  ]);
});

it('lists a remake with its dish and its reference', async () => {
  const reference = await addRemake(kitchen, dish.id, { cookedOn: '2027-01-01' });
  await addRemake(kitchen, dish.id, { referenceRemakeId: reference.id });

  const { comparisons } = await loadRemakePage(kitchen, '', null);

  expect(comparisons[0]).toMatchObject({ dish, reference: { id: reference.id } });
});

it('reads a deleted reference as none', async () => {
  const reference = await addRemake(kitchen, dish.id, { cookedOn: '2027-01-01' });
  await addRemake(kitchen, dish.id, { referenceRemakeId: reference.id });
  await deleteRemake(kitchen, reference.id);

  expect((await loadRemakePage(kitchen, '', null)).comparisons).toMatchObject([
    { reference: null },
  ]);
});

it('leaves out the remakes of a deleted dish', async () => {
  await addRemakes(1);
  await deleteDish(kitchen, dish.id);

  expect((await loadRemakePage(kitchen, '', null)).comparisons).toEqual([]);
});

it('continues without a repeat or a gap when a newer remake is added between pages', async () => {
  phone.device.currentTime = new Date(2027, 0, 10);
  await addRemakes(REMAKE_PAGE_SIZE + 2);
  const firstPage = await loadRemakePage(kitchen, '', null);
  await addRemake(kitchen, dish.id, { cookedOn: '2027-01-10' });

  const secondPage = await loadRemakePage(kitchen, '', firstPage.nextCursor);

  const attemptNumbers = secondPage.comparisons.map(({ remake }) => remake.attemptNumber);
  expect(attemptNumbers).toEqual([2, 1]);
});

it('has no next cursor when the remakes exactly fill the page', async () => {
  await addRemakes(REMAKE_PAGE_SIZE);

  expect((await loadRemakePage(kitchen, '', null)).nextCursor).toBeNull();
});

it('matches search words in the dish name and in the notes together', async () => {
  const soggy = await addRemake(kitchen, dish.id, { vsLastNote: 'Soggy center' });
  await addRemake(kitchen, dish.id, { vsLastNote: 'Crisp' });
  await addRemake(kitchen, (await addDish(kitchen, 'Leeks')).id, { vsLastNote: 'Soggy' });

  expect(listIds(await loadRemakePage(kitchen, 'margh SOGGY', null))).toEqual([soggy.id]);
});
