import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@domain/geometry';

/** Returns a view's size, null before its first layout, and the `onLayout` handler for that view. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      const { width, height } = layout;
      // A hidden screen reports a width of 0; keeping the last size preserves its content.
      if (width > 0 && (width !== size?.width || height !== size.height)) {
        setSize({ width, height });
      }
    },
  ];
}
