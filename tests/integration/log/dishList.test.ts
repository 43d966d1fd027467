import {
  DISH_PAGE_SIZE,
  loadDishPage,
  loadDishSortOrder,
  saveDishSortOrder,
} from '@services/log/dishListService';
import { deleteDish, updateDish } from '@services/log/dishService';
import { deleteRemake, undoRemakeDeletion, updateRemake } from '@services/log/remakeService';

import { createTestPhone } from '../../support/createTestPhone';
import { addDish, addRemake, buildPhoto, buildPin } from '../../support/logFixtures';

let phone;
let kitchen;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.device.currentTime = new Date(2027, 0, 10, 12);
  kitchen = phone.kitchen;
});

function loadDishes({ searchText = '', sortOrder = 'name', pageIndex = 0 } = {}) {
  return loadDishPage(kitchen, { searchText, sortOrder }, pageIndex);
}

async function loadNames(options) {
  return (await loadDishes(options)).map(dish => dish.name);
}

describe('a dish card', () => {
  async function addTwoRemakes() {
    const dish = await addDish(kitchen);
    const latest = await addRemake(kitchen, dish.id, { cookedOn: '2027-01-09' });
    const earlier = await addRemake(kitchen, dish.id, { cookedOn: '2027-01-02' });
    return { dish, earlier, latest };
  }

  function buildSummary(remakeCount, remake) {
    const { thumbnailFileName } = remake.photo;
    return { remakeCount, lastCookedOn: remake.cookedOn, thumbnailFileName };
  }

  it('shows the remake with the latest date, whichever was entered last', async () => {
    const { latest } = await addTwoRemakes();

    expect(await loadDishes()).toMatchObject([buildSummary(2, latest)]);
  });

  it('follows the deletion of the latest remake in its count, date and photo', async () => {
    const { earlier, latest } = await addTwoRemakes();

    await deleteRemake(kitchen, latest.id);

    expect(await loadDishes()).toMatchObject([buildSummary(1, earlier)]);
  });

  it('shows a remake again when its deletion is undone', async () => {
    const { latest } = await addTwoRemakes();
    await deleteRemake(kitchen, latest.id);

    await undoRemakeDeletion(kitchen, latest.id);

    expect(await loadDishes()).toMatchObject([buildSummary(2, latest)]);
  });

  it('shows the new thumbnail after the latest photo is replaced', async () => {
    const { latest } = await addTwoRemakes();
    const photo = buildPhoto();

    await updateRemake(kitchen, latest.id, () => ({ photo }));

    expect(await loadDishes()).toMatchObject([{ thumbnailFileName: photo.thumbnailFileName }]);
  });

  it('prefers the cover to the latest photo', async () => {
    const { dish } = await addTwoRemakes();
    const coverPhoto = buildPhoto();

    await updateDish(kitchen, dish.id, { coverPhoto });

    expect(await loadDishes()).toMatchObject([{ thumbnailFileName: coverPhoto.thumbnailFileName }]);
  });

  it('is gone after its dish is deleted', async () => {
    const { dish } = await addTwoRemakes();

    await deleteDish(kitchen, dish.id);

    expect(await loadDishes()).toEqual([]);
  });
});

describe('sorting', () => {
  beforeEach(async () => {
    const rye = await addDish(kitchen, 'rye');
    await addRemake(kitchen, rye.id, { cookedOn: '2027-01-01' });
    await addRemake(kitchen, rye.id, { cookedOn: '2027-01-02' });
    await addRemake(kitchen, (await addDish(kitchen, 'Éclairs')).id, { cookedOn: '2027-01-08' });
    await addDish(kitchen, 'Focaccia');
  });

  it('by last cooked puts a dish that was added today first', async () => {
    expect(await loadNames({ sortOrder: 'lastCooked' })).toEqual(['Focaccia', 'Éclairs', 'rye']);
  });

  it('by name ignores case and accents', async () => {
    expect(await loadNames({ sortOrder: 'name' })).toEqual(['Éclairs', 'Focaccia', 'rye']);
  });

  it('by remake count puts the most cooked dish first', async () => {
    expect(await loadNames({ sortOrder: 'remakeCount' })).toEqual(['rye', 'Éclairs', 'Focaccia']);
  });

  it('is remembered after a restart', async () => {
    await saveDishSortOrder(kitchen, 'remakeCount');

    expect(await loadDishSortOrder((await phone.restart()).kitchen)).toBe('remakeCount');
  });
});

describe('paging', () => {
  it('lists each dish once when their sort keys are equal', async () => {
    const dishCount = DISH_PAGE_SIZE + 3;
    for (let index = 0; index < dishCount; index++) await addDish(kitchen, 'Soup');

    const dishes = [...(await loadDishes()), ...(await loadDishes({ pageIndex: 1 }))];

    expect(new Set(dishes.map(dish => dish.id)).size).toBe(dishCount);
  });
});

describe('searching', () => {
  it.each([
    ['豆腐', '麻婆豆腐'],
    ['creme', 'Crème brûlée'],
    ['борщ', 'Борщ'],
    ['100%', '100% rye'],
    ["d'oeuvre", 'Hors d’œuvre'],
  ])('for %s finds only %s', async (searchText, expectedName) => {
    for (const name of [
      '麻婆豆腐',
      'Crème brûlée',
      'Борщ',
      '100% rye',
      '1000 layers',
      'Hors d’œuvre',
    ]) {
      await addDish(kitchen, name);
    }

    expect(await loadNames({ searchText })).toEqual([expectedName]);
  });

  it.each([
    ['the pantry note', { pantryNote: 'Smoked paprika' }],
    ['the method note', { methodNote: 'Smoked for an hour' }],
    ['the comparison note', { vsLastNote: 'Less smoked' }],
    ['a pin label', { pins: [buildPin({ label: 'Smoked' })] }],
  ])('finds a dish by %s, with the remake that matched', async (_source, fields) => {
    const dish = await addDish(kitchen);
    const remake = await addRemake(kitchen, dish.id, fields);
    await addRemake(kitchen, dish.id, { cookedOn: '2027-01-09' });
    await addDish(kitchen, 'Pancakes');

    expect(await loadDishes({ searchText: 'smoked' })).toMatchObject([
      { id: dish.id, matchedAttempt: { id: remake.id, attemptNumber: 1 } },
    ]);
  });

  it('puts a match in the name before a match in a note', async () => {
    await addRemake(kitchen, (await addDish(kitchen, 'Bagels')).id, { pantryNote: '50 g rye' });
    await addDish(kitchen, 'Rye loaf');

    expect(await loadNames({ searchText: 'rye' })).toEqual(['Rye loaf', 'Bagels']);
  });

  it('requires every word, in the name or in one remake', async () => {
    await addRemake(kitchen, (await addDish(kitchen, 'Rye loaf')).id, { vsLastNote: 'Crisp' });
    await addRemake(kitchen, (await addDish(kitchen, 'Bagels')).id, { vsLastNote: 'Crisp' });

    expect(await loadNames({ searchText: 'crisp rye' })).toEqual(['Rye loaf']);
  });

  it('ignores the notes of a deleted remake', async () => {
    const remake = await addRemake(kitchen, (await addDish(kitchen)).id, { vsLastNote: 'Burnt' });
    await deleteRemake(kitchen, remake.id);

    expect(await loadDishes({ searchText: 'burnt' })).toEqual([]);
  });
});
