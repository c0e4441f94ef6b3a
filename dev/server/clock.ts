import type { Clock } from '../../server/src/context';
import type { Table } from '../standIns/tables';

/** Ticks as real time does, from wherever it has been put. */
export interface DevClock extends Clock {
  advance(seconds: number): void;
  /** Also goes backwards, which only data made from nothing can bear. */
  set(time: Date): void;
}

export function createDevClock(kept: Table<number>): DevClock {
  const offsetMs = (): number => kept.get('offsetMs') ?? 0;
  return {
    now: () => new Date(Date.now() + offsetMs()),
    advance: seconds => kept.set('offsetMs', offsetMs() + seconds * 1000),
    set: time => kept.set('offsetMs', time.getTime() - Date.now()),
  };
}
