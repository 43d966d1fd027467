import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { getPaneSize } from '@domain/geometry';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface EmptyReferencePaneProps {
  width: number;
  hasOtherAttempts: boolean;
  onPress(): void;
}

export function EmptyReferencePane({
  width,
  hasOtherAttempts,
  onPress,
}: EmptyReferencePaneProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const text = { maxFontSizeMultiplier: COMPACT_TEXT_SCALE, style: layout.centerText };
  return (
    <Touchable
      onPress={onPress}
      style={[styles.pane, getPaneSize(width), { backgroundColor: colors.surface }]}
    >
      <View style={[styles.plate, { borderColor: colors.outline }]}>
        <AppIcon name='image-plus-outline' size={28} color='onSurfaceVariant' />
      </View>
      <AppText variant='labelLarge' {...text}>
        {t('twinFrame.pickReference')}
      </AppText>
      <AppText variant='bodySmall' color='onSurfaceVariant' {...text}>
        {t(hasOtherAttempts ? 'twinFrame.pickReferenceHint' : 'twinFrame.firstAttemptHint')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pane: { ...layout.center, gap: SPACING.xs, padding: SPACING.md },
  plate: {
    ...layout.center,
    width: 80,
    height: 80,
    marginBottom: SPACING.sm,
    borderRadius: 40,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
