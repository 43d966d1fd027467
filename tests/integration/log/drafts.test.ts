import { listDrafts } from '@database/repositories/draftRepository';
import { getMediaPath } from '@services/kitchenPaths';
import { deleteDish, loadDishOverview, setDishReference } from '@services/log/dishService';
import { deleteOrphanedDrafts, loadDraftSummaries, saveDraft } from '@services/log/draftService';
import { pickPhoto, recoverInterruptedPick } from '@services/log/photoPickService';
import { loadRemakeFormState, saveRemakeForm } from '@services/log/remakeFormService';
import { deleteRemake } from '@services/log/remakeService';
import { importPhoto } from '@services/media/importMedia';

import { createTestPhone } from '../../support/createTestPhone';
import { createJpeg, createTemporaryUri } from '../../support/images';
import { addDish, addRemake, buildPhoto, buildPin } from '../../support/logFixtures';

let phone;
let target;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.device.currentTime = new Date(2027, 0, 9, 21);
  target = { dishId: (await addDish(phone.kitchen)).id };
});

async function fillForm(changes) {
  const state = await loadRemakeFormState(phone.kitchen, target);
  const values = { ...state.initialValues, ...changes };
  await saveDraft(phone.kitchen, state, values);
  return { state, values };
}

async function loadDraftValues() {
  return (await loadRemakeFormState(phone.kitchen, target)).draftValues;
}

describe('a draft', () => {
  it('keeps its notes and its photo file across a restart', async () => {
    const photo = await importPhoto(phone.kitchen, createTemporaryUri(await createJpeg()));
    await fillForm({ methodNote: 'Top rack', photo });

    phone = await phone.restart();

    expect(await loadDraftValues()).toMatchObject({ methodNote: 'Top rack', photo });
    const photoPath = getMediaPath(phone.kitchen.id, photo.fileName);
    expect(await phone.adapters.files.exists(photoPath)).toBe(true);
  });

  it('keeps its date when it is continued the next day', async () => {
    await fillForm({ methodNote: 'Top rack' });

    phone.device.currentTime = new Date(2027, 0, 10, 9);

    expect((await loadDraftValues()).cookedOn).toBe('2027-01-09');
  });

  it('of an edit holds only the changed fields', async () => {
    target.remakeId = (await addRemake(phone.kitchen, target.dishId, { pantryNote: 'Rye' })).id;

    await fillForm({ methodNote: 'Top rack' });

    expect(await loadDraftValues()).toEqual({ methodNote: 'Top rack' });
  });

  it('is deleted when the form returns to its initial values', async () => {
    await fillForm({ methodNote: 'Top rack' });

    await fillForm({});

    expect(await loadDraftValues()).toBeNull();
  });

  it('is deleted when its remake is saved', async () => {
    const { state, values } = await fillForm({ photo: buildPhoto() });

    await saveRemakeForm(phone.kitchen, state, values);

    expect(await loadDraftValues()).toBeNull();
  });

  it('that cannot be deleted leaves its remake unsaved', async () => {
    const { state, values } = await fillForm({ photo: buildPhoto() });
    await phone.kitchen.database.write(executor =>
      executor.run(
        "CREATE TRIGGER fail BEFORE DELETE ON drafts BEGIN SELECT RAISE(ABORT, 'full'); END"
      )
    );

    await expect(saveRemakeForm(phone.kitchen, state, values)).rejects.toThrow();

    expect((await loadDishOverview(phone.kitchen, target.dishId)).remakeCount).toBe(0);
  });

  it('of a deleted dish is not offered', async () => {
    await fillForm({ methodNote: 'Top rack' });

    await deleteDish(phone.kitchen, target.dishId);

    expect(await loadDraftSummaries(phone.kitchen)).toEqual([]);
  });

  it('is deleted as an orphan only when its dish is gone', async () => {
    await fillForm({ methodNote: 'Top rack' });
    await deleteDish(phone.kitchen, target.dishId);
    target = { dishId: (await addDish(phone.kitchen, 'Pancakes')).id };
    await fillForm({ methodNote: 'Low heat' });

    await deleteOrphanedDrafts(phone.kitchen);

    expect(await phone.kitchen.database.read(listDrafts)).toMatchObject([{ target }]);
  });
});

describe('the reference of a restored draft', () => {
  let first;
  let second;

  beforeEach(async () => {
    first = await addRemake(phone.kitchen, target.dishId, { cookedOn: '2027-01-01' });
    second = await addRemake(phone.kitchen, target.dishId, { cookedOn: '2027-01-02' });
  });

  it('follows a dish reference that was set meanwhile', async () => {
    await fillForm({ methodNote: 'Top rack' });

    await setDishReference(phone.kitchen, target.dishId, first.id);

    expect((await loadDraftValues()).referenceRemakeId).toBe(first.id);
  });

  it('stays the one that the cook chose', async () => {
    await fillForm({ referenceRemakeId: first.id, isReferenceChosen: true });

    expect((await loadDraftValues()).referenceRemakeId).toBe(first.id);
  });

  it('becomes the default when the chosen one is deleted', async () => {
    await fillForm({ referenceRemakeId: first.id, isReferenceChosen: true });

    await deleteRemake(phone.kitchen, first.id);

    expect((await loadDraftValues()).referenceRemakeId).toBe(second.id);
  });
});

describe('a kill while the camera is open', () => {
  async function restartDuringPick(pendingPhoto) {
    const { photoPicker } = phone.adapters;
    await new Promise(resolve => {
      photoPicker.takePhoto = () => new Promise(() => resolve());
      void pickPhoto(phone.kitchen, 'camera', target);
    });
    const overrides = {
      photoPicker: { ...photoPicker, getPendingPhoto: async () => pendingPhoto },
    };
    phone = await phone.restart({ overrides });
  }

  it('reopens the form with the typed notes', async () => {
    await fillForm({ methodNote: 'Top rack' });
    await restartDuringPick(null);

    expect(await recoverInterruptedPick(phone.kitchen)).toEqual(target);
    expect((await loadDraftValues()).methodNote).toBe('Top rack');
  });

  it('adds the pending photo to the draft', async () => {
    await fillForm({ methodNote: 'Top rack' });
    const uri = createTemporaryUri(await createJpeg({ width: 30, height: 40 }));
    await restartDuringPick({ uri, exifDateTime: null });

    await recoverInterruptedPick(phone.kitchen);

    expect(await loadDraftValues()).toMatchObject({ methodNote: 'Top rack', photo: { width: 30 } });
  });

  it('leaves the question about the pins open when it replaces a pinned photo', async () => {
    target.remakeId = (await addRemake(phone.kitchen, target.dishId, { pins: [buildPin()] })).id;
    await restartDuringPick({ uri: createTemporaryUri(await createJpeg()), exifDateTime: null });

    await recoverInterruptedPick(phone.kitchen);

    expect((await loadDraftValues()).keepsPins).toBeNull();
  });

  it('is recovered from only once', async () => {
    await restartDuringPick(null);
    await recoverInterruptedPick(phone.kitchen);

    expect(await recoverInterruptedPick(phone.kitchen)).toBeNull();
  });
});

it('reopens no form after a pick that was canceled', async () => {
  await pickPhoto(phone.kitchen, 'library', target);

  expect(await recoverInterruptedPick((await phone.restart()).kitchen)).toBeNull();
});
