import { inLagos, type Instant } from '@rumfa/contract';

/** The Lagos day of an instant or of a `YYYY-MM-DD`, as `Fri 1 Jan`. */
export function formatDay(instant: Instant): string {
  return inLagos(instant).format('ddd D MMM');
}
