import {
  formatDateAndTime,
  fulfilmentWords,
  lagosDay,
  type Order,
} from '@rumfa/contract';
import { formatDay } from '../../../shared/utils/formatDay';
import type { OrderHint } from '../../elements/order';

function dueHint(
  { bookedFor, clashes, fulfilment, shipBy }: Order,
  today: string,
): OrderHint | undefined {
  if (!shipBy) {
    return undefined;
  }
  if (lagosDay(shipBy) < today) {
    return {
      icon: 'alert',
      tone: 'bad',
      label: `Late: was due ${formatDay(shipBy)}`,
    };
  }
  const tone = lagosDay(shipBy) === today ? 'waiting' : undefined;
  if (!bookedFor) {
    const day = tone ? 'today' : formatDay(shipBy);
    return {
      icon: 'clock',
      tone,
      label: `${fulfilmentWords[fulfilment].due} ${day}`,
    };
  }
  return clashes.length > 0
    ? {
        icon: 'alert',
        tone: 'waiting',
        label: `Clash on ${formatDateAndTime(bookedFor)}`,
      }
    : {
        icon: 'calendar',
        tone,
        label: `Booked for ${formatDateAndTime(bookedFor)}`,
      };
}

/** What an open order waits for. A finished one has no hint. */
export function orderHint(order: Order, today: string): OrderHint | undefined {
  switch (order.status) {
    case 'awaiting_payment':
      return order.flagged
        ? { icon: 'alert', tone: 'bad', label: 'Payment flagged for review' }
        : {
            icon: 'clock',
            label: `Expires ${formatDateAndTime(order.expiresAt)}`,
          };
    case 'paid':
      return dueHint(order, today);
    case 'shipped':
      return order.autoReleaseAt
        ? {
            icon: 'clock',
            label: `Completes by ${formatDateAndTime(order.autoReleaseAt)}`,
          }
        : undefined;
    case 'disputed':
      return order.dispute?.sellerResponse
        ? { icon: 'clock', label: 'Rumfa is reviewing both sides' }
        : { icon: 'alert', tone: 'bad', label: 'Waiting for your side' };
    default:
      return undefined;
  }
}
