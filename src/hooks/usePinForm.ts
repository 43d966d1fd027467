import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import type { Pin } from '@domain/entities';
import { clampPoint, type Point } from '@domain/geometry';
import { pinFormSchema, type PinFormValues } from '@schemas/pinSchema';

export interface PinForm {
  control: Control<PinFormValues>;
  /** The pin being edited, as the form has it; null while the form is closed. */
  draft: Pin | null;
  /** The pin as the form opened with it. */
  initialPin: Pin | null;
  open(pin: Pin): void;
  close(): void;
  move(position: Point): void;
  /** Resolves to the pin, or to null after showing the form's errors. */
  validate(): Promise<Pin | null>;
}

const CLOSED_VALUES: PinFormValues = {
  id: '',
  label: '',
  x: 0,
  y: 0,
  note: '',
  voiceFileName: null,
  createdAt: '',
};

function mapPinToValues(pin: Pin): PinFormValues {
  return { ...pin, note: pin.note ?? '' };
}

function mapValuesToPin(values: PinFormValues): Pin {
  return { ...values, note: values.note === '' ? null : values.note };
}

export function usePinForm(pinAtMount: Pin | null): PinForm {
  const [initialPin, setInitialPin] = useState(pinAtMount);
  const { control, reset, setValue, handleSubmit } = useForm({
    resolver: standardSchemaResolver(pinFormSchema),
    defaultValues: initialPin ? mapPinToValues(initialPin) : CLOSED_VALUES,
  });
  const values = { ...CLOSED_VALUES, ...useWatch({ control }) };

  return {
    control,
    draft: values.id === CLOSED_VALUES.id ? null : mapValuesToPin(values),
    initialPin,
    open(pin) {
      setInitialPin(pin);
      reset(mapPinToValues(pin));
    },
    close() {
      setInitialPin(null);
      reset(CLOSED_VALUES);
    },
    move(position) {
      const { x, y } = clampPoint(position);
      setValue('x', x);
      setValue('y', y);
    },
    validate: () =>
      new Promise(resolve => {
        void handleSubmit(
          validValues => resolve(mapValuesToPin(validValues)),
          () => resolve(null)
        )();
      }),
  };
}
