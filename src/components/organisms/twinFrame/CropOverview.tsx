import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FramedPhoto } from '@components/molecules/FramedPhoto';
import type { Remake } from '@domain/entities';
import {
  CENTER,
  convertPaneToPixels,
  convertPixelsToPane,
  getPaneSize,
  moveCrop,
  resizeCrop,
  type Crop,
} from '@domain/geometry';
import type { LiveValue } from '@hooks/useLiveValue';
import { SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface CropOverviewProps {
  remake: Remake;
  crop: LiveValue<Crop>;
  width: number;
}

/** The whole frame, with the crop as a rectangle that follows the fingers. */
export function CropOverview({ remake, crop, width }: CropOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { live, commitLiveValue } = crop;

  const pan = Gesture.Pan()
    .minDistance(0)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      live.set(moveCrop(live.get(), convertPixelsToPane({ x: changeX, y: changeY }, width)));
    })
    .onEnd(commitLiveValue);
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      'worklet';
      live.set(resizeCrop(live.get(), live.get().w * scaleChange, CENTER));
    })
    .onEnd(commitLiveValue);

  const rectangleStyle = useAnimatedStyle(() => {
    const origin = convertPaneToPixels(live.get(), width);
    const size = getPaneSize(live.get().w * width);
    return { left: origin.x, top: origin.y, width: size.width, height: size.height };
  });

  // The shadow's spread dims everything outside the rectangle.
  const outline = {
    borderColor: colors.photoLabel,
    boxShadow: `0 0 0 ${2 * width}px ${colors.backdrop}`,
  };
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View accessible role='img' aria-label={t('twinFrame.crop.area')} style={styles.frame}>
        <FramedPhoto remake={remake} width={width} />
        <Animated.View style={[styles.rectangle, outline, rectangleStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: SPACING.sm },
  rectangle: { position: 'absolute', borderWidth: 2, borderRadius: SPACING.sm },
});
