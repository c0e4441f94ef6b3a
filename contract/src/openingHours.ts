import { z } from 'zod';
import {
  DAY_MS,
  MINUTE_MS,
  formatTime,
  inLagos,
  startOfLagosDay,
} from './lagosTime';

export const weekdays = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

const clockTimeSchema = z
  .string()
  .regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'Enter a time, like 09:00');

/** Lagos times. A day that closes at or before it opens runs past midnight. */
export const openingHoursSchema = z
  .array(
    z.strictObject({
      weekday: z.int().min(0).max(6),
      opens: clockTimeSchema,
      closes: clockTimeSchema,
    }),
  )
  .min(1, 'Open on at least one day')
  .max(7)
  .refine(
    days => new Set(days.map(day => day.weekday)).size === days.length,
    'List each day once',
  );
export type OpeningHours = z.infer<typeof openingHoursSchema>;

function sinceMidnight(clockTime: string): number {
  const minutes =
    Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
  return minutes * MINUTE_MS;
}

/** `17:30` as `5:30 pm`. */
export function formatClockTime(clockTime: string): string {
  return formatTime(startOfLagosDay(0).getTime() + sinceMidnight(clockTime));
}

/** When a closed store next opens, or null while it is open. */
export function nextOpening(hours: OpeningHours, now: Date): Date | null {
  const midnight = startOfLagosDay(now).getTime();
  const today = inLagos(now).day();
  for (let ahead = -1; ahead <= 7; ahead++) {
    const day = hours.find(
      ({ weekday }) => weekday === (today + ahead + 7) % 7,
    );
    if (day) {
      const start = midnight + ahead * DAY_MS;
      const overnight = day.closes <= day.opens ? DAY_MS : 0;
      const opens = start + sinceMidnight(day.opens);
      if (now.getTime() < start + sinceMidnight(day.closes) + overnight) {
        return now.getTime() < opens ? new Date(opens) : null;
      }
    }
  }
  return null;
}
