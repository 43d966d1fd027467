import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '@domain/geometry';
import { clampZoom, NO_ZOOM, scaleZoom } from '@domain/imageZoom';

interface ImageZoom {
  /** For the view that fills the viewport. */
  gesture: ComposedGesture;
  /** For the image, which is centered in that view. */
  style: AnimatedStyle<ViewStyle>;
  toggleZoom(): void;
}

/** At this scale one pane of a composite is as wide as the viewport. */
const TOGGLED_SCALE = 2;
/** In points. */
const DISMISS_DISTANCE = 120;

/** Pinch, pan and double tap for a square image. A vertical drag without zoom calls `onDismiss`. */
export function useImageZoom(edgeLength: number, viewport: Size, onDismiss: () => void): ImageZoom {
  const zoom = useSharedValue(NO_ZOOM);

  function toggleZoomAt(focus: Point): void {
    'worklet';
    const scale = zoom.get().scale > 1 ? 1 : TOGGLED_SCALE;
    const target = clampZoom(scaleZoom(zoom.get(), scale, focus, viewport), edgeLength, viewport);
    zoom.set(withTiming({ ...target }));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focus = { x: focalX, y: focalY };
    const scaled = scaleZoom(zoom.get(), zoom.get().scale * scaleChange, focus, viewport);
    zoom.set(clampZoom(scaled, edgeLength, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = zoom.get();
      const moved = { x: x + changeX, y: y + changeY, scale };
      zoom.set(scale > 1 ? clampZoom(moved, edgeLength, viewport) : { ...moved, x: 0 });
    })
    .onEnd(() => {
      const { y, scale } = zoom.get();
      if (scale === 1 && Math.abs(y) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else if (scale === 1) {
        zoom.set(withTiming({ ...NO_ZOOM }));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onEnd(({ x, y }) => toggleZoomAt({ x, y }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    style: useAnimatedStyle(() => {
      const { x, y, scale } = zoom.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    // Anchored at the right edge, the button enlarges the remake's pane.
    toggleZoom: () => toggleZoomAt({ x: viewport.width, y: viewport.height / 2 }),
  };
}
