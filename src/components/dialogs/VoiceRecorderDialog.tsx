import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { useVoiceRecorder } from '@hooks/useVoiceRecorder';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { AppDialog } from './AppDialog';

interface VoiceRecorderDialogProps {
  onRecorded(fileName: string): void;
  onDiscard(): void;
}

/** Records while it is rendered. */
export function VoiceRecorderDialog({
  onRecorded,
  onDiscard,
}: VoiceRecorderDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const recorder = useVoiceRecorder(onRecorded);
  const { isRecording, remainingSeconds, error } = recorder;
  const dial = {
    backgroundColor: colors.secondaryContainer,
    borderColor: isRecording ? colors.pin : colors.outlineVariant,
  };
  return (
    <AppDialog
      title={t('pins.voice.title')}
      // A stray tap outside keeps what was said.
      onDismiss={isRecording ? () => recorder.stop() : onDiscard}
      actions={
        <>
          <PillButton
            icon='stop'
            label={t('pins.voice.stop')}
            isDisabled={!isRecording}
            onPress={() => recorder.stop()}
          />
          <PillButton variant='tonal' label={t('pins.voice.discard')} onPress={onDiscard} />
        </>
      }
    >
      {error ? (
        <ErrorNotice error={error} />
      ) : (
        <View accessible role='timer' style={[styles.dial, dial]}>
          <AppIcon name='microphone' color='secondary' />
          <AppText variant='displaySmall' maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
            {remainingSeconds}
          </AppText>
          <AppText variant='bodySmall' color='secondary' maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
            {t('pins.voice.secondsLeft')}
          </AppText>
        </View>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  dial: {
    ...layout.center,
    alignSelf: 'center',
    width: 160,
    height: 160,
    marginVertical: SPACING.sm,
    borderRadius: 80,
    borderWidth: 4,
  },
});
