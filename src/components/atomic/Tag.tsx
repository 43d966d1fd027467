import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  secondary: { background: 'secondaryContainer', foreground: 'onSecondaryContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
  onPhoto: { background: 'photoScrim', foreground: 'onPhotoScrim' },
} as const;

interface TagProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <AppIcon name={icon} size={14} color={foreground} />}
      <AppText variant='labelSmall' color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
