import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@components/atomic/MediaImage';
import { PillButton } from '@components/atomic/PillButton';
import { Sheet } from '@components/dialogs/Sheet';
import type { Attempt } from '@domain/entities';
import type { RemakeFormState } from '@domain/remakeForm';
import { useToday } from '@hooks/useToday';
import { SPACING } from '@styles/metrics';
import { formatAttemptLabel } from '@translations/dateLabels';

import { AttemptPicker } from '../twinFrame/AttemptPicker';
import { PickerField } from './PickerField';

interface ReferenceFieldProps {
  state: RemakeFormState;
  value: Attempt | null;
  previousRemakeId: string | null;
  onChange(reference: Attempt | null): void;
}

export function ReferenceField({
  state,
  value,
  previousRemakeId,
  onChange,
}: ReferenceFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectReference(reference: Attempt | null): void {
    setIsSheetOpen(false);
    onChange(reference);
  }

  return (
    <>
      <PickerField
        label={t('common.reference')}
        value={value ? formatAttemptLabel(value, today) : t('remakeForm.noReference')}
        leading={
          value && <MediaImage fileName={value.photo.thumbnailFileName} style={styles.thumbnail} />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('remakeForm.pickReference')} onClose={() => setIsSheetOpen(false)}>
          <AttemptPicker
            dish={state.dish}
            selectedRemakeId={value?.id ?? null}
            excludedRemakeId={state.remake?.id}
            previousRemakeId={previousRemakeId}
            onSelect={selectReference}
          />
          {value && (
            <PillButton
              variant='tonal'
              label={t('remakeForm.clearReference')}
              onPress={() => selectReference(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 32, height: 38, borderRadius: SPACING.sm },
});
