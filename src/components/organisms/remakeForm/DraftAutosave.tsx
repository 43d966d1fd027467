import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { AppDialog } from '@components/dialogs/AppDialog';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { hasChangedFields } from '@domain/changedFields';
import type { RemakeFormState, RemakeFormValues } from '@domain/remakeForm';
import { useLeaveConfirmation } from '@hooks/useLeaveConfirmation';
import { useSaveDraft } from '@hooks/useRemakeDraft';
import type { RemakeFormApi } from '@hooks/useRemakeForm';

interface DraftAutosaveProps {
  form: RemakeFormApi;
  state: RemakeFormState;
  /** The photo is in no field yet, and a camera's photo exists nowhere else. */
  isImportingPhoto: boolean;
}

/** Stores each change of the form as a draft, and asks what to do with it when the cook leaves. */
export function DraftAutosave({ form, state, isImportingPhoto }: DraftAutosaveProps): ReactElement {
  const { t } = useTranslation();
  const { control, subscribe, getValues } = form;
  const { mutate: saveDraft, error } = useSaveDraft(state);
  const hasChanges = useWatch({
    control,
    compute: (values: RemakeFormValues) => hasChangedFields(state.initialValues, values),
  });
  const leaveConfirmation = useLeaveConfirmation(hasChanges || isImportingPhoto);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => saveDraft({ ...getValues() }) }),
    [subscribe, saveDraft, getValues]
  );

  return (
    <>
      {error && <ErrorNotice error={error} />}
      {leaveConfirmation && (
        <AppDialog
          title={t('remakeForm.draft.leaveTitle')}
          message={t('remakeForm.draft.leaveMessage')}
          onDismiss={leaveConfirmation.cancel}
          actions={
            <>
              <PillButton
                label={t('remakeForm.draft.keep')}
                isLoading={isImportingPhoto}
                onPress={() =>
                  saveDraft(getValues(), {
                    onSuccess: leaveConfirmation.confirm,
                    onError: leaveConfirmation.cancel,
                  })
                }
              />
              <PillButton
                variant='tonal'
                label={t('remakeForm.draft.discard')}
                onPress={() =>
                  saveDraft(state.initialValues, { onSettled: leaveConfirmation.confirm })
                }
              />
              <PillButton
                variant='text'
                label={t('remakeForm.draft.keepEditing')}
                onPress={leaveConfirmation.cancel}
              />
            </>
          }
        />
      )}
    </>
  );
}
