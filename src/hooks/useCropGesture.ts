import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { convertPixelsToPane, moveCrop, resizeCrop, type Crop } from '@domain/geometry';

import type { LiveValue } from './useLiveValue';
import { useTouchCentroid } from './useTouchCentroid';

interface CropGestureOptions {
  /** The gesture's view is one pane, or two side by side. */
  paneWidth: number;
  /** False lets a one-finger drag scroll the screen instead. */
  isPanEnabled: boolean;
}

/** Pinch and pan that move the photo under the fingers by changing the crop that shows it. */
export function useCropGesture(
  { live, commitLiveValue }: LiveValue<Crop>,
  { paneWidth, isPanEnabled }: CropGestureOptions
): ComposedGesture {
  const { centroid, trackTouches } = useTouchCentroid();

  const pan = Gesture.Pan()
    .enabled(isPanEnabled)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const crop = live.get();
      const change = convertPixelsToPane({ x: changeX, y: changeY }, paneWidth);
      live.set(moveCrop(crop, { x: -change.x * crop.w, y: -change.y * crop.h }));
    })
    .onEnd(commitLiveValue);

  const pinch = Gesture.Pinch()
    .withTestId('crop-pinch')
    .onTouchesMove(trackTouches)
    .onChange(({ scaleChange }) => {
      'worklet';
      const crop = live.get();
      const { x, y } = centroid.get();
      const anchor = convertPixelsToPane({ x: x % paneWidth, y }, paneWidth);
      live.set(resizeCrop(crop, crop.w / scaleChange, anchor));
    })
    .onEnd(commitLiveValue);

  return Gesture.Simultaneous(pan, pinch);
}
