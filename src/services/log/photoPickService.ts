import type { PickedPhoto } from '@adapters/photos';
import { readSetting, writeSetting, type Setting } from '@database/repositories/settingRepository';
import { toCalendarDate, type CalendarDate } from '@domain/calendarDates';
import type { Photo } from '@domain/entities';
import { getPhotoValues, parseCaptureDate, type RemakeFormTarget } from '@domain/remakeForm';

import type { KitchenContext } from '../Kitchen';
import { importPhoto } from '../media/importMedia';
import { saveDraft } from './draftService';
import { loadRemakeFormState } from './remakeFormService';

export type PhotoSource = 'camera' | 'library';

export interface ImportedPhoto {
  photo: Photo;
  capturedOn: CalendarDate | null;
}

/** Set while a system picker is open, which is when the system is most likely to kill the app. */
const PICK_TARGET: Setting<RemakeFormTarget | null> = {
  key: 'photoPickTarget',
  defaultValue: null,
};

function storePickTarget(kitchen: KitchenContext, target: RemakeFormTarget | null): Promise<void> {
  return kitchen.database.write(executor => writeSetting(executor, PICK_TARGET, target));
}

/** Resolves to null when the cook cancels. */
export async function pickPhoto(
  kitchen: KitchenContext,
  source: PhotoSource,
  recoveryTarget: RemakeFormTarget | null = null
): Promise<PickedPhoto | null> {
  const { photoPicker } = kitchen.adapters;
  await storePickTarget(kitchen, recoveryTarget);
  try {
    return await (source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickFromLibrary());
  } finally {
    await storePickTarget(kitchen, null);
  }
}

export async function importPickedPhoto(
  kitchen: KitchenContext,
  { uri, exifDateTime }: PickedPhoto
): Promise<ImportedPhoto> {
  const today = toCalendarDate(kitchen.adapters.getCurrentTime());
  return {
    photo: await importPhoto(kitchen, uri),
    capturedOn: parseCaptureDate(exifDateTime, today),
  };
}

/**
 * After a kill during a pick, adds the photo that Android kept to the form's draft.
 * Returns the form to reopen, or null when no pick was interrupted.
 */
export async function recoverInterruptedPick(
  kitchen: KitchenContext
): Promise<RemakeFormTarget | null> {
  const target = await kitchen.database.read(executor => readSetting(executor, PICK_TARGET));
  if (!target) {
    return null;
  }
  await storePickTarget(kitchen, null);
  const form = await loadRemakeFormState(kitchen, target);
  const pendingPhoto = await kitchen.adapters.photoPicker.getPendingPhoto();
  if (form && pendingPhoto) {
    const photo = await importPhoto(kitchen, pendingPhoto.uri);
    const photoValues = getPhotoValues(photo, form.remake);
    await saveDraft(kitchen, form, { ...form.initialValues, ...form.draftValues, ...photoValues });
  }
  return form && target;
}
