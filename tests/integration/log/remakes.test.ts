import { eq } from 'drizzle-orm';

import { dishes } from '@database/schema/log';
import type { Kitchen } from '@services/Kitchen';
import { loadComparison } from '@services/log/comparisonService';
import { deleteDish, loadDish, setDishReference } from '@services/log/dishService';
import { deleteRemake, undoRemakeDeletion } from '@services/log/remakeService';

import { createTestPhone } from '../../support/createTestPhone';
import { addDish } from '../../support/logFixtures';
import {
  addPin,
  addRemakeWithPhoto,
  editRemake,
  getRemake,
  listRemakes,
} from '../../support/logRecords';

/** A dish with three remakes, each of which refers to the one before. */
async function createDishWithRemakes() {
  const phone = await createTestPhone();
  const { kitchen } = phone;
  const dishId = (await addDish(kitchen)).id;
  const remakeIds: string[] = [];
  for (const cookedOn of ['2026-11-28', '2026-12-06', '2027-01-07']) {
    const referenceRemakeId = remakeIds.at(-1) ?? null;
    remakeIds.push((await addRemakeWithPhoto(kitchen, { dishId, cookedOn, referenceRemakeId })).id);
  }
  const [firstId, secondId, thirdId] = remakeIds;
  return { phone, kitchen, dishId, firstId, secondId, thirdId };
}

function readDishRow(kitchen: Kitchen, dishId: string) {
  return kitchen.database.read(executor =>
    executor.select().from(dishes).where(eq(dishes.id, dishId)).get()
  );
}

describe('attempt numbers', () => {
  it('follow the cooking date, not the order of entry', async () => {
    const { kitchen, dishId, firstId } = await createDishWithRemakes();
    const backdated = await addRemakeWithPhoto(kitchen, { dishId, cookedOn: '2026-10-01' });
    expect((await getRemake(kitchen, backdated.id)).attemptNumber).toBe(1);
    expect((await getRemake(kitchen, firstId)).attemptNumber).toBe(2);
  });

  it('follow the time of entry within one day', async () => {
    const { phone, kitchen, dishId } = await createDishWithRemakes();
    phone.device.currentTime = new Date('2027-01-09T20:00:00Z');
    const dinner = await addRemakeWithPhoto(kitchen, { dishId, cookedOn: '2027-01-09' });
    phone.device.currentTime = new Date('2027-01-09T12:00:00Z');
    await addRemakeWithPhoto(kitchen, { dishId, cookedOn: '2027-01-09' });
    expect((await getRemake(kitchen, dinner.id)).attemptNumber).toBe(5);
  });

  it('count each dish separately', async () => {
    const { kitchen } = await createDishWithRemakes();
    const other = await addRemakeWithPhoto(kitchen);
    expect((await getRemake(kitchen, other.id)).attemptNumber).toBe(1);
  });

  it('skip a deleted remake', async () => {
    const { kitchen, secondId, thirdId } = await createDishWithRemakes();
    await deleteRemake(kitchen, secondId);
    expect((await getRemake(kitchen, thirdId)).attemptNumber).toBe(2);
  });
});

describe('a dish’s summary', () => {
  it('falls back to the previous remake when the latest is deleted', async () => {
    const { kitchen, dishId, secondId, thirdId } = await createDishWithRemakes();
    await deleteRemake(kitchen, thirdId);
    expect(await readDishRow(kitchen, dishId)).toMatchObject({
      remakeCount: 2,
      latestRemakeId: secondId,
      lastCookedOn: '2026-12-06',
    });
  });

  it('follows a changed date', async () => {
    const { kitchen, dishId, firstId } = await createDishWithRemakes();
    await editRemake(kitchen, firstId, { cookedOn: '2027-01-08' });
    expect(await readDishRow(kitchen, dishId)).toMatchObject({
      latestRemakeId: firstId,
      lastCookedOn: '2027-01-08',
    });
  });
});

describe('references', () => {
  it('makes the newest remake compare with the dish’s new reference', async () => {
    const { kitchen, dishId, firstId, thirdId } = await createDishWithRemakes();
    await setDishReference(kitchen, dishId, firstId);
    expect((await loadComparison(kitchen, thirdId))?.reference?.id).toBe(firstId);
  });

  it('leaves the newest remake alone when it becomes the reference itself', async () => {
    const { kitchen, dishId, secondId, thirdId } = await createDishWithRemakes();
    await setDishReference(kitchen, dishId, thirdId);
    expect((await loadDish(kitchen, dishId))?.referenceRemakeId).toBe(thirdId);
    expect((await getRemake(kitchen, thirdId)).referenceRemakeId).toBe(secondId);
  });

  it('reads a deleted reference as none', async () => {
    const { kitchen, secondId, thirdId } = await createDishWithRemakes();
    await deleteRemake(kitchen, secondId);
    expect((await loadComparison(kitchen, thirdId))?.reference).toBeNull();
  });

  it('refuses a reference to the remake itself', async () => {
    const { kitchen, firstId } = await createDishWithRemakes();
    const edit = editRemake(kitchen, firstId, { referenceRemakeId: firstId });
    await expect(edit).rejects.toMatchObject({ code: 'invalid_reference' });
  });

  it('refuses a reference to another dish’s remake', async () => {
    const { kitchen, firstId } = await createDishWithRemakes();
    const creation = addRemakeWithPhoto(kitchen, { referenceRemakeId: firstId });
    await expect(creation).rejects.toMatchObject({ code: 'invalid_reference' });
  });
});

describe('deletion', () => {
  it('brings a remake back with its pins on Undo', async () => {
    const { kitchen, secondId } = await createDishWithRemakes();
    await addPin(kitchen, secondId);
    const expectedRemakes = await listRemakes(kitchen);
    await deleteRemake(kitchen, secondId);
    await undoRemakeDeletion(kitchen, secondId);
    expect(await listRemakes(kitchen)).toEqual(expectedRemakes);
  });

  it('cannot be undone after a restart', async () => {
    const { phone, secondId } = await createDishWithRemakes();
    await deleteRemake(phone.kitchen, secondId);
    const { kitchen } = await phone.restart();
    await undoRemakeDeletion(kitchen, secondId);
    expect(await listRemakes(kitchen)).toHaveLength(2);
  });

  it('takes a dish’s remakes with it, even one whose Undo is pressed later', async () => {
    const { kitchen, dishId, secondId } = await createDishWithRemakes();
    await deleteRemake(kitchen, secondId);
    await deleteDish(kitchen, dishId);
    await undoRemakeDeletion(kitchen, secondId);
    expect(await listRemakes(kitchen)).toEqual([]);
  });
});

it('refuses a 13th pin and keeps the 12', async () => {
  const { kitchen, firstId } = await createDishWithRemakes();
  for (let index = 0; index < 12; index++) await addPin(kitchen, firstId);
  await expect(addPin(kitchen, firstId)).rejects.toMatchObject({ code: 'pin_limit_reached' });
  expect((await getRemake(kitchen, firstId)).pins).toHaveLength(12);
});

it('keeps the date, number and reference when a typo is corrected a month later', async () => {
  const { phone, kitchen, firstId, secondId } = await createDishWithRemakes();
  phone.device.currentTime = new Date('2027-02-10T12:00:00Z');
  await editRemake(kitchen, secondId, { methodNote: 'Deeper score' });
  expect(await getRemake(kitchen, secondId)).toMatchObject({
    methodNote: 'Deeper score',
    cookedOn: '2026-12-06',
    attemptNumber: 2,
    referenceRemakeId: firstId,
  });
});
