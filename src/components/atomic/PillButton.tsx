import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@styles/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'surfaceVariant', foreground: 'onSurface' },
  danger: { background: 'error', foreground: 'onError' },
  text: { background: null, foreground: 'primary' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface PillButtonProps {
  label: string;
  onPress(): void;
  /** A screen has one `filled` button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailing?: ReactNode;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  trailing,
  accessibilityLabel,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: PillButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        (isCompact || variant === 'text') && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <AppIcon name={icon} size={20} color={foreground} />}
      <AppText variant='labelLarge' color={foreground} style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
