import { useEffect, useState } from 'react';

/** Counts down to 0, once a second. */
export function useCountdown(initialSeconds: number): { seconds: number; restart(): void } {
  const [seconds, setSeconds] = useState(initialSeconds);

  useEffect(() => {
    if (seconds === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);

  return { seconds, restart: () => setSeconds(initialSeconds) };
}
