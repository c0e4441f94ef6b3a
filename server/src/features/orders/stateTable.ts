import {
  formatDate,
  startOfLagosDay,
  statusLabel,
  type Actor,
  type OrderStatus,
} from '@rumfa/contract';
import type { OrderRow } from '../timeline';

type Moves = Partial<Record<OrderStatus, readonly Actor[]>>;

const REFUNDERS = ['seller', 'reviewer', 'processor'] as const;

/**
 * Who may move an order from which status to which. Each side can only give
 * way to the other; the processor refunds when a payment is reversed.
 */
const stateTable: Record<OrderStatus, Moves> = {
  awaiting_payment: {
    paid: ['processor'],
    refunded: ['processor'],
    cancelled: ['seller', 'buyer'],
    expired: ['timer'],
  },
  paid: { shipped: ['seller'], disputed: ['buyer'], refunded: REFUNDERS },
  shipped: {
    completed: ['buyer', 'timer'],
    disputed: ['buyer'],
    refunded: REFUNDERS,
  },
  disputed: { completed: ['buyer', 'reviewer'], refunded: REFUNDERS },
  completed: { refunded: ['processor'] },
  refunded: {},
  cancelled: {},
  expired: {},
};

export interface Move {
  to: OrderStatus;
  actor: Actor;
}

export function isInStateTable(
  from: OrderStatus,
  { to, actor }: Move,
): boolean {
  return stateTable[from][to]?.includes(actor) ?? false;
}

type Guard = (order: OrderRow, move: Move, now: Date) => string | false | null;

const guards: Guard[] = [
  ({ unconfirmed }, { to }) =>
    unconfirmed &&
    (to === 'cancelled' || to === 'expired') &&
    'A payment for this order is being confirmed, so it cannot be cancelled',
  ({ frozen }, { to, actor }) =>
    frozen &&
    actor !== 'processor' &&
    (to === 'completed' || to === 'refunded') &&
    "This order's money is frozen until the bank decides a chargeback or completes a refund",
  ({ bookedFor }, { to }, now) =>
    to === 'shipped' &&
    bookedFor &&
    now < startOfLagosDay(bookedFor) &&
    `This is booked for ${formatDate(bookedFor)}. Mark it done on that day`,
  ({ status, shipBy }, { to }, now) =>
    to === 'disputed' &&
    status === 'paid' &&
    shipBy &&
    now < shipBy &&
    `The seller has until ${formatDate(
      shipBy,
    )}. You can report a problem after that, or once it is sent`,
  ({ autoReleaseAt }, { to }, now) =>
    to === 'disputed' &&
    autoReleaseAt &&
    now >= autoReleaseAt &&
    'The 72 hours for reporting a problem have passed',
];

function wrongStatus(order: OrderRow): string {
  const standing =
    order.status === 'refunded'
      ? 'has ended in a refund'
      : `is ${statusLabel(order).toLowerCase()}`;
  return `That cannot be done, as this order ${standing}`;
}

/** Why a move cannot be made now, in words for whoever tried; null if it can. */
export function obstacleTo(
  order: OrderRow,
  move: Move,
  now: Date,
): string | null {
  if (!isInStateTable(order.status, move)) {
    return wrongStatus(order);
  }
  return guards.map(guard => guard(order, move, now)).find(Boolean) || null;
}

export function obstacleToProtecting(
  order: OrderRow,
  moneyIsHere: boolean,
): string | null {
  if (order.status === 'paid' || order.status === 'shipped') {
    return moneyIsHere
      ? null
      : "This order's money has already left, so it cannot be held";
  }
  return order.status === 'awaiting_payment' ? null : wrongStatus(order);
}

export function obstacleToPaying(order: OrderRow, now: Date): string | null {
  if (order.unconfirmed) {
    return 'We have seen your payment and are confirming it. Do not pay again';
  }
  if (order.paidAt) {
    return 'This order has already been paid';
  }
  return order.status === 'awaiting_payment' && now < order.expiresAt
    ? null
    : 'This order has ended. Place a new one';
}
