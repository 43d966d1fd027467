import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppIcon } from '@components/atomic/AppIcon';
import { clamp } from '@domain/geometry';
import type { LiveValue } from '@hooks/useLiveValue';
import { layout } from '@styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

const ACCESSIBILITY_STEP = 0.1;

interface DividerProps {
  label: string;
  /** The axis that the line moves along. */
  axis: 'x' | 'y';
  /** From 0 to 1. */
  position: LiveValue<number>;
  /** The parent's length along `axis`, in points. */
  travel: number;
}

/** A draggable line across its parent: the wipe's divider and the height guide. */
export function Divider({
  label,
  axis,
  position: { live, committed, commitValue, commitLiveValue },
  travel,
}: DividerProps): ReactElement {
  const { colors } = useAppTheme();
  const isVertical = axis === 'x';

  const pan = Gesture.Pan()
    .withTestId(`divider-${axis}`)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      live.set(clamp(live.get() + (isVertical ? changeX : changeY) / travel, 0, 1));
    })
    .onEnd(commitLiveValue);

  const offsetStyle = useAnimatedStyle(() => {
    const offset = live.get() * travel - MIN_TOUCH_SIZE / 2;
    return { transform: [isVertical ? { translateX: offset } : { translateY: offset }] };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    commitValue(clamp(committed + direction * ACCESSIBILITY_STEP, 0, 1));
  }

  const fill = { backgroundColor: isVertical ? colors.photoLabel : colors.coin };
  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        // iOS makes a view adjustable for this role only, not for `role='slider'`.
        accessibilityRole='adjustable'
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(committed * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        style={[isVertical ? styles.column : styles.row, offsetStyle]}
      >
        <View style={[isVertical ? styles.verticalLine : styles.horizontalLine, fill]} />
        <View style={[isVertical ? styles.largeKnob : styles.smallKnob, fill]}>
          <AppIcon
            name={isVertical ? 'unfold-more-vertical' : 'unfold-more-horizontal'}
            size={20}
            color='onPhotoLabel'
          />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const boxShadow = '0 0 4px rgba(0, 0, 0, 0.45)';

const styles = StyleSheet.create({
  column: { ...layout.center, position: 'absolute', top: 0, bottom: 0, width: MIN_TOUCH_SIZE },
  row: {
    ...layout.center,
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    height: MIN_TOUCH_SIZE,
  },
  verticalLine: { position: 'absolute', top: 0, bottom: 0, width: 2, boxShadow },
  horizontalLine: { position: 'absolute', left: 0, right: 0, height: 2, boxShadow },
  largeKnob: { ...layout.center, width: 44, height: 44, borderRadius: 22, boxShadow },
  smallKnob: {
    ...layout.center,
    alignSelf: 'flex-end',
    marginRight: SPACING.sm,
    width: 28,
    height: 28,
    borderRadius: 14,
    boxShadow,
  },
});
