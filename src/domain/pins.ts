import type { Pin, Remake } from './entities';
import {
  clampPoint,
  isInUnitSquare,
  mapFrameToPhoto,
  mapPhotoToFrame,
  mapPhotoToPane,
  type AlignedPhoto,
  type Crop,
} from './geometry';
import { normalizeSearchText } from './text';

export const MAX_PIN_COUNT = 12;
export const MAX_VOICE_NOTE_SECONDS = 30;
export const GHOST_PIN_OPACITY = 0.35;

/** A reference's pin with `x` and `y` in the remake's photo space, possibly outside 0–1. */
export interface GhostPin extends Pin {
  isOnPhoto: boolean;
}

export function getGhostPins(
  reference: Pick<Remake, 'photo' | 'alignment' | 'pins'>,
  remake: AlignedPhoto
): GhostPin[] {
  return reference.pins.map(pin => {
    const position = mapFrameToPhoto(mapPhotoToFrame(pin, reference), remake);
    return { ...pin, ...position, isOnPhoto: isInUnitSquare(position) };
  });
}

/** The voice note describes the earlier attempt, so the copy leaves it out. */
export function adoptGhostPin(ghost: GhostPin, identity: Pick<Pin, 'id' | 'createdAt'>): Pin {
  return {
    ...identity,
    ...clampPoint(ghost),
    label: ghost.label,
    note: ghost.note,
    voiceFileName: null,
  };
}

/** A ghost counts as adopted while a pin with its label is within 1% of the photo from it. */
export function isGhostAdopted(ghost: GhostPin, pins: Pin[]): boolean {
  const { x, y } = clampPoint(ghost);
  return pins.some(pin => pin.label === ghost.label && Math.hypot(pin.x - x, pin.y - y) < 0.01);
}

export function filterPinsInCrop<T extends Pin>(pins: T[], source: AlignedPhoto, crop: Crop): T[] {
  return pins.filter(pin => isInUnitSquare(mapPhotoToPane(pin, source, crop)));
}

/** Removes later labels that differ from an earlier one only by case or accents. */
export function deduplicateLabels(labels: string[]): string[] {
  const keys = labels.map(normalizeSearchText);
  return labels.filter((label, index) => keys.indexOf(normalizeSearchText(label)) === index);
}

/** Replaces the pin that has `pin.id`, or else inserts `pin` at `index`. */
export function putPin(pins: Pin[], pin: Pin, index = pins.length): Pin[] {
  return pins.some(other => other.id === pin.id)
    ? pins.map(other => (other.id === pin.id ? pin : other))
    : [...pins.slice(0, index), pin, ...pins.slice(index)];
}

export function removePin(pins: Pin[], pinId: string): Pin[] {
  return pins.filter(pin => pin.id !== pinId);
}
