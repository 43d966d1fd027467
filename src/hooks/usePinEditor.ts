import { useTranslation } from 'react-i18next';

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

const PIN_FIELDS = ['label', 'x', 'y', 'note', 'voiceFileName'] as const;

export function usePinEditor(remake: Remake, initialPinId: string | undefined): PinEditor {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const edits = usePinEdits(remake.id);
  const form = usePinForm(remake.pins.find(pin => pin.id === initialPinId));

  const { draft } = form;
  const storedPin = remake.pins.find(pin => pin.id === draft?.id);
  const isBlank = !!draft && !storedPin && !draft.label && !draft.note && !draft.voiceFileName;
  const pins = draft ? putPin(remake.pins, draft) : remake.pins;

  const createIdentity = () => ({
    id: adapters.createId(),
    createdAt: adapters.getCurrentTime().toISOString(),
  });

  async function saveForm(): Promise<boolean> {
    const pin = await form.validate();
    if (!pin) {
      return false;
    }
    const isUnchanged = PIN_FIELDS.every(field => pin[field] === storedPin?.[field]);
    const isSaved = isUnchanged || (await edits.savePin(pin));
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
        void edits.movePin(pin.id, position);
      }
    },

    async adoptGhost(ghost) {
      if (
        (await prepareNewPin()) &&
        (await edits.savePin(adoptGhostPin(ghost, createIdentity())))
      ) {
        adapters.haptics.playLightImpact();
      }
    },

    async deleteOpenPin() {
      if (!storedPin || (await edits.deletePin(storedPin.id))) {
        form.close();
      }
    },
  };
}
