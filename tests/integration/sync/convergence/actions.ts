import { MAX_PIN_COUNT } from '@domain/pins';
import type { Choices } from '@domain/merge/conflicts';
import { deleteDish, updateDish } from '@services/log/dishService';
import { deleteRemake, undoRemakeDeletion } from '@services/log/remakeService';
import { loadConflictingRecords } from '@services/sync/conflictService';

import {
  addPin,
  addRemakeWithPhoto,
  deleteRemakePermanently,
  editRemake,
  importTestPhoto,
  importTestVoiceNote,
  listRemakes,
} from '../../../support/logRecords';
import { hashMediaFile, type SyncPhone } from '../../../support/syncPhone';
import type { Ledger } from './Ledger';

interface Actor {
  phone: SyncPhone;
  phoneIndex: number;
  ledger: Ledger;
  /** Selects the remake to act on, and any other choice. */
  seed: number;
}

type Remake = Awaited<ReturnType<typeof listRemakes>>[number];

const REMAKE_EDITS: Record<string, (actor: Actor, remake: Remake) => Promise<unknown>> = {
  async addRemakeToDish({ phone, ledger }, { id, dishId }) {
    ledger.addRemake(
      (await addRemakeWithPhoto(phone.kitchen, { dishId, referenceRemakeId: id })).id
    );
  },
  extendNote: ({ phone, ledger }, { id, methodNote }) =>
    editRemake(phone.kitchen, id, { methodNote: `${methodNote} ${ledger.addWord(id)}`.trim() }),
  async addPins({ phone: { kitchen }, ledger, seed }, { id, pins }) {
    const pinCount = Math.min(seed % 3 === 0 ? 7 : 1, MAX_PIN_COUNT - pins.length);
    for (let index = 0; index < pinCount; index++) {
      const voiceFileName = index === 0 ? await importTestVoiceNote(kitchen) : null;
      await addPin(kitchen, id, { label: ledger.addWord(id), voiceFileName });
    }
  },
  deletePin({ phone, ledger }, { id, pins }) {
    ledger.discardWords(pins.slice(-1).map(pin => pin.label));
    return editRemake(phone.kitchen, id, { pins: pins.slice(0, -1) });
  },
  setCrop({ phone, phoneIndex, ledger, seed }, { id }) {
    const x = (seed % 3) / 7;
    ledger.writeField(phoneIndex, id, 'crop', x);
    return editRemake(phone.kitchen, id, { crop: { x, y: 0, w: 0.5, h: 0.5 } });
  },
  async replacePhoto({ phone: { kitchen }, phoneIndex, ledger }, { id }) {
    const photo = await importTestPhoto(kitchen);
    ledger.writeField(phoneIndex, id, 'photo', await hashMediaFile(kitchen, photo.fileName));
    await editRemake(kitchen, id, { photo });
  },
  renameDish({ phone, phoneIndex, ledger, seed }, { dishId }) {
    const name = `Dish-${seed % 3}`;
    ledger.writeField(phoneIndex, dishId, 'name', name);
    return updateDish(phone.kitchen, dishId, { name });
  },
  async deleteAndUndo({ phone }, { id }) {
    await deleteRemake(phone.kitchen, id);
    await undoRemakeDeletion(phone.kitchen, id);
  },
  deleteRemake({ phone, ledger }, { id }) {
    ledger.deleteRemake(id);
    return deleteRemakePermanently(phone.kitchen, id);
  },
  async deleteDish({ phone, ledger }, { dishId }) {
    const remakes = await listRemakes(phone.kitchen);
    ledger.deleteDish(remakes.filter(remake => remake.dishId === dishId).map(({ id }) => id));
    await deleteDish(phone.kitchen, dishId);
  },
};

/** Answers every question: with both notes where that is offered, otherwise as `seed` says. */
export async function resolveConflicts({ phone, ledger, seed }: Omit<Actor, 'phoneIndex'>) {
  for (const record of await loadConflictingRecords(phone.kitchen)) {
    const choices: Choices = {};
    while (record.listConflicts(choices).length > 0) {
      const [conflict] = record.listConflicts(choices);
      const side = seed % 2 === 0 ? 'local' : 'remote';
      const choice = conflict.type === 'text' && conflict.both !== null ? 'both' : side;
      choices[conflict.key] = choice;
      ledger.recordChoice(record.id, conflict, choice);
    }
    await record.resolve(choices);
  }
}

export async function addDishWithRemake({ phone, ledger }: Pick<Actor, 'phone' | 'ledger'>) {
  ledger.addRemake((await addRemakeWithPhoto(phone.kitchen)).id);
}

/** The relative frequency of each edit. */
export const EDIT_WEIGHTS = {
  extendNote: 5,
  addPins: 4,
  addRemakeToDish: 3,
  setCrop: 3,
  deletePin: 2,
  replacePhoto: 2,
  renameDish: 2,
  deleteAndUndo: 1,
  deleteRemake: 1,
  deleteDish: 1,
};

/** On a phone without remakes, adds one instead. */
export async function applyEdit(editName: string, actor: Actor, preferredRemakeId?: string) {
  const remakes = await listRemakes(actor.phone.kitchen);
  const remake =
    remakes.find(({ id }) => id === preferredRemakeId) ?? remakes[actor.seed % remakes.length];
  await (remake ? REMAKE_EDITS[editName](actor, remake) : addDishWithRemake(actor));
}
