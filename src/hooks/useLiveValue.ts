import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A value that a gesture changes on the UI thread, and that React sees only on release. */
export interface LiveValue<T> {
  live: SharedValue<T>;
  /** The value at the last release. */
  committed: T;
  /** Sets both values. Call it on the JS thread. */
  commitValue: (value: T) => void;
  /** A worklet for a gesture's `onEnd`: hands the live value to React. */
  commitLiveValue: () => void;
}

export function useLiveValue<T>(initialValue: T): LiveValue<T> {
  const live = useSharedValue(initialValue);
  const [committed, setCommitted] = useState(initialValue);
  function commitLiveValue(): void {
    'worklet';
    scheduleOnRN(setCommitted, live.get());
  }

  return {
    live,
    committed,
    commitLiveValue,
    commitValue(value) {
      live.set(value);
      setCommitted(value);
    },
  };
}
