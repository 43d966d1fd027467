import { DEFAULT_ALIGNMENT } from '@domain/geometry';
import { loadAttempt } from '@services/log/comparisonService';
import { deleteDish, setDishReference } from '@services/log/dishService';
import {
  loadDefaultReference,
  loadRemakeFormState,
  saveRemakeForm,
} from '@services/log/remakeFormService';
import { deleteRemake, updateRemake } from '@services/log/remakeService';

import { createTestPhone } from '../../support/createTestPhone';
import { addDish, addRemake, buildPhoto, buildPin } from '../../support/logFixtures';

let phone;
let kitchen;
let dish;
let first;
let second;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.device.currentTime = new Date(2027, 0, 10, 20);
  kitchen = phone.kitchen;
  dish = await addDish(kitchen);
  first = await addRemake(kitchen, dish.id, { cookedOn: '2026-12-01', pantryNote: 'Bread flour' });
  second = await addRemake(kitchen, dish.id, {
    cookedOn: '2026-12-08',
    referenceRemakeId: first.id,
    pantryNote: '00 flour',
    methodNote: '24 h ferment',
    vsLastNote: 'Crsiper',
    alignment: { ...DEFAULT_ALIGNMENT, scale: 1.2 },
    pins: [buildPin()],
  });
});

async function saveForm(state, changes) {
  const remakeId = await saveRemakeForm(kitchen, state, { ...state.initialValues, ...changes });
  return loadAttempt(kitchen, remakeId);
}

describe('a new remake', () => {
  const openForm = () => loadRemakeFormState(kitchen, { dishId: dish.id });

  it('starts today, with the pantry and method of the previous remake', async () => {
    expect((await openForm()).initialValues).toMatchObject({
      cookedOn: '2027-01-10',
      referenceRemakeId: second.id,
      pantryNote: '00 flour',
      methodNote: '24 h ferment',
      vsLastNote: '',
    });
  });

  it('defaults to the dish reference when one is set', async () => {
    await setDishReference(kitchen, dish.id, first.id);

    expect((await openForm()).initialValues.referenceRemakeId).toBe(first.id);
  });

  it('defaults to the previous remake when the dish reference is deleted', async () => {
    await setDishReference(kitchen, dish.id, first.id);
    await deleteRemake(kitchen, first.id);

    expect((await openForm()).initialValues.referenceRemakeId).toBe(second.id);
  });

  it('defaults to the remake before its date when it is backdated', async () => {
    expect((await loadDefaultReference(kitchen, dish, '2026-12-07')).id).toBe(first.id);
  });

  it('defaults to a remake that was entered earlier for the same date', async () => {
    expect((await loadDefaultReference(kitchen, dish, '2026-12-08')).id).toBe(second.id);
  });

  it('is saved as the next attempt', async () => {
    const photo = buildPhoto();

    const remake = await saveForm(await openForm(), { photo });

    expect(remake).toMatchObject({ attemptNumber: 3, photo, referenceRemakeId: second.id });
  });

  it('is refused when its dish was deleted while the form was open', async () => {
    const state = await openForm();
    await deleteDish(kitchen, dish.id);

    await expect(saveForm(state, { photo: buildPhoto() })).rejects.toMatchObject({
      code: 'record_not_found',
    });
  });
});

describe('an edit', () => {
  const openForm = () => loadRemakeFormState(kitchen, { dishId: dish.id, remakeId: second.id });

  it("of a typo in last month's remake keeps its date, number and reference", async () => {
    await addRemake(kitchen, dish.id, { cookedOn: '2027-01-09' });

    expect(await saveForm(await openForm(), { vsLastNote: 'Crisper' })).toMatchObject({
      vsLastNote: 'Crisper',
      cookedOn: '2026-12-08',
      attemptNumber: 2,
      referenceRemakeId: first.id,
      alignment: second.alignment,
    });
  });

  it('keeps a field that changed elsewhere while the form was open', async () => {
    const state = await openForm();
    await updateRemake(kitchen, second.id, () => ({ methodNote: '48 h ferment' }));

    expect((await saveForm(state, { vsLastNote: 'Crisper' })).methodNote).toBe('48 h ferment');
  });

  it('without changes does not write the remake', async () => {
    const state = await openForm();
    phone.device.currentTime = new Date(2027, 0, 11);

    expect((await saveForm(state, {})).updatedAt).toBe(state.remake.updatedAt);
  });

  it('resets the alignment when the photo is replaced', async () => {
    const remake = await saveForm(await openForm(), { photo: buildPhoto() });

    expect(remake.alignment).toEqual(DEFAULT_ALIGNMENT);
  });

  it('keeps the pins on a replaced photo when the cook chooses to', async () => {
    const remake = await saveForm(await openForm(), { photo: buildPhoto(), keepsPins: true });

    expect(remake.pins).toEqual(second.pins);
  });

  it('removes the pins from a replaced photo when the cook chooses to', async () => {
    const remake = await saveForm(await openForm(), { photo: buildPhoto(), keepsPins: false });

    expect(remake.pins).toEqual([]);
  });

  it('of a deleted remake has no form', async () => {
    await deleteRemake(kitchen, second.id);

    expect(await openForm()).toBeNull();
  });
});
