import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { IconAction } from '@components/atomic/IconAction';
import { VoiceRecorderDialog } from '@components/dialogs/VoiceRecorderDialog';
import { FormTextField } from '@components/molecules/FormTextField';
import { PermissionNotice } from '@components/molecules/PermissionNotice';
import { TEXT_LIMITS } from '@domain/text';
import { usePermission } from '@hooks/usePermission';
import type { PinFormValues } from '@schemas/pinSchema';
import { layout } from '@styles/layout';
import { BUTTON_HEIGHT, RADII } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { VoicePlayButton } from './VoicePlayButton';

interface PinNoteFieldsProps {
  control: Control<PinFormValues>;
}

/** A pin's stove note and voice note. */
export function PinNoteFields({ control }: PinNoteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const microphone = usePermission('microphone');
  const { field: voiceField } = useController({ control, name: 'voiceFileName' });
  const [isRecording, setIsRecording] = useState(false);
  const tonal = { backgroundColor: colors.surfaceVariant };

  async function startRecording(): Promise<void> {
    setIsRecording(await microphone.request());
  }

  function keepRecording(fileName: string): void {
    voiceField.onChange(fileName);
    setIsRecording(false);
  }

  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <FormTextField
            control={control}
            name='note'
            label={t('pins.note')}
            placeholder={t('pins.notePlaceholder')}
            maxLength={TEXT_LIMITS.pinNote}
            multiline
            submitBehavior='blurAndSubmit'
            enterKeyHint='done'
          />
        </View>
        <IconAction
          icon='microphone-outline'
          label={t(voiceField.value ? 'pins.voice.recordAgain' : 'pins.voice.record')}
          onPress={() => void startRecording()}
          style={[styles.microphone, tonal]}
        />
      </View>
      {microphone.isDenied && <PermissionNotice permission='microphone' />}
      {voiceField.value && !isRecording && (
        <View style={[styles.voiceNote, tonal]}>
          <VoicePlayButton fileName={voiceField.value} />
          <AppText variant='labelMedium' style={layout.fill}>
            {t('pins.voice.title')}
          </AppText>
          <IconAction
            icon='close'
            color='onSurfaceVariant'
            label={t('pins.voice.delete')}
            onPress={() => voiceField.onChange(null)}
          />
        </View>
      )}
      {isRecording && (
        <VoiceRecorderDialog onRecorded={keepRecording} onDiscard={() => setIsRecording(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  microphone: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT },
  voiceNote: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.pill },
});
