import {
  DAY_MS,
  formatDate,
  formatPhone,
  lagosDay,
  type Conversation,
  type Instant,
} from '@rumfa/contract';
import { formatDay } from '../utils/formatDay';

export function buyerOf({ buyerName, buyerPhone }: Conversation): string {
  return buyerName ?? formatPhone(buyerPhone);
}

/** Without an order, anyone could have typed the number. */
export function standingOf({ orderRef }: Conversation): string {
  return orderRef ? `Order ${orderRef}` : 'Number not verified';
}

/** `today` is a Lagos day, as `lagosDay` gives it. */
export function dayInWords(instant: Instant, today: string): string {
  const day = lagosDay(instant);
  const daysAgo = (Date.parse(today) - Date.parse(day)) / DAY_MS;
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    ['Today', 'Yesterday'][daysAgo] ??
    (isThisYear ? formatDay(instant) : formatDate(instant))
  );
}
