import type { Choice, Conflict } from '@domain/merge/conflicts';

import type { readLog } from '../../../support/syncPhone';

type Log = Awaited<ReturnType<typeof readLog>>;

/** Texts are made of unique words, so that each can be traced to the end. */
const splitWords = (text: string) => text.split(/\s+/).filter(Boolean);

/** Records what the cooks entered and what they discarded, and from that, what must remain. */
export class Ledger {
  private wordCount = 0;
  private readonly wordsByRemakeId = new Map<string, string[]>();
  private readonly discardedWords = new Set<string>();
  private readonly deletedRemakeIds = new Set<string>();
  /** The remakes that a phone showed when it deleted their dish. The deletion may be refused. */
  private readonly remakeIdsOfDeletedDishes = new Set<string>();
  private readonly chosenFields = new Set<string>();
  private readonly writes = new Map<string, { phoneIndexes: Set<number>; value: unknown }>();

  addRemake(remakeId: string) {
    this.wordsByRemakeId.set(remakeId, []);
  }

  /** Returns a new word that must remain in the remake's note or pin labels. */
  addWord(remakeId: string) {
    const word = `w${++this.wordCount}`;
    this.wordsByRemakeId.get(remakeId)!.push(word);
    return word;
  }

  discardWords(words: string[]) {
    words.forEach(word => this.discardedWords.add(word));
  }

  deleteRemake(remakeId: string) {
    this.deletedRemakeIds.add(remakeId);
  }

  deleteDish(visibleRemakeIds: string[]) {
    visibleRemakeIds.forEach(id => this.remakeIdsOfDeletedDishes.add(id));
  }

  /** When only one phone ever writes a field, its last value must remain. */
  writeField(phoneIndex: number, recordId: string, field: string, value: unknown) {
    const key = `${recordId} ${field}`;
    const phoneIndexes = this.writes.get(key)?.phoneIndexes ?? new Set();
    this.writes.set(key, { phoneIndexes: phoneIndexes.add(phoneIndex), value });
  }

  recordChoice(recordId: string, conflict: Conflict, choice: Choice) {
    if (choice === 'both') return;
    const [keptWords, otherWords] = [choice, choice === 'local' ? 'remote' : 'local'].map(side => {
      const version = conflict[side as 'local' | 'remote'];
      if (typeof version === 'string') return splitWords(version);
      return (Array.isArray(version) ? version : version.pins).map(pin => pin.label);
    });
    this.discardWords(otherWords.filter(word => !keptWords.includes(word)));
    this.chosenFields.add(`${recordId} ${conflict.key}`);
  }

  /** Returns a description of everything that `log` has lost or wrongly kept. */
  listViolations({ dishes, remakes }: Log) {
    const violations: string[] = [];
    for (const [remakeId, words] of this.wordsByRemakeId) {
      const remake = remakes.find(({ id }) => id === remakeId);
      if (this.deletedRemakeIds.has(remakeId)) {
        if (remake) violations.push(`deleted remake ${remakeId} is back`);
      } else if (!remake) {
        if (!this.remakeIdsOfDeletedDishes.has(remakeId))
          violations.push(`lost remake ${remakeId}`);
      } else {
        const storedWords = [
          ...splitWords(remake.methodNote),
          ...remake.pins.map(pin => pin.label),
        ];
        const isLost = (word: string) =>
          !storedWords.includes(word) && !this.discardedWords.has(word);
        violations.push(...words.filter(isLost).map(word => `lost word ${word} of ${remakeId}`));
      }
    }
    const storedValues = [
      ...dishes.map(dish => [`${dish.id} name`, dish.name] as const),
      ...remakes.map(remake => [`${remake.id} crop`, remake.crop.x] as const),
      ...remakes.map(remake => [`${remake.id} photo`, remake.photo.fileName] as const),
    ];
    for (const [key, value] of storedValues) {
      const write = this.writes.get(key);
      if (write?.phoneIndexes.size === 1 && !this.chosenFields.has(key) && write.value !== value) {
        violations.push(`${key} is ${value}; expected ${write.value}`);
      }
    }
    return violations;
  }
}
