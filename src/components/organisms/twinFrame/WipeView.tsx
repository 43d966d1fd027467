import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLiveValue } from '@hooks/useLiveValue';

import { Divider } from './Divider';

interface WipeViewProps {
  referencePane: ReactNode;
  remakePane: ReactNode;
  paneWidth: number;
}

/** The reference left of a draggable divider, the remake right of it. */
export function WipeView({ referencePane, remakePane, paneWidth }: WipeViewProps): ReactElement {
  const { t } = useTranslation();
  const position = useLiveValue(0.5);
  const { live } = position;
  // The clip slides left and its content slides back, so the wipe is two transforms and no layout.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (live.get() - 1) * paneWidth }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - live.get()) * paneWidth }],
  }));
  return (
    <View>
      {remakePane}
      <Animated.View style={[styles.clip, clipStyle]}>
        <Animated.View style={contentStyle}>{referencePane}</Animated.View>
      </Animated.View>
      <Divider label={t('twinFrame.wipeDivider')} axis='x' position={position} travel={paneWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
