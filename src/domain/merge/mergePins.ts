import type { Pin } from '../entities';
import { MAX_PIN_COUNT } from '../pins';
import type { GetChoice, Side } from './conflicts';
import { mergeText } from './mergeText';
import { mapVersions, mergeField, mergeValue, selectField, type Versions } from './versions';

/** A version that lacks the pin is null. */
export function selectPin(versions: Versions<Pin[]>, pinId: string): Versions<Pin | null> {
  return mapVersions(versions, pins => pins.find(pin => pin.id === pinId) ?? null);
}

/** Returns null for a deleted pin: a deletion beats an edit. */
function mergePin(versions: Versions<Pin | null>, getChoice: GetChoice): Pin | null {
  const { base, sent, local, remote } = versions;
  if (!local) {
    return base || sent ? null : remote;
  }
  if (!remote) {
    // With `sent` null the deletion was this phone's own, and it has since been undone.
    return base && sent !== null ? null : local;
  }
  const pin: Versions<Pin> = { base: base ?? undefined, sent: sent ?? undefined, local, remote };
  const notes = mapVersions(pin, ({ note }) => note ?? '');
  const label = mergeText(selectField(pin, 'label'), { field: 'label', pin: local }, getChoice);
  const note = mergeText(notes, { field: 'note', pin: local }, getChoice);
  return {
    ...local,
    ...mergeValue(mapVersions(pin, ({ x, y }) => ({ x, y }))),
    label,
    note: note === '' ? null : note,
    voiceFileName: mergeField(pin, 'voiceFileName'),
  };
}

/** Drops the last of the pins that `preferredPins` lacks, until the rest fit. */
function limitPins(pins: Pin[], preferredPins: Pin[]): Pin[] {
  const droppedPins = pins
    .filter(pin => !preferredPins.some(({ id }) => id === pin.id))
    .slice(MAX_PIN_COUNT - pins.length);
  return pins.filter(pin => !droppedPins.includes(pin));
}

export function mergePins(versions: Versions<Pin[]>, getChoice: GetChoice): Pin[] {
  const ids = mapVersions(versions, pins => pins.map(pin => pin.id));
  const orderedIds = new Set([...mergeValue(ids), ...ids.local, ...ids.remote]);
  const pins = [...orderedIds].flatMap(id => mergePin(selectPin(versions, id), getChoice) ?? []);
  if (pins.length <= MAX_PIN_COUNT) {
    return pins;
  }
  const options: Record<Side, Pin[]> = {
    local: limitPins(pins, versions.local),
    remote: limitPins(pins, versions.remote),
  };
  const choice = getChoice({ type: 'pinLimit', key: 'pinLimit', ...options });
  return choice === 'remote' ? options.remote : options.local;
}
