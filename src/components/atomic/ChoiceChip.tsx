import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
}

export function ChoiceChip({ label, onPress, icon, isSelected }: ChoiceChipProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isSelected ? 'onPrimaryContainer' : 'onSurface';
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surfaceVariant;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <AppIcon name={icon} size={16} color={color} />}
        <AppText variant='labelMedium' color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
