import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/** A value that a gesture changes on the UI thread, and that React sees only on release. */
export interface LiveValue<T> {
  live: SharedValue<T>;
  /** The value at the last release. */
  settled: T;
  /** Sets both values. Call it on the JS thread. */
  settle: (value: T) => void;
}

export function useLiveValue<T>(initialValue: T): LiveValue<T> {
  const live = useSharedValue(initialValue);
  const [settled, setSettled] = useState(initialValue);
  return {
    live,
    settled,
    settle(value) {
      live.set(value);
      setSettled(value);
    },
  };
}
