import type { IconName } from './icons';
import type {
  Escrow,
  Fulfilment,
  OrderLine,
  OrderStatus,
  PaymentMethod,
  SharedOrder,
} from './orders';
import type { Payout } from './payouts';
import type { Tone } from './tokens';

export const statusLooks: Record<OrderStatus, { label: string; tone: Tone }> = {
  awaiting_payment: { label: 'Awaiting payment', tone: 'waiting' },
  paid: { label: 'Paid', tone: 'info' },
  shipped: { label: 'Shipped', tone: 'accent' },
  completed: { label: 'Completed', tone: 'good' },
  disputed: { label: 'Disputed', tone: 'alarm' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export const payoutLooks: Record<
  Payout['status'],
  { label: string; tone: Tone }
> = {
  queued: { label: 'Queued', tone: 'waiting' },
  sent: { label: 'Sent', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

export const fulfilmentWords: Record<
  Fulfilment,
  { action: string; done: string; due: string }
> = {
  delivery: { action: 'Mark shipped', done: 'Shipped', due: 'Ships by' },
  pickup: { action: 'Mark collected', done: 'Collected', due: 'Ready by' },
  service: { action: 'Mark done', done: 'Done', due: 'Due by' },
};

export const methodLabels: Record<PaymentMethod, string> = {
  card: 'Card',
  transfer: 'Bank transfer',
  crypto: 'Crypto',
};

export const methodIcons: Record<PaymentMethod, IconName> = {
  card: 'card',
  transfer: 'bank',
  crypto: 'coin',
};

export const lineIcons: Record<OrderLine['kind'], IconName> = {
  product: 'bag',
  service: 'calendar',
  custom: 'tag',
  delivery: 'truck',
};

/** Nobody reads "Refunded" until the money has gone back. */
export function statusLabel(
  order: Pick<SharedOrder, 'status' | 'fulfilment' | 'refundUnderWay'>,
): string {
  if (order.refundUnderWay) {
    return 'Refund started';
  }
  return order.status === 'shipped'
    ? fulfilmentWords[order.fulfilment].done
    : statusLooks[order.status].label;
}

export function escrowLabel(order: SharedOrder): string {
  const labels: Record<Escrow, string> = {
    none:
      order.status === 'awaiting_payment' ? 'Held once paid' : 'Nothing held',
    held: 'Held',
    released: 'Released',
    refunded: statusLabel(order),
  };
  return order.protected ? labels[order.escrow] : 'Not protected';
}

/** Beside each of the seller's switches for it. */
export const WHAT_PROTECTING_DOES =
  'Rumfa holds the money until the buyer confirms, or 72 hours after you send it';

export const HOW_PROTECTION_WORKS =
  'On a protected order, Rumfa holds your money until you confirm you received it, or until 72 hours after it is sent. If something is wrong, report it before then and the money stays held while we look into it.';
