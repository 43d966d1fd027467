import type { Pin, Remake } from '../entities';

export type Side = 'local' | 'remote';

export type TextField = 'name' | 'pantryNote' | 'methodNote' | 'vsLastNote' | 'label' | 'note';

export type PinnedPhoto = Pick<Remake, 'photo' | 'alignment' | 'pins'>;

export interface TextConflict extends Record<Side, string> {
  type: 'text';
  key: string;
  field: TextField;
  /** Set for a pin's fields. */
  pinLabel: string | null;
  /** The two notes joined; null for a name or label, and when they exceed the field's limit. */
  both: string | null;
}

interface PhotoConflict extends Record<Side, PinnedPhoto> {
  type: 'photo';
  key: 'photo';
}

/** Each side holds the pins that remain when that phone's new pins take precedence. */
interface PinLimitConflict extends Record<Side, Pin[]> {
  type: 'pinLimit';
  key: 'pinLimit';
}

/** A question that only the cook can answer. `key` is unique within its record. */
export type Conflict = TextConflict | PhotoConflict | PinLimitConflict;

export type Choice = Side | 'both';

/** Answers by conflict key. */
export type Choices = Partial<Record<string, Choice>>;

/** Returns the cook's answer to `conflict`. */
export type GetChoice = (conflict: Conflict) => Choice;

export interface MergeResult<T> {
  /** Valid only when `conflicts` is empty. */
  merged: T;
  /** The unanswered conflicts. Answering the first can remove later ones. */
  conflicts: Conflict[];
}

export function runMerge<T>(choices: Choices, merge: (getChoice: GetChoice) => T): MergeResult<T> {
  const conflicts: Conflict[] = [];
  const merged = merge(conflict => {
    const choice = choices[conflict.key];
    if (!choice) {
      conflicts.push(conflict);
    }
    return choice ?? 'local';
  });
  return { merged, conflicts };
}
