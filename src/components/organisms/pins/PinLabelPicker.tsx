import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { ChoiceChip } from '@components/atomic/ChoiceChip';
import { FormTextField } from '@components/molecules/FormTextField';
import { TEXT_LIMITS } from '@domain/text';
import { useAnnouncement } from '@hooks/useAnnouncement';
import type { PinLabels } from '@hooks/usePinLabels';
import type { PinFormValues } from '@schemas/pinSchema';
import { GUTTER, SPACING } from '@styles/metrics';

interface PinLabelPickerProps {
  control: Control<PinFormValues>;
  labels: PinLabels;
}

export function PinLabelPicker({ control, labels }: PinLabelPickerProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'label' });
  const [leadingLabel, setLeadingLabel] = useState(field.value);
  const [isTyping, setIsTyping] = useState(false);
  const errorMessage = !isTyping && fieldState.error ? t('pins.labelRequired') : undefined;
  useAnnouncement(errorMessage);

  // Few chips fit without scrolling, so the likeliest come first.
  const { presets, recent } = labels;
  const offered = isTyping ? [...recent, ...presets] : [...presets, ...recent];
  const chipLabels = [...new Set(leadingLabel ? [leadingLabel, ...offered] : offered)];

  function selectLabel(label: string): void {
    setIsTyping(false);
    field.onChange(label);
    if (isTyping) {
      setLeadingLabel(label);
    }
  }

  return (
    <View style={styles.picker}>
      <ScrollView
        horizontal
        role='radiogroup'
        aria-label={t('pins.label')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps='handled'
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        <ChoiceChip
          icon='pencil-outline'
          label={t('pins.customLabel')}
          isSelected={isTyping}
          onPress={() => setIsTyping(true)}
        />
        {chipLabels.map(label => (
          <ChoiceChip
            key={label}
            label={label}
            isSelected={!isTyping && label === field.value}
            onPress={() => selectLabel(label)}
          />
        ))}
      </ScrollView>
      {isTyping && (
        <FormTextField
          control={control}
          name='label'
          label={t('pins.label')}
          placeholder={t('pins.customLabelPlaceholder')}
          maxLength={TEXT_LIMITS.pinLabel}
          autoFocus
          selectTextOnFocus
          enterKeyHint='done'
        />
      )}
      {errorMessage && (
        <AppText role='alert' variant='bodySmall' color='error'>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  strip: { marginHorizontal: -GUTTER },
  chips: { paddingHorizontal: GUTTER, gap: SPACING.sm },
});
