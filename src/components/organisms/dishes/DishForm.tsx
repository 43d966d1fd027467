import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { ConfirmDialog } from '@components/dialogs/ConfirmDialog';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { FormTextField } from '@components/molecules/FormTextField';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { FormLayout } from '@components/templates/FormLayout';
import type { Dish } from '@domain/entities';
import { TEXT_LIMITS } from '@domain/text';
import { useSaveDish } from '@hooks/useDish';
import { useFormSubmission } from '@hooks/useFormSubmission';
import { useLeaveConfirmation } from '@hooks/useLeaveConfirmation';
import { usePhotoImport } from '@hooks/usePhotoImport';
import { dishFormSchema } from '@schemas/dishFormSchema';
import { SPACING } from '@styles/metrics';

import { PhotoField } from '../PhotoField';

interface DishFormProps {
  /** Null adds a dish. */
  dish: Dish | null;
  onSaved(dishId: string): void;
}

export function DishForm({ dish, onSaved }: DishFormProps): ReactElement {
  const { t } = useTranslation();
  // Sync may change `dish` while the form is open; edits are measured against what the cook saw.
  const [initialDish] = useState(dish);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(dishFormSchema),
    defaultValues: { name: initialDish?.name ?? '', coverPhoto: initialDish?.coverPhoto ?? null },
  });
  const { isDirty } = useFormState({ control });
  const { field: cover } = useController({ control, name: 'coverPhoto' });
  const photoImport = usePhotoImport({
    onImported: ({ photo: { fileName, thumbnailFileName } }) =>
      cover.onChange({ fileName, thumbnailFileName }),
  });
  const save = useSaveDish(initialDish);
  const { submit, isSaving } = useFormSubmission(save, onSaved);
  const leaveConfirmation = useLeaveConfirmation((isDirty || photoImport.isImporting) && !isSaving);

  function submitForm(): void {
    if (!photoImport.isImporting) {
      void handleSubmit(submit)();
    }
  }

  return (
    <>
      <ScreenHeader exit='close' title={t(initialDish ? 'dishes.edit' : 'dishes.add')} />
      <FormLayout
        footer={
          <>
            {save.isError && <ErrorNotice error={save.error} />}
            <PillButton
              label={t('dishes.form.save')}
              isLoading={isSaving}
              isDisabled={photoImport.isImporting}
              onPress={submitForm}
            />
          </>
        }
      >
        <FormTextField
          control={control}
          name='name'
          label={t('dishes.form.name')}
          placeholder={t('dishes.form.namePlaceholder')}
          maxLength={TEXT_LIMITS.dishName}
          autoFocus={!initialDish}
          enterKeyHint='done'
          onSubmitEditing={submitForm}
        />
        <View style={styles.coverHeading}>
          <AppText role='heading' variant='titleMedium'>
            {t('dishes.form.cover')}
          </AppText>
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {t('dishes.form.coverHint')}
          </AppText>
        </View>
        <PhotoField
          photo={cover.value}
          photoImport={photoImport}
          extraAction={
            cover.value && {
              icon: 'trash-can-outline',
              label: t('dishes.form.removeCover'),
              onPress: () => cover.onChange(null),
            }
          }
        />
      </FormLayout>
      {leaveConfirmation && (
        <ConfirmDialog
          title={t('dishes.form.discardTitle')}
          message={t('dishes.form.discardMessage')}
          confirmLabel={t('remakeForm.draft.discard')}
          cancelLabel={t('remakeForm.draft.keepEditing')}
          isDestructive
          onConfirm={leaveConfirmation.confirm}
          onCancel={leaveConfirmation.cancel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  coverHeading: { marginTop: SPACING.sm, gap: 2 },
});
