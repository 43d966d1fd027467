import { useState } from 'react';

import type { Pin, Remake } from '@domain/entities';

import { putPin, removePin } from '@domain/pins';

import { useUpdateRemake } from './useRemake';

type PinEdit = (pins: Pin[]) => Pin[];

/** Each edit is stored at once and resolves to whether it was; a snackbar reports a failure. */
export interface PinEdits {
  canUndo: boolean;
  addPin(pin: Pin): Promise<boolean>;
  /** Leaves the other fields, and a pin that was deleted meanwhile, as they are. */
  updatePin(pinId: string, changes: Partial<Pin>): Promise<boolean>;
  deletePin(pinId: string): Promise<boolean>;
  undoLastEdit(): Promise<void>;
}

/** Returns the edit that restores one pin to its state in `before`, leaving the others alone. */
function createInverseEdit(before: Pin[], pinId: string): PinEdit {
  const index = before.findIndex(pin => pin.id === pinId);
  const original = before[index];
  return pins => (original ? putPin(pins, original, index) : removePin(pins, pinId));
}

export function usePinEdits(remakeId: string): PinEdits {
  const updateRemake = useUpdateRemake(remakeId);
  const [undoStack, setUndoStack] = useState<PinEdit[]>([]);

  /** Resolves to the pins before the edit, or to null when it failed. */
  function storeEdit(edit: PinEdit): Promise<Pin[] | null> {
    let before: Pin[] = [];
    const getChanges = ({ pins }: Remake) => {
      before = pins;
      return { pins: edit(pins) };
    };
    return updateRemake.mutateAsync(getChanges).then(
      () => before,
      () => null
    );
  }

  async function editPin(pinId: string, edit: PinEdit): Promise<boolean> {
    const before = await storeEdit(edit);
    if (before) {
      setUndoStack(stack => [...stack, createInverseEdit(before, pinId)]);
    }
    return before !== null;
  }

  return {
    canUndo: undoStack.length > 0,
    addPin: pin => editPin(pin.id, pins => putPin(pins, pin)),
    updatePin: (pinId, changes) =>
      editPin(pinId, pins => pins.map(pin => (pin.id === pinId ? { ...pin, ...changes } : pin))),
    deletePin: pinId => editPin(pinId, pins => removePin(pins, pinId)),
    async undoLastEdit() {
      const inverseEdit = undoStack.at(-1);
      if (inverseEdit && (await storeEdit(inverseEdit))) {
        setUndoStack(stack => stack.filter(edit => edit !== inverseEdit));
      }
    },
  };
}
