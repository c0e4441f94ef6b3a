import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 10_000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  // Timers stand still while the phone sleeps.
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** A fact that changes now and then with time, such as the day. */
export function useClock<Fact extends string | number | boolean | undefined>(
  read: (now: Date) => Fact,
): Fact {
  return useSyncExternalStore(subscribe, () => read(new Date()));
}
