import type { Pin } from '../entities';
import { getTextLength, TEXT_LIMITS } from '../text';
import type { GetChoice, TextConflict, TextField } from './conflicts';
import { hasLocalChange, hasRemoteChange, mergeValue, type Versions } from './versions';

const NOTE_LIMITS: Partial<Record<TextField, number>> = {
  pantryNote: TEXT_LIMITS.remakeNote,
  methodNote: TEXT_LIMITS.remakeNote,
  vsLastNote: TEXT_LIMITS.remakeNote,
  note: TEXT_LIMITS.pinNote,
};

function joinNotes(field: TextField, { local, remote }: Versions<string>): string | null {
  const joined = `${local}\n${remote}`;
  const fitsField = getTextLength(joined) <= (NOTE_LIMITS[field] ?? 0);
  return fitsField && local !== '' && remote !== '' ? joined : null;
}

export function mergeText(
  versions: Versions<string>,
  { field, pin }: { field: TextField; pin?: Pin },
  getChoice: GetChoice
): string {
  if (!hasLocalChange(versions) || !hasRemoteChange(versions)) {
    return mergeValue(versions);
  }
  const conflict: TextConflict = {
    type: 'text',
    key: pin ? `${pin.id}.${field}` : field,
    field,
    pinLabel: pin?.label ?? null,
    local: versions.local,
    remote: versions.remote,
    both: joinNotes(field, versions),
  };
  return conflict[getChoice(conflict)] ?? conflict.local;
}
