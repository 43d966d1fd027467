import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { IconAction } from '@components/atomic/IconAction';
import { clamp } from '@domain/geometry';
import { COMPACT_TEXT_SCALE, MIN_TOUCH_SIZE } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface SliderRowProps {
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  isDisabled?: boolean;
  /** Called while the thumb moves; it must not set React state. */
  onSlide(value: number): void;
  /** Called on release, and by the step buttons. */
  onCommit(value: number): void;
}

/** A slider between two step buttons, which serve fine adjustment and screen readers. */
export function SliderRow({
  label,
  value,
  range: { min, max, step },
  isDisabled = false,
  onSlide,
  onCommit,
}: SliderRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // The slider runs from 0 to 1, because it reads a value of 0 as unset.
  const getValueAt = (fraction: number) => min + fraction * (max - min);
  return (
    <View style={styles.row}>
      <AppText
        variant='bodySmall'
        color='onSurfaceVariant'
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <IconAction
        icon='minus'
        label={t('twinFrame.decrease', { label })}
        isDisabled={isDisabled || value <= min}
        onPress={() => onCommit(clamp(value - step, min, max))}
      />
      <View aria-hidden style={styles.track}>
        <Slider
          value={(value - min) / (max - min)}
          disabled={isDisabled}
          tapToSeek
          onValueChange={fraction => onSlide(getValueAt(fraction))}
          onSlidingComplete={fraction => onCommit(getValueAt(fraction))}
          thumbTintColor={isDisabled ? colors.outlineVariant : colors.primary}
          minimumTrackTintColor={colors.outlineVariant}
          maximumTrackTintColor={colors.outlineVariant}
          style={styles.slider}
        />
      </View>
      <IconAction
        icon='plus'
        label={t('twinFrame.increase', { label })}
        isDisabled={isDisabled || value >= max}
        onPress={() => onCommit(clamp(value + step, min, max))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  label: { width: 68 },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
