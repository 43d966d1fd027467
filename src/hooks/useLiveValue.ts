import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A value that a gesture changes on the UI thread, and that React sees only on release. */
export interface LiveValue<T> {
  live: SharedValue<T>;
  /** The value at the last release. */
  settled: T;
  /** Sets both values. Call it on the JS thread. */
  settle: (value: T) => void;
  /** A worklet for a gesture's `onEnd`: hands the live value to React. */
  release: () => void;
}

export function useLiveValue<T>(initialValue: T): LiveValue<T> {
  const live = useSharedValue(initialValue);
  const [settled, setSettled] = useState(initialValue);
  function release(): void {
    'worklet';
    scheduleOnRN(setSettled, live.get());
  }

  return {
    live,
    settled,
    release,
    settle(value) {
      live.set(value);
      setSettled(value);
    },
  };
}
