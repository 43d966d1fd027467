import type { GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Point } from '@domain/geometry';

export interface TouchCentroid {
  /** In points from the top-left corner of the gesture's view. */
  centroid: SharedValue<Point>;
  /** A worklet for the gesture's `onTouchesMove`. */
  trackTouches: (event: GestureTouchEvent) => void;
}

/** The point between the fingers: one pivot for a pinch and a twist that run at the same time. */
export function useTouchCentroid(): TouchCentroid {
  const centroid = useSharedValue({ x: 0, y: 0 });

  function trackTouches({ allTouches }: GestureTouchEvent): void {
    'worklet';
    const sum = { x: 0, y: 0 };
    for (const touch of allTouches) {
      sum.x += touch.x;
      sum.y += touch.y;
    }
    if (allTouches.length > 0) {
      centroid.set({ x: sum.x / allTouches.length, y: sum.y / allTouches.length });
    }
  }

  return { centroid, trackTouches };
}
