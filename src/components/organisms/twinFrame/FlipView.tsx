import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Tag } from '@components/atomic/Tag';
import { Touchable } from '@components/atomic/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/metrics';

/** Long enough for a scroll or a tap on a pin to win. */
const HOLD_DELAY_MS = 120;

interface FlipViewProps {
  referencePane: ReactNode;
  remakePane: ReactNode;
}

/** The remake, or the reference while a finger holds the photo. The button swaps the two. */
export function FlipView({ referencePane, remakePane }: FlipViewProps): ReactElement {
  const { t } = useTranslation();
  const [isSwapped, setIsSwapped] = useState(false);
  const isHeld = useSharedValue(false);

  const hold = Gesture.LongPress()
    .minDuration(HOLD_DELAY_MS)
    .onStart(() => {
      'worklet';
      isHeld.set(true);
    })
    .onFinalize(() => {
      'worklet';
      isHeld.set(false);
    });
  const heldStyle = useAnimatedStyle(() => ({ opacity: isHeld.get() ? 1 : 0 }));

  return (
    <View>
      <GestureDetector gesture={hold}>
        <View collapsable={false}>
          {isSwapped ? referencePane : remakePane}
          <Animated.View aria-hidden style={[styles.heldPane, heldStyle]}>
            {isSwapped ? remakePane : referencePane}
          </Animated.View>
        </View>
      </GestureDetector>
      <Touchable
        aria-label={t('twinFrame.flipLabel')}
        isChecked={isSwapped}
        onPress={() => setIsSwapped(!isSwapped)}
        style={styles.swap}
      >
        <Tag
          tone='onPhoto'
          icon='gesture-tap-hold'
          label={t(isSwapped ? 'twinFrame.flipBack' : 'twinFrame.flipHint')}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  heldPane: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  swap: {
    position: 'absolute',
    left: SPACING.sm,
    // Clears the zoom button.
    right: MIN_TOUCH_SIZE + SPACING.md,
    alignItems: 'flex-start',
    bottom: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
