import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role='radiogroup'
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.onSurface }]}>
              <AppText
                variant='labelMedium'
                color={isSelected ? 'background' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
                style={layout.centerText}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.pill },
  touchArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  segment: { ...layout.center, flexGrow: 1, borderRadius: 18 },
});
