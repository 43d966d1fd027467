import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import {
  clampAlignment,
  convertPixelsToPane,
  pivotAlignment,
  type Alignment,
  type Size,
} from '@domain/geometry';

import type { LiveValue } from './useLiveValue';
import { useTouchCentroid } from './useTouchCentroid';

/** Drag, pinch and twist, over a pane that shows the whole frame. */
export function useAlignmentGesture(
  { live, commitLiveValue }: LiveValue<Alignment>,
  photo: Size,
  paneWidth: number
): ComposedGesture {
  const { centroid, trackTouches } = useTouchCentroid();

  const pan = Gesture.Pan()
    .withTestId('alignment-pan')
    .minDistance(0)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const alignment = live.get();
      const change = convertPixelsToPane({ x: changeX, y: changeY }, paneWidth);
      const offsetX = alignment.offsetX + change.x;
      const offsetY = alignment.offsetY + change.y;
      live.set(clampAlignment({ ...alignment, offsetX, offsetY }));
    })
    .onEnd(commitLiveValue);

  const pinch = Gesture.Pinch()
    .onTouchesMove(trackTouches)
    .onChange(({ scaleChange }) => {
      'worklet';
      const alignment = live.get();
      const pivot = convertPixelsToPane(centroid.get(), paneWidth);
      const scale = alignment.scale * scaleChange;
      live.set(pivotAlignment({ photo, alignment }, { scale }, pivot));
    })
    .onEnd(commitLiveValue);

  const rotation = Gesture.Rotation()
    .onChange(({ rotationChange }) => {
      'worklet';
      const alignment = live.get();
      const pivot = convertPixelsToPane(centroid.get(), paneWidth);
      const rotationRadians = alignment.rotationRadians + rotationChange;
      live.set(pivotAlignment({ photo, alignment }, { rotationRadians }, pivot));
    })
    .onEnd(commitLiveValue);

  return Gesture.Simultaneous(pan, pinch, rotation);
}
