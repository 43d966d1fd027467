import { useTranslation } from 'react-i18next';

import { hasChangedFields, pickChangedFields } from '@domain/changedFields';
import type { Pin, Remake } from '@domain/entities';
import { clampPoint, type Point } from '@domain/geometry';
import { adoptGhostPin, MAX_PIN_COUNT, putPin, type GhostPin } from '@domain/pins';
import { showSnackbar } from '@stores/snackbarStore';

import { usePinEdits } from './usePinEdits';
import { usePinForm, type PinForm } from './usePinForm';
import { useAdapters } from './useServices';

/** Positions are in photo space. Leaving an open form saves it, so typed text is never dropped. */
export interface PinEditor {
  form: PinForm;
  /** The stored pins, with the open form's pin in its current state. */
  pins: Pin[];
  canUndo: boolean;
  dropPin(position: Point): Promise<void>;
  openPin(pin: Pin): Promise<void>;
  movePin(pin: Pin, position: Point): void;
  adoptGhost(ghost: GhostPin): Promise<void>;
  /** Saves and closes the form. Resolves to false when the form stays open with an error. */
  saveForm(): Promise<boolean>;
  /** Like `saveForm`, but also succeeds when the form is closed or blank. */
  leaveForm(): Promise<boolean>;
  deleteOpenPin(): Promise<void>;
  undo(): void;
}

export function usePinEditor(remake: Remake, initialPinId: string | undefined): PinEditor {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const edits = usePinEdits(remake.id);
  const form = usePinForm(remake.pins.find(pin => pin.id === initialPinId) ?? null);

  const { draft, initialPin } = form;
  // A stored pin always has a label.
  const isNewPin = initialPin?.label === '';
  const isBlank = !!draft && isNewPin && !draft.label && !draft.note && !draft.voiceFileName;
  const pins = draft ? putPin(remake.pins, draft) : remake.pins;

  const createIdentity = () => ({
    id: adapters.createId(),
    createdAt: adapters.getCurrentTime().toISOString(),
  });

  /** Stores only the fields that the cook changed, so that changes synced meanwhile stay. */
  async function storePin(pin: Pin): Promise<boolean> {
    if (isNewPin || !initialPin) {
      return edits.addPin(pin);
    }
    return (
      !hasChangedFields(initialPin, pin) ||
      edits.updatePin(pin.id, pickChangedFields(initialPin, pin))
    );
  }

  async function saveForm(): Promise<boolean> {
    const pin = await form.validate();
    const isSaved = pin !== null && (await storePin(pin));
    if (isSaved) {
      form.close();
    }
    return isSaved;
  }

  async function leaveForm(): Promise<boolean> {
    if (isBlank) {
      form.close();
    }
    return !draft || isBlank || saveForm();
  }

  /** Resolves to whether a pin can be added now, and explains the limit when it is reached. */
  async function prepareNewPin(): Promise<boolean> {
    if (pins.length - (isBlank ? 1 : 0) >= MAX_PIN_COUNT) {
      showSnackbar({ text: t('errors.pin_limit_reached') });
      return false;
    }
    return leaveForm();
  }

  return {
    form,
    pins,
    canUndo: edits.canUndo && !draft,
    saveForm,
    leaveForm,
    undo: () => void edits.undoLastEdit(),

    async dropPin(position) {
      if (await prepareNewPin()) {
        const content = { label: '', note: null, voiceFileName: null };
        form.open({ ...createIdentity(), ...clampPoint(position), ...content });
        adapters.haptics.playLightImpact();
      }
    },

    async openPin(pin) {
      if (pin.id !== draft?.id && (await leaveForm())) {
        form.open(pin);
      }
    },

    movePin(pin, position) {
      if (pin.id === draft?.id) {
        form.move(position);
      } else {
        void edits.updatePin(pin.id, position);
      }
    },

    async adoptGhost(ghost) {
      if ((await prepareNewPin()) && (await edits.addPin(adoptGhostPin(ghost, createIdentity())))) {
        adapters.haptics.playLightImpact();
      }
    },

    async deleteOpenPin() {
      if (isNewPin || (draft && (await edits.deletePin(draft.id)))) {
        form.close();
      }
    },
  };
}
