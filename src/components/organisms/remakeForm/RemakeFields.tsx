import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@domain/calendarDates';
import type { RemakeFormState } from '@domain/remakeForm';
import type { PhotoImport } from '@hooks/usePhotoImport';
import { useAttempt } from '@hooks/useRemake';
import { useLinkedFieldSetters, type RemakeFormApi } from '@hooks/useRemakeForm';
import { SPACING } from '@styles/metrics';

import { CookedOnField } from './CookedOnField';
import { DateOffer } from './DateOffer';
import { NoteFields } from './NoteFields';
import { ReferenceField } from './ReferenceField';
import { RemakePhotoField } from './RemakePhotoField';

interface RemakeFieldsProps {
  form: RemakeFormApi;
  state: RemakeFormState;
  photoImport: PhotoImport;
  capturedOn: CalendarDate | null;
  previousRemakeId: string | null;
}

export function RemakeFields({
  form,
  state,
  photoImport,
  capturedOn,
  previousRemakeId,
}: RemakeFieldsProps): ReactElement {
  const { control } = form;
  const [cookedOn, referenceRemakeId] = useWatch({
    control,
    name: ['cookedOn', 'referenceRemakeId'],
  });
  const reference = useAttempt(referenceRemakeId).data ?? null;
  const { setCookedOn, setReference } = useLinkedFieldSetters(form, state);
  return (
    <>
      <RemakePhotoField
        control={control}
        photoImport={photoImport}
        reference={reference}
        pinCount={state.remake?.pins.length ?? 0}
      />
      <View style={styles.pickers}>
        <CookedOnField value={cookedOn} onChange={setCookedOn} />
        {state.hasOtherAttempts && (
          <ReferenceField
            state={state}
            value={reference}
            previousRemakeId={previousRemakeId}
            onChange={setReference}
          />
        )}
      </View>
      <DateOffer
        cookedOn={cookedOn}
        capturedOn={capturedOn}
        lastNightDate={state.lastNightDate}
        onAccept={setCookedOn}
      />
      <NoteFields
        control={control}
        source={state.remake ? null : reference}
        isOnlyAttempt={!state.hasOtherAttempts}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
