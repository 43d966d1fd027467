import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { PinDot } from '@components/atomic/PinDot';
import { Touchable } from '@components/atomic/Touchable';
import type { Pin } from '@domain/entities';
import { layout } from '@styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/metrics';

import { VoicePlayButton } from './VoicePlayButton';

interface PinRowProps {
  pin: Pin;
  onPress(): void;
}

export function PinRow({ pin, onPress }: PinRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Touchable
        aria-label={[t('pins.edit', { label: pin.label }), pin.note].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.content}
      >
        <PinDot />
        <View style={layout.fill}>
          <AppText variant='labelLarge'>{pin.label}</AppText>
          {pin.note && (
            <AppText variant='bodySmall' color='onSurfaceVariant'>
              {pin.note}
            </AppText>
          )}
        </View>
      </Touchable>
      {pin.voiceFileName && <VoicePlayButton fileName={pin.voiceFileName} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...layout.row,
    flex: 1,
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
});
