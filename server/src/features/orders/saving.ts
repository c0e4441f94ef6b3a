import { DAY_MS, later, type Escrow } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';
import { write, type Write } from '../../db/writes';
import type { OrderRow } from '../timeline';

export type OrderChanges = Partial<
  Pick<
    OrderRow,
    | 'protected'
    | 'method'
    | 'flagged'
    | 'unconfirmed'
    | 'frozen'
    | 'unfunded'
    | 'reminded'
    | 'trackingNote'
    | 'paidAt'
    | 'shipBy'
    | 'shippedAt'
    | 'autoReleaseAt'
    | 'confirmedAt'
  >
>;

function escrowOf(order: OrderRow): Escrow {
  if (!order.protected || !order.paidAt) {
    return 'none';
  }
  if (order.status === 'completed') {
    return 'released';
  }
  return order.status === 'refunded' ? 'refunded' : 'held';
}

/** When the timer next has something to do for an order. */
export function nextDeadline(order: OrderRow): Date | null {
  const { status, reminded, autoReleaseAt } = order;
  if (status === 'awaiting_payment' && !order.unconfirmed) {
    return order.expiresAt;
  }
  if (status === 'paid' && !reminded) {
    return order.shipBy;
  }
  if (status === 'shipped' && autoReleaseAt && !order.frozen) {
    return reminded ? autoReleaseAt : later(autoReleaseAt, -DAY_MS);
  }
  return null;
}

/** An order's escrow follows from the rest of it. */
export function changedOrder(
  before: OrderRow,
  changes: OrderChanges,
  now: Date,
): OrderRow {
  const order = { ...before, ...changes, updatedAt: now };
  return { ...order, escrow: escrowOf(order) };
}

export function orderUpdate(order: OrderRow): Write {
  return sql`
    update orders set
      status = ${order.status},
      escrow = ${order.escrow},
      protected = ${order.protected},
      method = ${order.method},
      flagged = ${order.flagged},
      unconfirmed = ${order.unconfirmed},
      frozen = ${order.frozen},
      unfunded = ${order.unfunded},
      reminded = ${order.reminded},
      tracking_note = ${order.trackingNote},
      paid_at = ${order.paidAt},
      ship_by = ${order.shipBy},
      shipped_at = ${order.shippedAt},
      auto_release_at = ${order.autoReleaseAt},
      confirmed_at = ${order.confirmedAt},
      check_at = ${nextDeadline(order)},
      updated_at = ${order.updatedAt}
    where id = ${order.id}`;
}

/** Changes a locked order in any way but its status. */
export async function saveOrder(
  tx: Tx,
  before: OrderRow,
  changes: OrderChanges,
): Promise<OrderRow> {
  const order = changedOrder(before, changes, tx.now);
  await write(tx, orderUpdate(order));
  return order;
}
