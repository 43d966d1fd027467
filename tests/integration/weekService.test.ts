import { deleteDish } from '@services/log/dishService';
import { deleteRemake } from '@services/log/remakeService';
import { loadWeek } from '@services/log/weekService';

import { createTestPhone } from '../support/createTestPhone';
import { addDish } from '../support/logFixtures';
import { addRemakeWithPhoto } from '../support/logRecords';

const MONDAY = '2026-12-28';

async function addNamedRemake(kitchen, dishName, cookedOn) {
  const dish = await addDish(kitchen, dishName);
  await addRemakeWithPhoto(kitchen, { dishId: dish.id, cookedOn });
}

async function loadDishNamesByDay(kitchen) {
  const days = await loadWeek(kitchen, MONDAY);
  return days.map(day => day.entries.map(entry => entry.dish.name));
}

describe('loadWeek', () => {
  it('holds the remakes from Monday to Sunday across New Year, and no others', async () => {
    const { kitchen } = await createTestPhone();
    for (const cookedOn of ['2026-12-27', '2026-12-28', '2026-12-31', '2027-01-03', '2027-01-04']) {
      await addNamedRemake(kitchen, cookedOn, cookedOn);
    }

    expect(await loadDishNamesByDay(kitchen)).toEqual([
      ['2026-12-28'],
      [],
      [],
      ['2026-12-31'],
      [],
      [],
      ['2027-01-03'],
    ]);
  });

  it('orders a day’s remakes as they were logged', async () => {
    const { kitchen, device } = await createTestPhone();
    device.currentTime = new Date('2026-12-28T08:00:00Z');
    await addNamedRemake(kitchen, 'Pancakes', MONDAY);
    device.currentTime = new Date('2026-12-28T19:00:00Z');
    await addNamedRemake(kitchen, 'Margherita', MONDAY);

    expect((await loadDishNamesByDay(kitchen))[0]).toEqual(['Pancakes', 'Margherita']);
  });

  it('leaves out a deleted remake', async () => {
    const { kitchen } = await createTestPhone();
    const remake = await addRemakeWithPhoto(kitchen, { cookedOn: MONDAY });

    await deleteRemake(kitchen, remake.id);

    expect((await loadDishNamesByDay(kitchen)).flat()).toEqual([]);
  });

  it('leaves out the remakes of a deleted dish', async () => {
    const { kitchen } = await createTestPhone();
    const remake = await addRemakeWithPhoto(kitchen, { cookedOn: MONDAY });

    await deleteDish(kitchen, remake.dishId);

    expect((await loadDishNamesByDay(kitchen)).flat()).toEqual([]);
  });
});
