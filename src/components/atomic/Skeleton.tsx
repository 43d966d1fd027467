import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface SkeletonProps {
  style: StyleProp<ViewStyle>;
}

/** A pulsing block in the shape of content that is loading. Reduce Motion stops the pulse. */
export function Skeleton({ style }: SkeletonProps): ReactElement {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  const block = { backgroundColor: colors.surfaceVariant, borderRadius: RADII.small };
  return <Animated.View style={[block, style, pulse]} />;
}
