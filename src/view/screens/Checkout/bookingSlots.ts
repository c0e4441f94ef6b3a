import {
  DAY_MS,
  MINUTE_MS,
  formatTime,
  inLagos,
  lagosDay,
  parseLagosTime,
} from '@rumfa/contract';
import type { Option } from '../../elements';

const DAYS_OFFERED = 364;
const SLOT_MS = 15 * MINUTE_MS;

/** Lagos days that still have a time to come, whatever zone the phone is in. */
export function bookingDays(now: number): Option<string>[] {
  return Array.from({ length: DAYS_OFFERED }, (_day, ahead) => {
    const instant = now + SLOT_MS + ahead * DAY_MS;
    return {
      value: lagosDay(instant),
      label: inLagos(instant).format('ddd D MMM YYYY'),
    };
  });
}

export function bookingTimes(day: string, now: number): Option<string>[] {
  const midnight = Number(parseLagosTime(`${day}T00:00`));
  return Array.from(
    { length: DAY_MS / SLOT_MS },
    (_slot, slot) => midnight + slot * SLOT_MS,
  )
    .filter(instant => instant > now)
    .map(instant => ({
      value: inLagos(instant).format('HH:mm'),
      label: formatTime(instant),
    }));
}
