import {
  DAY_MS,
  formatTime,
  inLagos,
  nextOpening,
  startOfLagosDay,
  type OpeningHours,
} from '@rumfa/contract';

interface Trading {
  paused: boolean;
  openingHours: OpeningHours | null;
  suspendedAt: Date | null;
  deletionRequestedAt: Date | null;
}

function dayInWords(day: Date, now: Date): string {
  const daysAhead =
    (startOfLagosDay(day).getTime() - startOfLagosDay(now).getTime()) / DAY_MS;
  const weekday = inLagos(day).format('dddd');
  return (
    ['today', 'tomorrow'][daysAhead] ??
    `${daysAhead === 7 ? 'next' : 'on'} ${weekday}`
  );
}

/** Why the store takes no orders now, or null while it does. */
export function closedNoticeOf(store: Trading, now: Date): string | null {
  if (store.deletionRequestedAt) {
    return 'This store has closed and takes no new orders';
  }
  if (store.suspendedAt) {
    return 'This store is suspended and cannot take orders';
  }
  if (store.paused) {
    return 'This store has paused orders for now. Check back soon';
  }
  const opens = store.openingHours && nextOpening(store.openingHours, now);
  return (
    opens &&
    `Closed now. Opens ${dayInWords(opens, now)} at ${formatTime(opens)}`
  );
}
