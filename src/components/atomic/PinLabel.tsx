import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_TEXT_SCALE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface PinLabelProps {
  label: string;
  hasVoiceNote?: boolean;
}

export function PinLabel({ label, hasVoiceNote = false }: PinLabelProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.label, { backgroundColor: colors.photoLabel }]}>
      <AppText
        variant='labelSmall'
        color='onPhotoLabel'
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        selectable={false}
        style={styles.text}
      >
        {label}
      </AppText>
      {hasVoiceNote && <AppIcon name='microphone' size={13} color='onPhotoLabel' />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.small,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
  text: { flexShrink: 1 },
});
