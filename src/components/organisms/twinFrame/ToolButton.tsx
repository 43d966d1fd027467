import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

const APPEARANCES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  checked: { background: 'primaryContainer', foreground: 'primary' },
  plain: { background: 'surface', foreground: 'onSurface' },
} as const;

interface ToolButtonProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  /** Makes the tool a switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function ToolButton({
  icon,
  label,
  isPrimary,
  isChecked,
  isDisabled,
  onPress,
}: ToolButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const secondaryAppearance = isChecked ? APPEARANCES.checked : APPEARANCES.plain;
  const { background, foreground } = isPrimary ? APPEARANCES.primary : secondaryAppearance;
  return (
    <Touchable
      aria-label={label}
      isChecked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.tool}
    >
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        <AppIcon name={icon} color={foreground} />
      </View>
      <AppText variant='labelSmall' maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  tile: { ...layout.center, width: 48, height: 48, borderRadius: RADII.field },
});
