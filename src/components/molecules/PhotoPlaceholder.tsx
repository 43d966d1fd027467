import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon, type IconName } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface PhotoPlaceholderProps {
  icon: IconName;
  caption?: string;
  style: StyleProp<ViewStyle>;
}

/** An empty plate, in the space of a photo that has not been taken. */
export function PhotoPlaceholder({ icon, caption, style }: PhotoPlaceholderProps): ReactElement {
  const { colors } = useAppTheme();
  const plateColors = { backgroundColor: colors.background, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.container, { backgroundColor: colors.surfaceVariant }, style]}>
      <View style={[styles.plate, plateColors]}>
        <AppIcon name={icon} color='onSurfaceVariant' />
      </View>
      {caption && (
        <AppText
          variant='bodySmall'
          color='onSurfaceVariant'
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...layout.center, gap: SPACING.sm },
  plate: {
    ...layout.center,
    width: '50%',
    minWidth: 44,
    aspectRatio: 1,
    borderRadius: 999,
    borderWidth: 1,
  },
  caption: { textAlign: 'center', paddingHorizontal: SPACING.sm },
});
