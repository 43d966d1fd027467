import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { AppDialog } from '@components/dialogs/AppDialog';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { FormLayout } from '@components/templates/FormLayout';
import type { CalendarDate } from '@domain/calendarDates';
import type { RemakeFormState } from '@domain/remakeForm';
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
    resolver: zodResolver(remakeFormSchema),
    defaultValues: { ...initialValues, ...draftValues },
  });
  const { control, setValue, reset, handleSubmit } = form;
  const previous = usePreviousFormAttempt(state, useWatch({ control, name: 'cookedOn' }));
  const save = useSaveRemakeForm(state);
  const { submit, isSaving } = useFormSubmission(save, onSaved);
  const [capturedOn, setCapturedOn] = useState<CalendarDate | null>(null);
  const [isAskingAboutPins, setIsAskingAboutPins] = useState(false);
  const attemptNumber = remake?.attemptNumber ?? (previous.data?.attemptNumber ?? 0) + 1;
  const pinCount = remake?.pins.length ?? 0;

  const photoImport = usePhotoImport({
    recoveryTarget: target,
    onImported(imported, isFromLibrary) {
      setValue('photo', imported.photo, { shouldValidate: true });
      setCapturedOn(isFromLibrary ? imported.capturedOn : null);
      setIsAskingAboutPins(pinCount > 0);
    },
  });

  function answerPinQuestion(keepsPins: boolean): void {
    setValue('keepsPins', keepsPins);
    setIsAskingAboutPins(false);
  }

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
            {!isSaving && <DraftAutosave form={form} state={state} />}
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
      {isAskingAboutPins && (
        <AppDialog
          title={t('remakeForm.pins.title', { count: pinCount })}
          message={t('remakeForm.pins.message')}
          onDismiss={() => answerPinQuestion(true)}
          actions={
            <>
              <PillButton
                label={t('remakeForm.pins.keep')}
                onPress={() => answerPinQuestion(true)}
              />
              <PillButton
                variant='tonal'
                label={t('remakeForm.pins.remove')}
                onPress={() => answerPinQuestion(false)}
              />
            </>
          }
        />
      )}
    </>
  );
}
