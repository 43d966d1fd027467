import { isValid } from 'date-fns/isValid';

import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from './calendarDates';
import type { Attempt, Dish, Photo, Remake } from './entities';

export const NOTE_FIELDS = ['pantryNote', 'methodNote', 'vsLastNote'] as const;
export type NoteField = (typeof NOTE_FIELDS)[number];

/** The notes that a new remake copies from its reference. */
const PREFILLED_FIELDS = ['pantryNote', 'methodNote'] as const;

/** Until this local hour, a meal may belong to the evening before. */
const NIGHT_END_HOUR = 4;

/** Without `remakeId` the form adds a remake. */
export interface RemakeFormTarget {
  dishId: string;
  remakeId?: string;
}

export interface RemakeFormValues extends Pick<
  Remake,
  'cookedOn' | 'referenceRemakeId' | NoteField
> {
  photo: Photo | null;
  /** Whether a replaced photo's pins stay. Null until the cook has answered that question. */
  keepsPins: boolean | null;
  /** False while the reference is the default one, which follows `cookedOn`. */
  isReferenceChosen: boolean;
}

export type ValidRemakeFormValues = RemakeFormValues & { photo: Photo };

export interface RemakeDraft {
  target: RemakeFormTarget;
  /** An edit holds only its changed fields, so that changes synced meanwhile show in the others. */
  values: Partial<RemakeFormValues>;
}

/** What the form opens with. It is read once, so that sync never changes a field being typed in. */
export interface RemakeFormState {
  target: RemakeFormTarget;
  dish: Dish;
  remake: Attempt | null;
  /** False for a dish's only remake, which has nothing to be compared with. */
  hasOtherAttempts: boolean;
  initialValues: RemakeFormValues;
  draftValues: RemakeDraft['values'] | null;
  lastNightDate: CalendarDate | null;
}

export function createInitialValues(
  cookedOn: CalendarDate,
  reference: Remake | null
): RemakeFormValues {
  return {
    cookedOn,
    photo: null,
    referenceRemakeId: reference?.id ?? null,
    pantryNote: reference?.pantryNote ?? '',
    methodNote: reference?.methodNote ?? '',
    vsLastNote: '',
    keepsPins: true,
    isReferenceChosen: false,
  };
}

export function getRemakeValues(remake: Remake): RemakeFormValues {
  const { cookedOn, photo, referenceRemakeId, pantryNote, methodNote, vsLastNote } = remake;
  return {
    cookedOn,
    photo,
    referenceRemakeId,
    pantryNote,
    methodNote,
    vsLastNote,
    keepsPins: true,
    isReferenceChosen: true,
  };
}

/** Returns the values that change when `photo` is chosen. A remake with pins needs a new answer. */
export function getPhotoValues(
  photo: Photo,
  remake: Remake | null
): Pick<RemakeFormValues, 'photo' | 'keepsPins'> {
  return { photo, keepsPins: remake && remake.pins.length > 0 ? null : true };
}

/** Returns a sort key that follows every remake already stored for `cookedOn`. */
export function getUnsavedRemakeCursor(
  cookedOn: CalendarDate
): Pick<Remake, 'cookedOn' | 'createdAt' | 'id'> {
  return { cookedOn, createdAt: '9999', id: '' };
}

/** Returns the notes that are still as `reference` prefilled them. */
export function listPrefilledFields(
  values: Pick<RemakeFormValues, (typeof PREFILLED_FIELDS)[number]>,
  reference: Remake | null
): NoteField[] {
  return PREFILLED_FIELDS.filter(field => values[field] === (reference?.[field] ?? ''));
}

/** Returns yesterday's date in the small hours, and null for the rest of the day. */
export function getLastNightDate(now: Date): CalendarDate | null {
  return now.getHours() < NIGHT_END_HOUR ? addCalendarDays(toCalendarDate(now), -1) : null;
}

/** Returns null for a missing, malformed or future EXIF date, as a camera with no clock set writes. */
export function parseCaptureDate(
  exifDateTime: string | null,
  today: CalendarDate
): CalendarDate | null {
  const date = exifDateTime?.match(/^\d{4}:\d\d:\d\d/)?.[0].replaceAll(':', '-');
  return date && isValid(toLocalDate(date)) && date <= today ? date : null;
}

export interface DateHints {
  capturedOn: CalendarDate | null;
  lastNightDate: CalendarDate | null;
}

/** Returns a likelier date than `cookedOn`: last night's in the small hours, or else the photo's. */
export function suggestDate(
  cookedOn: CalendarDate,
  today: CalendarDate,
  { capturedOn, lastNightDate }: DateHints
): CalendarDate | null {
  // A photo taken after midnight still belongs to last night.
  if (lastNightDate && (capturedOn ?? today) >= lastNightDate) {
    return cookedOn === today ? lastNightDate : null;
  }
  return capturedOn === cookedOn ? null : capturedOn;
}
