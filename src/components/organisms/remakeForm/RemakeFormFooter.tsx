import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { NOTE_FIELDS } from '@domain/remakeForm';
import type { RemakeFormApi } from '@hooks/useRemakeForm';

interface RemakeFormFooterProps {
  control: RemakeFormApi['control'];
  isEdit: boolean;
  /** Why the remake or its draft could not be stored. */
  error: Error | null;
  isSaving: boolean;
  isDisabled: boolean;
  onSubmit(): void;
}

/** Says beside the button why it refused, since the invalid field may be scrolled out of view. */
export function RemakeFormFooter({
  control,
  isEdit,
  error,
  isSaving,
  isDisabled,
  onSubmit,
}: RemakeFormFooterProps): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const hasReference = useWatch({ control, name: 'referenceRemakeId' }) !== null;
  const newRemakeLabel = t(hasReference ? 'remakeForm.saveAndCompare' : 'remakeForm.saveRemake');
  const noteError = NOTE_FIELDS.map(field => errors[field]).find(Boolean);
  return (
    <>
      {errors.photo && (
        <ErrorNotice error={errors.photo} message={t('remakeForm.photo.required')} />
      )}
      {noteError && <ErrorNotice error={noteError} message={t('remakeForm.noteTooLong')} />}
      {error && <ErrorNotice error={error} />}
      <PillButton
        label={isEdit ? t('remakeForm.saveChanges') : newRemakeLabel}
        isLoading={isSaving}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}
