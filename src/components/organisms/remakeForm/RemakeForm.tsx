import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { FormLayout } from '@components/templates/FormLayout';
import type { CalendarDate } from '@domain/calendarDates';
import { getPhotoValues, type RemakeFormState } from '@domain/remakeForm';
import { useFormSubmission } from '@hooks/useFormSubmission';
import { usePhotoImport } from '@hooks/usePhotoImport';
import {
  usePreviousFormAttempt,
  useSaveRemakeForm,
  type RemakeFormApi,
} from '@hooks/useRemakeForm';
import { remakeFormSchema } from '@schemas/remakeFormSchema';

import { DraftAutosave } from './DraftAutosave';
import { RemakeFields } from './RemakeFields';
import { RemakeFormFooter } from './RemakeFormFooter';
import { RestoredDraftNotice } from './RestoredDraftNotice';

interface RemakeFormProps {
  state: RemakeFormState;
  onSaved(remakeId: string): void;
}

export function RemakeForm({ state, onSaved }: RemakeFormProps): ReactElement {
  const { t } = useTranslation();
  const { target, dish, remake, initialValues, draftValues } = state;
  const form: RemakeFormApi = useForm({
    resolver: standardSchemaResolver(remakeFormSchema),
    defaultValues: { ...initialValues, ...draftValues },
  });
  const { control, setValue, reset, handleSubmit } = form;
  const previous = usePreviousFormAttempt(state, useWatch({ control, name: 'cookedOn' }));
  const save = useSaveRemakeForm(state);
  const { submit, isSaving } = useFormSubmission(save, onSaved);
  const [capturedOn, setCapturedOn] = useState<CalendarDate | null>(null);
  const attemptNumber = remake?.attemptNumber ?? (previous.data?.attemptNumber ?? 0) + 1;

  const photoImport = usePhotoImport({
    recoveryTarget: target,
    onImported(imported, isFromLibrary) {
      const { photo, keepsPins } = getPhotoValues(imported.photo, remake);
      setValue('keepsPins', keepsPins);
      setValue('photo', photo, { shouldValidate: true });
      setCapturedOn(isFromLibrary ? imported.capturedOn : null);
    },
  });

  function discardDraft(): void {
    reset(initialValues);
    setCapturedOn(null);
  }

  return (
    <>
      <ScreenHeader
        exit='close'
        title={t(remake ? 'remakeForm.editTitle' : 'remakeForm.newTitle')}
        subtitle={
          previous.isSuccess
            ? t('remakeForm.subtitle', { name: dish.name, attemptNumber })
            : dish.name
        }
      />
      <FormLayout
        footer={
          <>
            {!isSaving && (
              <DraftAutosave form={form} state={state} isImportingPhoto={photoImport.isImporting} />
            )}
            <RemakeFormFooter
              control={control}
              isEdit={remake !== null}
              error={save.error}
              isSaving={isSaving}
              isDisabled={photoImport.isImporting}
              onSubmit={() => void handleSubmit(submit)()}
            />
          </>
        }
      >
        {draftValues && <RestoredDraftNotice onDiscard={discardDraft} />}
        <RemakeFields
          form={form}
          state={state}
          photoImport={photoImport}
          capturedOn={capturedOn}
          previousRemakeId={previous.data?.id ?? null}
        />
      </FormLayout>
    </>
  );
}
