import { DAY_MS, HOUR_MS, inLagos, later, statusLabel } from '@rumfa/contract';
import type { Tx } from '../../db/transaction';
import { write, type Write } from '../../db/writes';
import { conflict } from '../../http/refusal';
import { paymentsOf } from '../payments';
import { placeShare, takeBackShare } from '../payouts';
import { openRefund } from '../refunds';
import { releaseStock } from '../stock';
import { announce, tellBuyer, timelineEntry, type OrderRow } from '../timeline';
import { newsOf, refundReasonOf } from './news';
import { returnWaitingPayments } from './returns';
import { changedOrder, orderUpdate, type OrderChanges } from './saving';
import { obstacleTo, type Move } from './stateTable';

const AUTO_RELEASE_MS = 72 * HOUR_MS;
const FLAGS_CLEARED = { flagged: false, unconfirmed: false, reminded: false };

interface MoveRequest extends Move {
  /** For the timeline, which both sides read. */
  note?: string | null;
  changes?: OrderChanges;
  byChargeback?: boolean;
  /** Records that go with the move, saved in the same round trip. */
  alongside?: Write[];
}

function shipByOf({ bookedFor, daysToShip }: OrderRow, now: Date): Date {
  return bookedFor
    ? inLagos(bookedFor > now ? bookedFor : now)
        .endOf('day')
        .toDate()
    : later(now, daysToShip * DAY_MS);
}

function changesOn(order: OrderRow, move: Move, now: Date): OrderChanges {
  switch (move.to) {
    case 'paid':
      return { paidAt: now, shipBy: shipByOf(order, now) };
    case 'shipped':
      return { shippedAt: now, autoReleaseAt: later(now, AUTO_RELEASE_MS) };
    case 'completed':
      return { confirmedAt: move.actor === 'buyer' ? now : null };
    case 'refunded':
      return { unfunded: false };
    default:
      return {};
  }
}

async function countCompleted(
  tx: Tx,
  storeId: string,
  change: 1 | -1,
): Promise<void> {
  await tx.db
    .updateTable('stores')
    .set(eb => ({ completedOrders: eb('completedOrders', '+', change) }))
    .where('id', '=', storeId)
    .execute();
}

async function refundPayment(
  tx: Tx,
  order: OrderRow,
  { actor, byChargeback }: MoveRequest,
): Promise<void> {
  for (const payment of await paymentsOf(tx, order.id, ['accepted'])) {
    await openRefund(tx, payment, refundReasonOf(actor, byChargeback));
    await takeBackShare(tx, order, {
      onCredit: actor !== 'seller',
      reversedKobo: payment.returnedKobo,
    });
  }
}

async function followThrough(
  tx: Tx,
  before: OrderRow,
  order: OrderRow,
  move: MoveRequest,
): Promise<void> {
  const { to } = move;
  if (before.flagged || before.unconfirmed) {
    await returnWaitingPayments(tx, order);
  }
  if (before.status === 'disputed') {
    await tx.db
      .updateTable('disputes')
      .set({ outcome: to === 'completed' ? 'released' : 'refunded' })
      .where('orderId', '=', order.id)
      .execute();
  }
  if (to === 'refunded' || to === 'cancelled' || to === 'expired') {
    await releaseStock(tx, order);
  }
  if (to === 'completed' || before.status === 'completed') {
    await countCompleted(tx, order.storeId, to === 'completed' ? 1 : -1);
  }
  if (to === 'refunded') {
    await refundPayment(tx, order, move);
  } else if (to === 'completed' || to === 'disputed') {
    await placeShare(tx, order);
  }
}

/** The only way that a status changes. The caller has locked the order. */
export async function moveOrder(
  tx: Tx,
  before: OrderRow,
  move: MoveRequest,
): Promise<OrderRow> {
  const obstacle = obstacleTo(before, move, tx.now);
  if (obstacle) {
    throw conflict('not_allowed', obstacle);
  }
  const { actor, note, alongside = [] } = move;
  const order = changedOrder(
    { ...before, status: move.to },
    { ...FLAGS_CLEARED, ...changesOn(before, move, tx.now), ...move.changes },
    tx.now,
  );
  const news = newsOf(order, actor);
  const title = news.title ?? statusLabel(order);
  const entry = timelineEntry(tx, order, { actor, title, note });
  await write(tx, orderUpdate(order), entry, ...alongside);
  await announce(tx, order, news.seller);
  if (news.buyer) {
    tellBuyer(tx, order, news.buyer);
  }
  await followThrough(tx, before, order, move);
  return order;
}
