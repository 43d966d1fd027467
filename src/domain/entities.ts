import type { CalendarDate } from './calendarDates';
import type { Alignment, Crop } from './geometry';

/** An imported, upright JPEG. File names are immutable and relative to the kitchen's media directory. */
export interface Photo {
  fileName: string;
  thumbnailFileName: string;
  width: number;
  height: number;
}

export type CoverPhoto = Pick<Photo, 'fileName' | 'thumbnailFileName'>;

export interface Dish {
  id: string;
  name: string;
  coverPhoto: CoverPhoto | null;
  referenceRemakeId: string | null;
  bestRemakeId: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface Pin {
  id: string;
  label: string;
  /** `x` and `y` are in photo space. */
  x: number;
  y: number;
  note: string | null;
  voiceFileName: string | null;
  createdAt: string;
}

export const QUALITIES = ['blistering', 'gloss', 'color', 'height'] as const;
export type Quality = (typeof QUALITIES)[number];

export const RATINGS = ['less', 'same', 'more'] as const;
export type Rating = (typeof RATINGS)[number];

export type QualityRatings = Record<Quality, Rating | null> & { comparedRemakeId: string };

export interface Remake {
  id: string;
  dishId: string;
  cookedOn: CalendarDate;
  photo: Photo;
  pantryNote: string;
  methodNote: string;
  vsLastNote: string;
  referenceRemakeId: string | null;
  crop: Crop;
  alignment: Alignment;
  qualityRatings: QualityRatings | null;
  pins: Pin[];
  createdAt: string;
  updatedAt: string;
}

export const SYNC_STATES = ['local', 'syncing', 'synced', 'error'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/** A stored remake with its 1-based index among the dish's remakes. */
export interface Attempt extends Remake {
  attemptNumber: number;
  syncState: SyncState;
}

/** Everything that a Twin Frame, on screen or exported, is drawn from. */
export interface Comparison {
  dish: Dish;
  remake: Attempt;
  reference: Attempt | null;
}
