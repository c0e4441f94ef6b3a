import moment, { type Moment } from 'moment';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Instant = Date | string | number;

// Nigeria keeps UTC+1 all year, so no time zone database is needed.
const LAGOS_OFFSET_MINUTES = 60;

export function inLagos(instant: Instant): Moment {
  return moment.utc(new Date(instant)).utcOffset(LAGOS_OFFSET_MINUTES);
}

export function later(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** The Lagos day of an instant, as `YYYY-MM-DD`. */
export function lagosDay(instant: Instant): string {
  return inLagos(instant).format('YYYY-MM-DD');
}

export function startOfLagosDay(instant: Instant): Date {
  return inLagos(instant).startOf('day').toDate();
}

/** Reads an ISO 8601 date and time. One without a zone is Lagos time. */
export function parseLagosTime(typed: string): Date | null {
  const hasZone = /(?:Z|[+-]\d\d:?\d\d)$/.test(typed);
  const parsed = moment(hasZone ? typed : `${typed}+01:00`, moment.ISO_8601);
  return parsed.isValid() ? parsed.toDate() : null;
}

export function formatDate(instant: Instant): string {
  return inLagos(instant).format('D MMM YYYY');
}

export function formatTime(instant: Instant): string {
  return inLagos(instant).format('h:mm a');
}

export function formatDateAndTime(instant: Instant): string {
  return inLagos(instant).format('ddd D MMM, h:mm a');
}
