import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@components/molecules/FormTextField';
import type { Attempt } from '@domain/entities';
import { listPrefilledFields, NOTE_FIELDS } from '@domain/remakeForm';
import { TEXT_LIMITS } from '@domain/text';
import type { RemakeFormApi } from '@hooks/useRemakeForm';

interface NoteFieldsProps {
  control: RemakeFormApi['control'];
  /** The attempt that the notes were prefilled from. */
  source: Attempt | null;
  isOnlyAttempt: boolean;
}

export function NoteFields({ control, source, isOnlyAttempt }: NoteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [pantryNote, methodNote] = useWatch({ control, name: ['pantryNote', 'methodNote'] });
  const prefilledFields = listPrefilledFields({ pantryNote, methodNote }, source);
  return (
    <>
      {NOTE_FIELDS.map(field => (
        <FormTextField
          key={field}
          control={control}
          name={field}
          label={t(`common.notes.${field}`)}
          placeholder={t(
            `remakeForm.placeholders.${isOnlyAttempt && field === 'vsLastNote' ? 'firstImpression' : field}`
          )}
          hint={
            source?.[field] && prefilledFields.includes(field)
              ? t('remakeForm.prefilledFrom', { attemptNumber: source.attemptNumber })
              : undefined
          }
          maxLength={TEXT_LIMITS.remakeNote}
          multiline
          minLineCount={2}
        />
      ))}
    </>
  );
}
