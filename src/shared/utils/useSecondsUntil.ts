import { useEffect, useReducer } from 'react';

/** Counts down by the clock, so time spent in another app counts too. */
export function useSecondsUntil(deadlineMs: number): number {
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const seconds = Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
  const running = seconds > 0;
  useEffect(() => {
    const timer = running ? setTimeout(tick, 1000) : undefined;
    return () => clearTimeout(timer);
  }, [running, ticks]);
  return seconds;
}
